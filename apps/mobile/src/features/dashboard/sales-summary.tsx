import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Dashboard } from './queries';
import { useDashboardStrings } from './strings';
import { useDashboardFormat } from './use-dashboard-format';

function Figure({ label, value, note }: { label: string; value: string; note: string }) {
  return (
    <Card role="group" aria-label={label} gap={2} padding={12} style={{ flexGrow: 1, flexBasis: 160 }}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="subtitle">{value}</Text>
      <Text variant="small" color="textMuted">
        {note}
      </Text>
    </Card>
  );
}

export function SalesSummary({ days }: Pick<Dashboard, 'days'>) {
  const t = useDashboardStrings();
  const format = useDashboardFormat();
  const [yesterday, today] = days.slice(-2);
  if (!yesterday || !today) return null;

  const salesWon = days.reduce((total, day) => total + day.salesWon, 0);
  const orderCount = days.reduce((total, day) => total + day.orderCount, 0);
  const averageOrderWon = orderCount === 0 ? 0 : Math.round(salesWon / orderCount);
  return (
    <Row wrap align="stretch" gap={8}>
      <Figure
        label={t('salesToday')}
        value={format.won(today.salesWon)}
        note={t('yesterday', { value: format.won(yesterday.salesWon) })}
      />
      <Figure
        label={t('ordersToday')}
        value={format.orders(today.orderCount)}
        note={t('yesterday', { value: format.orders(yesterday.orderCount) })}
      />
      <Figure
        label={t('periodSales', { count: days.length })}
        value={format.won(salesWon)}
        note={format.orders(orderCount)}
      />
      <Figure
        label={t('averageOrder')}
        value={format.won(averageOrderWon)}
        note={t('lastDays', { count: days.length })}
      />
    </Row>
  );
}
