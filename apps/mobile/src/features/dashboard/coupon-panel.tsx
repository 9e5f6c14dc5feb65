import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { Panel } from './panel';
import type { Dashboard } from './queries';
import { useDashboardStrings } from './strings';
import { useDashboardFormat } from './use-dashboard-format';

export function CouponPanel({ coupons }: Pick<Dashboard, 'coupons'>) {
  const t = useDashboardStrings();
  const format = useDashboardFormat();
  const maxUseCount = Math.max(...coupons.map(({ useCount }) => useCount));
  return (
    <Panel title={t('coupons.title')} note={t('coupons.note')}>
      {coupons.length === 0 && <Text color="textMuted">{t('coupons.empty')}</Text>}
      {coupons.map(({ id, name, useCount, discountWon }) => (
        <Stack key={id} gap={4}>
          <Row wrap justify="space-between" style={{ columnGap: 8 }}>
            <Text variant="caption">{name}</Text>
            <Text
              variant="caption"
              color="textMuted"
            >{`${format.orders(useCount)} · ${format.won(discountWon)}`}</Text>
          </Row>
          <ProgressBar label={name} value={useCount / maxUseCount} />
        </Stack>
      ))}
    </Panel>
  );
}
