import { dropInputSchema, noticeInputSchema } from '@mall/core/contract/live-staff';
import { api } from '../../../platform/api';
import { useAppNavigation } from '../../../platform/navigation';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Row, Stack } from '../../../ui/layout';
import { ActionButton, FormAction } from '../../console/actions';
import type { LiveState } from '../queries';
import { ViewerCount } from '../viewer-count';
import { updateControls } from './queries';
import { useHostStrings } from './strings';

export function HostActions({
  state: { id, status, notice },
  startsManually,
}: {
  state: LiveState;
  startsManually: boolean;
}) {
  const t = useHostStrings();
  const navigation = useAppNavigation();
  const path = { id };
  const isLive = status === 'live';
  return (
    <Stack gap={4}>
      <Row>
        <Row flex wrap gap={4}>
          <Badge tone={isLive ? 'sale' : 'neutral'} label={t(`statuses.${status}`)} />
          {isLive && <ViewerCount streamId={id} />}
        </Row>
        <Button
          size="small"
          variant="text"
          label={t('openPlayer')}
          onPress={() => navigation.push('LivePlayer', { streamId: id })}
        />
      </Row>
      <Row wrap gap={8}>
        {status === 'scheduled' && startsManually && (
          <ActionButton
            variant="primary"
            label={t('start')}
            message={t('startMessage')}
            run={() => api.post('/api/staff/live-streams/{id}/start', { params: { path } })}
          />
        )}
        {status !== 'ended' && (
          <FormAction
            label={t('notice.edit')}
            schema={noticeInputSchema}
            initialValues={{ notice }}
            fields={[{ name: 'notice', type: 'text', label: t('notice.label'), hint: t('notice.hint') }]}
            run={(body) => updateControls(id, body)}
          />
        )}
        {isLive && (
          <>
            <FormAction
              label={t('drop.action')}
              message={t('drop.message')}
              schema={dropInputSchema}
              initialValues={{ value: 3000, minOrder: 0, totalLimit: 100 }}
              fields={[
                { name: 'value', type: 'won', label: t('drop.value') },
                { name: 'minOrder', type: 'won', label: t('drop.minOrder') },
                { name: 'totalLimit', type: 'number', label: t('drop.totalLimit') },
              ]}
              run={(body, header) =>
                api.post('/api/staff/live-streams/{id}/drops', { params: { path, header }, body })
              }
            />
            <ActionButton
              variant="danger"
              label={t('end')}
              message={t('endMessage')}
              run={() => api.post('/api/staff/live-streams/{id}/end', { params: { path } })}
            />
          </>
        )}
      </Row>
    </Stack>
  );
}
