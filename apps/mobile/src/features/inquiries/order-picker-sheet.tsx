import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Sheet } from '../../ui/sheet';
import { useOrders } from '../orders/queries';
import { useInquiryStrings } from './strings';
import { OrderCard } from './subject-cards';

interface OrderPickerSheetProps {
  onSelect: (orderId: string) => void;
  onClose: () => void;
}

export function OrderPickerSheet({ onSelect, onClose }: OrderPickerSheetProps) {
  const t = useInquiryStrings();
  const query = useOrders();

  function selectOrder(orderId: string) {
    onClose();
    onSelect(orderId);
  }

  return (
    <Sheet visible title={t('attachOrder')} scroll={false} onClose={onClose}>
      <PagedList
        query={query}
        gap={8}
        getKey={(order) => order.id}
        renderItem={(order) => (
          <OrderCard order={{ ...order.firstLine, ...order }} onPress={() => selectOrder(order.id)} />
        )}
        empty={<EmptyState title={t('noOrders')} />}
      />
    </Sheet>
  );
}
