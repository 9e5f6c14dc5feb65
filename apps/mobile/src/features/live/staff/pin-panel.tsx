import { Button } from '../../../ui/button';
import { ProductRow } from '../../offers/product-row';
import type { LiveDetail } from '../queries';
import { Panel } from './panel';
import { useUpdateControls } from './queries';
import { useHostStrings } from './strings';

export function PinPanel({ state, products }: LiveDetail) {
  const t = useHostStrings();
  const updateControls = useUpdateControls(state.id);

  function renderPinButton({ id, title }: { id: string; title: string }) {
    const isPinned = id === state.pinnedProductId;
    const label = t(isPinned ? 'unpin' : 'pin');
    return (
      <Button
        size="small"
        variant={isPinned ? 'primary' : 'outline'}
        label={label}
        aria-label={`${label}, ${title}`}
        requiresNetwork
        onPress={() => updateControls.mutate({ pinnedProductId: isPinned ? null : id })}
      />
    );
  }

  return (
    <Panel title={t('products')} hint={t('pinHint')}>
      {products.map((product) => (
        <ProductRow key={product.id} compact product={product} trailing={renderPinButton(product)} />
      ))}
    </Panel>
  );
}
