import { reasonBodySchema } from '@mall/core/contract/console';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { api, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Card, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { ActionButton, FormAction } from '../../console/actions';
import { ConsolePage } from '../../console/console-page';
import { useConsole } from '../../console/use-console';
import { PhotoStrip } from '../../photos/photo-strip';
import { useReportStrings } from '../strings';
import { useModerationStrings } from './strings';

export type ModerationItem = ApiResponse<'/api/staff/moderation/{id}'>;

function ModerationActions({ item }: { item: ModerationItem }) {
  const t = useModerationStrings();
  const params = { path: { id: item.id } };
  const decision = item.hiddenReason === null ? 'hide' : 'restore';
  return (
    <Row wrap gap={8}>
      <FormAction
        // Closes an open sheet when a colleague decides first, so that its reason is not sent with the opposite decision.
        key={decision}
        label={t(decision)}
        variant={decision === 'hide' ? 'danger' : 'secondary'}
        message={decision === 'hide' && item.kind === 'review' ? t('reviewRule') : undefined}
        schema={reasonBodySchema}
        initialValues={{ reason: '' }}
        fields={[{ name: 'reason', type: 'multiline', label: t('reason'), hint: t('reasonHint') }]}
        run={(body) => api.post(`/api/staff/moderation/{id}/${decision}`, { params, body })}
      />
      {item.openReports.length > 0 && (
        <ActionButton
          variant="outline"
          label={t('dismiss')}
          run={() => api.post('/api/staff/moderation/{id}/dismiss', { params })}
        />
      )}
    </Row>
  );
}

export function ModerationPage({ item }: { item: ModerationItem }) {
  const t = useModerationStrings();
  const tReport = useReportStrings();
  const format = useFormat();
  const { openSection } = useConsole();

  return (
    <ConsolePage title={t(`kinds.${item.kind}`)}>
      {item.hiddenReason !== null && (
        <Notice icon={EyeOff} title={t('hiddenReason')} message={item.hiddenReason} />
      )}
      <Card gap={12}>
        {item.subject !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {item.subject}
          </Text>
        )}
        <Text selectable>{item.text}</Text>
        <PhotoStrip isPrivate photoIds={item.photoIds} />
      </Card>
      <ListRow
        title={item.authorName}
        description={format.dateTime(item.createdAt)}
        value={t('author')}
        onPress={() => openSection('members', { id: item.authorId })}
      />
      {item.openReports.map(({ reason, count }) => (
        <KeyValue
          key={reason}
          color="warning"
          label={tReport(`reasons.${reason}`)}
          value={t('reportCount', { count })}
        />
      ))}
      <ModerationActions item={item} />
    </ConsolePage>
  );
}
