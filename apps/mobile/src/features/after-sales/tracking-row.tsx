import { carrierNames, getTrackingUrl } from '@mall/core/orders/carriers';
import { getDeviceServices } from '../../platform/device';
import { useLanguage } from '../../platform/i18n';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import type { Shipment } from './order-lines';
import { useAfterSalesStrings } from './strings';

export function TrackingRow({ parcel }: { parcel: Pick<Shipment, 'carrier' | 'trackingNumber'> }) {
  const t = useAfterSalesStrings();
  const language = useLanguage();
  const { carrier, trackingNumber } = parcel;
  if (carrier === null || trackingNumber === null) return null;

  const trackingUrl = getTrackingUrl({ carrier, trackingNumber });
  return (
    <Row gap={8} wrap justify="space-between">
      <Stack>
        <Text variant="caption" color="textMuted">
          {carrierNames[carrier][language]}
        </Text>
        <Text tabular selectable>
          {trackingNumber}
        </Text>
      </Stack>
      <Button
        variant="secondary"
        size="small"
        label={t('track')}
        onPress={() => getDeviceServices().system.openUrl(trackingUrl).catch(showErrorToast)}
      />
    </Row>
  );
}
