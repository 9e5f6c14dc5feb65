import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import { openTab, useAppNavigation } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Pressable } from '../../ui/pressable';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LineRow } from './line-row';
import { OrderStatusLine } from './order-status-line';
import { useOrders, type OrderSummary } from './queries';
import { useOrderStrings } from './strings';

function OrderRow({ order }: { order: OrderSummary }) {
  const t = useOrderStrings();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      gap={12}
      paddingY={16}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row justify="space-between" wrap>
        <OrderStatusLine order={order} />
        <Row>
          <Text variant="caption" color="textMuted">
            {format.date(order.createdAt)}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      </Row>
      <LineRow line={order.firstLine}>
        {order.lineCount > 1 && (
          <Text variant="caption" color="textMuted">
            {t('moreLines', { count: order.lineCount - 1 })}
          </Text>
        )}
      </LineRow>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textMuted">
          {t('total')}
        </Text>
        <Text bold tabular>
          {format.won(order.total)}
        </Text>
      </Row>
    </Pressable>
  );
}

export default function OrdersScreen() {
  const t = useOrderStrings();
  const ordersQuery = useOrders();
  return (
    <Screen title={t('listTitle')} scroll={false}>
      <PagedList
        query={ordersQuery}
        dividers
        estimatedRowHeight={190}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} />}
        empty={
          <EmptyState
            icon={Package}
            title={t('emptyTitle')}
            action={{ label: t('browse'), onPress: () => openTab('Home') }}
          />
        }
      />
    </Screen>
  );
}
