import type { SubjectInput } from '@mall/core/contract/inquiries';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { api } from '../../platform/api';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { useOrder } from '../orders/queries';
import { INQUIRIES_KEY } from './queries';
import { useInquiryStrings } from './strings';
import { OrderCard, SubjectCard } from './subject-cards';

function DraftProduct({ id }: { id: string }) {
  const t = useInquiryStrings();
  const { data: product } = useQuery({
    queryKey: [...INQUIRIES_KEY, 'subject', id],
    queryFn: ({ signal }) => api.get('/api/products/{id}', { params: { path: { id } }, signal }),
  });
  return <SubjectCard title={product?.offer.title ?? t('kind.product')} image={product?.images[0]} />;
}

function DraftOrder({ id }: { id: string }) {
  const t = useInquiryStrings();
  const { data: order } = useOrder(id);
  const line = order?.shipments[0]?.lines[0];
  return order && line ? (
    <OrderCard order={{ ...line, ...order }} />
  ) : (
    <SubjectCard title={t('kind.order')} image={null} />
  );
}

/** The product or order that is attached to something not yet sent. */
export function DraftSubject({
  subject: { productId, orderId },
  onRemove,
}: {
  subject: SubjectInput;
  onRemove?: () => void;
}) {
  const t = useInquiryStrings();
  if (!productId && !orderId) return null;
  return (
    <Row gap={4}>
      <Stack shrink gap={8} style={{ flexGrow: 1 }}>
        {productId && <DraftProduct id={productId} />}
        {orderId && <DraftOrder id={orderId} />}
      </Stack>
      {onRemove && (
        <IconButton icon={X} size={20} color="textMuted" label={t('removeAttachment')} onPress={onRemove} />
      )}
    </Row>
  );
}
