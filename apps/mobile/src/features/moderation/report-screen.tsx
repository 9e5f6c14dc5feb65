import { reportReasonSchema, type ReportReason } from '@mall/core/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../platform/api';
import type { ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { RadioGroup } from '../../ui/choice';
import { ErrorNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { useGoBack } from '../../ui/use-go-back';
import { useReportStrings } from './strings';

export default function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { contentId } = route.params;
  const t = useReportStrings();
  const goBack = useGoBack();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useMutation({
    mutationFn: (reason: ReportReason) => api.post('/api/reports', { body: { contentId, reason } }),
    onSuccess: () => {
      showToast(t('sent'));
      goBack();
    },
  });

  return (
    <Screen
      title={t('title')}
      bottomBar={
        <Button
          requiresNetwork
          label={t('submit')}
          disabled={selectedReason === null}
          loading={report.isPending}
          onPress={() => selectedReason && report.mutate(selectedReason)}
        />
      }
    >
      <Section title={t('question')} description={t('hint')}>
        <RadioGroup
          label={t('question')}
          options={reportReasonSchema.options.map((value) => ({ value, label: t(`reasons.${value}`) }))}
          value={selectedReason}
          onChange={setSelectedReason}
        />
        <ErrorNotice error={report.error} />
      </Section>
    </Screen>
  );
}
