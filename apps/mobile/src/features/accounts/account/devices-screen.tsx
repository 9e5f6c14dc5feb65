import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../../platform/api';
import { cursorPaging } from '../../../platform/query';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { useFormat } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useAccountStrings } from '../strings';

type DeviceSession = ApiResponse<'/api/sessions'>['items'][number];

const SESSIONS_QUERY_KEY = ['sessions'];

function useRevocation(mutationFn: () => Promise<unknown>) {
  const t = useAccountStrings();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      showToast(t('account.signedOut'));
      return queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
    },
    onError: showErrorToast,
  });
}

function DeviceRow({ id, deviceName, createdAt, isCurrent }: DeviceSession) {
  const t = useAccountStrings();
  const format = useFormat();
  const revocation = useRevocation(() => api.delete('/api/sessions/{id}', { params: { path: { id } } }));
  const device = deviceName || t('devices.unknown');

  return (
    <ListRow
      title={device}
      description={t('devices.signedInAt', { time: format.dateTime(createdAt) })}
      trailing={
        isCurrent ? (
          <Stack>
            <Badge tone="brand" label={t('devices.current')} />
          </Stack>
        ) : (
          <Button
            variant="outline"
            size="small"
            label={t('account.signOut')}
            aria-label={t('devices.signOutOne', { device })}
            loading={revocation.isPending}
            onPress={() => revocation.mutate()}
          />
        )
      }
    />
  );
}

export default function DevicesScreen() {
  const t = useAccountStrings();
  const query = useInfiniteQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/sessions', { params: { query: { cursor: pageParam } }, signal }),
    staleTime: 0,
    ...cursorPaging,
  });
  const revocation = useRevocation(() => api.delete('/api/sessions'));
  const hasOtherDevices = query.data?.pages.some((page) => page.items.some((session) => !session.isCurrent));

  return (
    <Screen
      title={t('devices.title')}
      scroll={false}
      bottomBar={
        hasOtherDevices && (
          <Button
            variant="secondary"
            label={t('devices.signOutOthers')}
            loading={revocation.isPending}
            requiresNetwork
            onPress={() => revocation.mutate()}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={(session) => session.id}
        renderItem={(session) => <DeviceRow {...session} />}
        empty={null}
        dividers
      />
    </Screen>
  );
}
