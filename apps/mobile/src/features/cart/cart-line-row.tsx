import type { CartLine } from '@mall/core/contract/cart';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../platform/api';
import { useAppNavigation } from '../../platform/navigation';
import { Badge } from '../../ui/badge';
import { Checkbox } from '../../ui/choice';
import { useFormat } from '../../ui/format';
import { IconButton } from '../../ui/icon-button';
import { Divider, Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { useOfferText } from '../offers/use-offer-text';
import type { CartEdit } from './cart-edits';
import { useCartStrings } from './strings';

function LineSummary({ line }: { line: CartLine }) {
  const t = useCartStrings();
  const navigation = useAppNavigation();
  const { describeArrival } = useOfferText();
  const { productId, broadcastId, liveStreamId } = line;
  const openProduct = () =>
    navigation.push('Product', {
      productId,
      ...(broadcastId && { broadcastId }),
      ...(liveStreamId && { liveStreamId }),
    });

  return (
    <Pressable
      role="link"
      flex
      direction="row"
      align="flex-start"
      gap={12}
      paddingY={12}
      disabled={line.problem === 'unavailable'}
      onPress={openProduct}
    >
      <Picture path={line.image} width={72} />
      <Stack flex gap={2}>
        <Text numberOfLines={2}>{line.title}</Text>
        {line.optionLabel !== null && (
          <Text variant="caption" color="textMuted">
            {line.optionLabel}
          </Text>
        )}
        {line.problem === null ? (
          <Row wrap gap={4}>
            {line.isPreorder && <Badge tone="brand" label={t('preorder')} />}
            <Text variant="caption" color="textMuted">
              {describeArrival(line.deliveryDate)}
            </Text>
          </Row>
        ) : (
          <Text variant="caption" bold color="warning">
            {t(`problem.${line.problem}`, line)}
          </Text>
        )}
      </Stack>
    </Pressable>
  );
}

function LinePrice({ line }: { line: CartLine }) {
  const format = useFormat();
  return (
    <Stack align="flex-end" style={styles.price}>
      {line.listSubtotal > line.subtotal && (
        <Text aria-hidden variant="small" color="textMuted" strike tabular>
          {format.won(line.listSubtotal)}
        </Text>
      )}
      <Text variant="subtitle" tabular>
        {format.won(line.subtotal)}
      </Text>
    </Stack>
  );
}

export interface CartActions {
  onEdit: (edit: CartEdit) => void;
  onRemove: (line: CartLine) => void;
}

/** Memoised, because an edit renders the cart several times and changes one line. */
export const CartLineRow = memo(function CartLineRow({
  line,
  onEdit,
  onRemove,
}: CartActions & { line: CartLine }) {
  const t = useCartStrings();
  const isOffline = !useIsOnline();
  const name = line.optionLabel === null ? line.title : `${line.title}, ${line.optionLabel}`;

  return (
    <Stack role="group" aria-label={name}>
      <Stack paddingX={12}>
        <Divider />
      </Stack>
      <Row align="flex-start">
        <Checkbox
          hideLabel
          label={name}
          value={line.isSelected && line.problem === null}
          disabled={isOffline || line.problem !== null}
          onChange={(isSelected) => onEdit({ type: 'selection', lineIds: [line.id], isSelected })}
        />
        <LineSummary line={line} />
        <IconButton
          icon={X}
          size={20}
          color="textMuted"
          label={t('removeLine', { name })}
          disabled={isOffline}
          onPress={() => onRemove(line)}
        />
      </Row>
      {line.maxQty > 0 && (
        <Row wrap gap={8} style={styles.quantityRow}>
          <Stepper
            value={line.qty}
            max={line.maxQty}
            disabled={isOffline}
            onChange={(qty) => onEdit({ type: 'quantity', lineId: line.id, qty })}
          />
          <LinePrice line={line} />
        </Row>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  quantityRow: { paddingLeft: TOUCH_TARGET, paddingRight: 12, paddingBottom: 12 },
  price: { flexGrow: 1 },
});
