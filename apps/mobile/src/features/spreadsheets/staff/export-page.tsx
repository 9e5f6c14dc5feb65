import { getKstDay } from '@mall/core/time/kst';
import { api, sendLongRequest } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ConsolePage } from '../../console/console-page';
import { RecordDetail } from '../../console/record-detail';
import { DownloadButtons } from './download-buttons';
import { useExportStrings } from './export-strings';
import { EXPORTS_QUERY_KEY } from './queries';

export function ExportPage({ id }: { id: string }) {
  const t = useExportStrings();
  const format = useFormat();
  return (
    <RecordDetail
      id={id}
      queryKey={EXPORTS_QUERY_KEY}
      load={() => api.get('/api/staff/shipment-exports/{id}', { params: { path: { id } } })}
    >
      {({ sellerName, shipmentCount, createdAt }) => (
        <ConsolePage title={sellerName ?? t('allSellers')}>
          <Stack gap={8}>
            <KeyValue label={t('shipments')} value={format.number(shipmentCount)} />
            <KeyValue label={t('createdAt')} value={format.dateTime(createdAt)} />
          </Stack>
          <DownloadButtons
            fileName={t('fileName', {
              seller: sellerName ?? t('allSellers'),
              day: getKstDay(new Date(createdAt)),
            })}
            getLabel={(fileFormat) => t(`downloads.${fileFormat}`)}
            fetchFile={(query) =>
              api.get('/api/staff/shipment-exports/{id}/file', {
                params: { path: { id }, query },
                parseAs: 'arrayBuffer',
                fetch: sendLongRequest,
              })
            }
          />
          <Text variant="caption" color="textMuted">
            {t('downloadHint')}
          </Text>
        </ConsolePage>
      )}
    </RecordDetail>
  );
}
