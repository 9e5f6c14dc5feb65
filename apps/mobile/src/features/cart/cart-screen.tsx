import type { CartLine } from '@mall/core/contract/cart';
import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useCallback } from 'react';
import { useIsOnline } from '../../platform/api';
import { openTab, type ScreenProps } from '../../platform/navigation';
import { useRequireSignIn } from '../../platform/session';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { useFormat } from '../../ui/format';
import { Divider, Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useUiStrings } from '../../ui/strings';
import { showToast } from '../../ui/toast';
import { GUTTER } from '../../ui/tokens';
import { ProductRowSkeleton } from '../offers/product-row';
import { previewEdits } from './cart-edits';
import { CartGroup } from './cart-group';
import { CartSummary } from './cart-summary';
import { useAddToCart, useCart, useCartEdits } from './queries';
import { SelectAllCheckbox } from './select-all-checkbox';
import { useCartStrings } from './strings';

function CartSkeleton() {
  const t = useUiStrings();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} padding={GUTTER} gap={24}>
      <ProductRowSkeleton />
      <ProductRowSkeleton />
      <ProductRowSkeleton />
    </Stack>
  );
}

export default function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const t = useCartStrings();
  const format = useFormat();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const cartQuery = useCart();
  const { mutate: addToCart } = useAddToCart();
  const { editCart, pendingEdits } = useCartEdits();

  const cart = cartQuery.data;
  const groups = previewEdits(cart?.groups ?? [], pendingEdits);
  const lines = groups.flatMap((group) => group.lines);
  const orderableLines = lines.filter((line) => line.problem === null);
  const selectedLines = orderableLines.filter((line) => line.isSelected);

  const removeLine = useCallback(
    (line: CartLine) => {
      const undo = line.problem === null ? { label: t('undo'), onPress: () => addToCart(line) } : undefined;
      editCart(
        { type: 'removal', lineIds: [line.id] },
        { onSuccess: () => showToast(t('removed'), { action: undo }) },
      );
    },
    [addToCart, editCart, t],
  );

  async function removeSelectedLines() {
    const title = t('confirmRemoval', { count: selectedLines.length });
    if (await askConfirmation({ title, confirmLabel: t('remove'), destructive: true })) {
      editCart({ type: 'removal', lineIds: selectedLines.map((line) => line.id) });
    }
  }

  function openCheckout() {
    requireSignIn(() =>
      navigation.navigate('Checkout', { lines: encodeCheckoutLines(selectedLines), fromCart: true }),
    );
  }

  const checkoutButton = cart && lines.length > 0 && (
    <Button
      label={
        selectedLines.length > 0 ? t('checkOut', { amount: format.won(cart.total) }) : t('nothingSelected')
      }
      disabled={selectedLines.length === 0}
      requiresNetwork
      opensView
      onPress={openCheckout}
    />
  );

  return (
    <Screen title={t('title')} onRefresh={cartQuery.refetch} bottomBar={checkoutButton}>
      <QueryView
        query={cartQuery}
        skeleton={<CartSkeleton />}
        isEmpty={() => groups.length === 0}
        empty={
          <EmptyState
            icon={ShoppingCart}
            title={t('empty')}
            message={t('emptyHint')}
            action={{ label: t('browse'), onPress: () => openTab('Home') }}
          />
        }
      >
        {(pricedCart) => (
          <>
            <Row wrap justify="space-between" style={{ paddingLeft: GUTTER, paddingRight: 8 }}>
              <SelectAllCheckbox
                label={t('selectAll', {
                  selectedCount: selectedLines.length,
                  lineCount: orderableLines.length,
                })}
                lines={lines}
                onEdit={editCart}
              />
              <Button
                variant="text"
                size="small"
                label={t('removeSelected')}
                disabled={!isOnline || selectedLines.length === 0}
                onPress={removeSelectedLines}
              />
            </Row>
            {groups.map((group) => (
              <CartGroup key={group.key} group={group} onEdit={editCart} onRemove={removeLine} />
            ))}
            <Divider band />
            <CartSummary cart={pricedCart} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
