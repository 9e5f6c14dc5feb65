import { api } from '../../platform/api';
import { showToast } from '../../ui/toast';
import type { CartStore } from './cart-edits';
import { clearGuestLines, readGuestLines } from './guest-cart';
import { useCartStrings } from './strings';

export const memberCart: CartStore = {
  // Merging is part of loading, so a merge that fails at sign-in is repeated until it succeeds.
  async load() {
    const lines = await readGuestLines();
    if (lines.length === 0) return api.get('/api/cart');

    const { cart, overflowLineCount } = await api.post('/api/cart/merge', { body: { lines } });
    await clearGuestLines();
    if (overflowLineCount > 0)
      showToast(useCartStrings.translate('mergeOverflow', { count: overflowLineCount }), { isError: true });
    return cart;
  },

  addLine: (line) => api.post('/api/cart/lines', { body: line }),

  saveEdit(edit) {
    switch (edit.type) {
      case 'quantity':
        return api.patch('/api/cart/lines/{id}', {
          params: { path: { id: edit.lineId } },
          body: { qty: edit.qty },
        });
      case 'selection':
        return api.post('/api/cart/select', { body: { lineIds: edit.lineIds, isSelected: edit.isSelected } });
      case 'removal':
        return api.post('/api/cart/remove', { body: { lineIds: edit.lineIds } });
    }
  },
};
