import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api, sendLongRequest, useIdempotencyKey } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { RadioGroup } from '../../../ui/choice';
import { EmptyState } from '../../../ui/empty-state';
import { Notice } from '../../../ui/notice';
import { QueryView } from '../../../ui/query-view';
import { showErrorToast } from '../../../ui/toast';
import { ConsolePage } from '../../console/console-page';
import { useConsole } from '../../console/use-console';
import { useExportStrings } from './export-strings';
import { EXPORTS_QUERY_KEY } from './queries';

const ALL_SELLERS = 'all';

export function NewExportPage() {
  const t = useExportStrings();
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();
  const { openRecord } = useConsole();
  const [selection, setSelection] = useState(ALL_SELLERS);
  const sellersQuery = useQuery({
    queryKey: [...EXPORTS_QUERY_KEY, 'sellers'],
    queryFn: async () => (await api.get('/api/staff/shipment-exports/sellers')).sellers,
    gcTime: 0,
  });
  const createExport = useMutation({
    mutationFn: () => {
      const body = { sellerId: selection === ALL_SELLERS ? null : selection };
      return withIdempotencyKey(body, (header) =>
        api.post('/api/staff/shipment-exports', { params: { header }, body, fetch: sendLongRequest }),
      );
    },
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: showErrorToast,
  });

  return (
    <ConsolePage
      title={t('create')}
      bottomBar={
        Boolean(sellersQuery.data?.length) && (
          <Button
            label={t('submit')}
            loading={createExport.isPending}
            requiresNetwork
            onPress={() => createExport.mutate(undefined, { onSuccess: ({ id }) => openRecord(id) })}
          />
        )
      }
    >
      <QueryView
        query={sellersQuery}
        isEmpty={(sellers) => sellers.length === 0}
        empty={<EmptyState title={t('nothingWaiting')} message={t('nothingWaitingHint')} />}
      >
        {(sellers) => (
          <>
            <Notice message={t('createHint')} />
            <RadioGroup
              label={t('seller')}
              options={[
                { value: ALL_SELLERS, label: t('allSellers') },
                ...sellers.map(({ id, name, shipmentCount }) => ({
                  value: id,
                  label: name,
                  description: t('shipmentCount', { count: shipmentCount }),
                })),
              ]}
              value={selection}
              onChange={setSelection}
            />
          </>
        )}
      </QueryView>
    </ConsolePage>
  );
}
