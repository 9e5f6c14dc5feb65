import type { Subject } from '@mall/core/contract/inquiries';
import { useAppNavigation } from '../../platform/navigation';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useOrderStrings } from '../orders/strings';

interface SubjectCardProps {
  title: string;
  image: string | null | undefined;
  captions?: string[];
  onPress?: () => void;
}

const cardLayout = {
  direction: 'row',
  gap: 12,
  padding: 8,
  radius: 'medium',
  border: 'border',
  background: 'background',
} as const;

export function SubjectCard({ title, image, captions = [], onPress }: SubjectCardProps) {
  const content = (
    <>
      <Picture path={image} width={48} radius="small" />
      <Stack shrink>
        <Text variant="caption" bold numberOfLines={2}>
          {title}
        </Text>
        {captions.map((caption) => (
          <Text key={caption} variant="small" color="textMuted">
            {caption}
          </Text>
        ))}
      </Stack>
    </>
  );
  if (!onPress) return <Stack {...cardLayout}>{content}</Stack>;
  return (
    <Pressable {...cardLayout} onPress={onPress}>
      {content}
    </Pressable>
  );
}

export function OrderCard({
  order,
  onPress,
}: {
  order: NonNullable<Subject['order']>;
  onPress?: () => void;
}) {
  const tOrder = useOrderStrings();
  const format = useFormat();
  const status = tOrder(`status.${order.status}`);
  const captions = [order.number, `${status} · ${format.won(order.total)}`];
  return <SubjectCard title={order.title} image={order.image} captions={captions} onPress={onPress} />;
}

/** The product and the order that a post or a message is about. Staff open an order in the console. */
export function SubjectCards({
  subject: { product, order },
  onOpenOrder,
}: {
  subject: Subject;
  onOpenOrder: (orderId: string) => void;
}) {
  const navigation = useAppNavigation();
  return (
    <>
      {product && (
        <SubjectCard
          title={product.title}
          image={product.image}
          onPress={() => navigation.push('Product', { productId: product.id })}
        />
      )}
      {order && <OrderCard order={order} onPress={() => onOpenOrder(order.id)} />}
    </>
  );
}
