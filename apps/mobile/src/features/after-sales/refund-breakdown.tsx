import type { Refund } from '@mall/core/contract/order-claims';
import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Card, Divider } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAfterSalesStrings } from './strings';

export function RefundBreakdown({ refund, isSent = false }: { refund: Refund; isSent?: boolean }) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  return (
    <Card background="surface" gap={12}>
      <KeyValue label={t('refund.goods')} value={format.won(refund.goodsWon)} />
      {refund.adjustments.map(({ kind, sourceId, amountWon }) => (
        <KeyValue
          key={`${kind}:${sourceId}`}
          label={t(amountWon < 0 ? 'refund.deducted' : 'refund.restored', {
            name: t(`refund.adjustments.${kind}`),
          })}
          value={format.won(amountWon)}
        />
      ))}
      {refund.refundWon >= 0 && (
        <>
          <Divider />
          <KeyValue
            strong
            color="brand"
            label={t(isSent ? 'refund.sent' : 'refund.expected')}
            value={format.won(refund.refundWon)}
          />
          {refund.isProvisional && (
            <Text variant="caption" color="textMuted">
              {t('refund.provisional')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
