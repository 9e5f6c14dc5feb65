import type { Cart, CartLineInput, StoredCartLine } from '@mall/core/contract/cart';
import { api } from '../../platform/api';
import { storage } from '../../platform/storage';
import { applyEdit, type CartStore } from './cart-edits';

const STORAGE_KEY = 'guest-cart';
const EMPTY_CART: Cart = { groups: [], lineCount: 0, listSubtotal: 0, subtotal: 0, shippingFee: 0, total: 0 };

export async function readGuestLines(): Promise<StoredCartLine[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as StoredCartLine[];
}

export function clearGuestLines(): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

async function quoteLines(lines: StoredCartLine[], addedLine?: CartLineInput): Promise<Cart> {
  if (lines.length === 0 && !addedLine) return EMPTY_CART;
  return api.post('/api/guest-cart/quote', { body: { lines, addedLine } });
}

async function storeCart(cart: Cart): Promise<Cart> {
  const lines = cart.groups
    .flatMap((group) => group.lines)
    .map(({ productId, optionId, qty, isSelected, broadcastId, liveStreamId }) => ({
      productId,
      optionId,
      qty,
      isSelected,
      broadcastId,
      liveStreamId,
    }));
  await storage.setItem(STORAGE_KEY, JSON.stringify(lines));
  return cart;
}

/** The device keeps the lines and the server checks and prices them. A change that it refuses is not stored. */
export const guestCart: CartStore = {
  load: async () => quoteLines(await readGuestLines()),
  async addLine(line) {
    const lines = await readGuestLines();
    return storeCart(await quoteLines(lines, line));
  },
  async saveEdit(edit) {
    const lines = applyEdit(await readGuestLines(), edit);
    return storeCart(await quoteLines(lines));
  },
};
