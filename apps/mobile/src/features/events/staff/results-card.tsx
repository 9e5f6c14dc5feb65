import type { Announcement } from '@mall/core/contract/events';
import { useState } from 'react';
import { api } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { Card, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ActionButton } from '../../console/actions';
import { ApplicantsSheet } from './applicants-sheet';
import type { StaffEvent } from './queries';
import { useEventEditorStrings } from './strings';

export function ResultsCard({ event }: { event: StaffEvent }) {
  const t = useEventEditorStrings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, phase, entryCount, pickedCount, capacity } = event;
  const summary = t('counts', { entryCount, pickedCount, capacity });

  function renderAnnounceButton(kind: Announcement['kind'], count: number) {
    return (
      <ActionButton
        label={t(kind)}
        message={t(`${kind}Message`, { count })}
        successMessage={t('announced')}
        disabled={count === 0}
        run={(header) =>
          api.post('/api/staff/events/{id}/results', { params: { path: { id }, header }, body: { kind } })
        }
      />
    );
  }

  return (
    <Card>
      <Text bold>{summary}</Text>
      {phase !== 'closed' && (
        <Text variant="caption" color="textMuted">
          {t(phase === 'announced' ? 'announced' : 'announceLater')}
        </Text>
      )}
      <Row wrap gap={8}>
        <Button variant="outline" size="small" label={t('entries')} onPress={() => setIsSheetOpen(true)} />
        {phase === 'closed' && renderAnnounceButton('selection', pickedCount)}
        {phase === 'closed' && renderAnnounceButton('draw', capacity)}
      </Row>
      {isSheetOpen && (
        <ApplicantsSheet event={event} summary={summary} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
