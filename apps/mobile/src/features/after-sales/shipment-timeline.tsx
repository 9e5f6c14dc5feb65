import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useOrderStrings } from '../orders/strings';
import type { Shipment } from './order-lines';
import { useAfterSalesStrings } from './strings';

const MARKER_SIZE = 20;

export function ShipmentTimeline({ shipment, paidAt }: { shipment: Shipment; paidAt: string }) {
  const t = useAfterSalesStrings();
  const tOrder = useOrderStrings();
  const format = useFormat();
  const steps = [
    { status: 'paid', reachedAt: paidAt },
    { status: 'preparing', reachedAt: shipment.preparingAt },
    { status: 'shipped', reachedAt: shipment.shippedAt },
    { status: 'delivered', reachedAt: shipment.deliveredAt },
  ] as const;

  return (
    <Stack role="list" aria-label={t('progress')}>
      {steps.map(({ status, reachedAt }, index) => (
        <Stack key={status} role="listitem" accessible>
          {index > 0 && <Stack background={reachedAt ? 'brand' : 'border'} style={styles.connector} />}
          <Row gap={12}>
            <Stack
              align="center"
              justify="center"
              radius="full"
              background={reachedAt ? 'brand' : 'border'}
              style={styles.marker}
            >
              {reachedAt !== null && <Icon icon={Check} size={12} color="onBrand" strokeWidth={3} />}
            </Stack>
            <Row flex wrap justify="space-between">
              <Text
                variant="caption"
                bold={status === shipment.status}
                color={reachedAt ? 'text' : 'textMuted'}
              >
                {tOrder(`status.${status}`)}
              </Text>
              {reachedAt !== null && (
                <Text variant="small" color="textMuted" tabular>
                  {format.day(reachedAt)} {format.time24(reachedAt)}
                </Text>
              )}
            </Row>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  connector: { width: 2, height: 10, marginLeft: MARKER_SIZE / 2 - 1 },
});
