import { expect, test } from '@jest/globals';
import type { Cart, CartLine } from '@mall/core/contract/cart';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply, createReply, member, mockServer } from '../../../testing/mock-server';
import { renderApp } from '../../../testing/render-app';
import { storage } from '../../platform/storage';
import { readGuestLines } from './guest-cart';

const storedLine = {
  productId: 'rice',
  optionId: null,
  qty: 1,
  isSelected: true,
  broadcastId: null,
  liveStreamId: null,
};
const line: CartLine = {
  ...storedLine,
  id: 'rice',
  deliveryGroupKey: 'seller:fast',
  title: '햅쌀',
  image: null,
  optionLabel: null,
  listSubtotal: 30_000,
  subtotal: 30_000,
  maxQty: 99,
  perMemberLimit: null,
  deliveryDate: '2027-01-12',
  isPreorder: false,
  problem: null,
};
const amounts = { subtotal: 30_000, shippingFee: 0 };
const cart: Cart = {
  ...amounts,
  groups: [
    {
      ...amounts,
      key: 'seller:fast',
      sellerName: '들녘푸드',
      shippingType: 'fast',
      lines: [line],
      amountToFreeShipping: 0,
    },
  ],
  lineCount: 1,
  listSubtotal: 30_000,
  total: 30_000,
};

const sessionRoute = { 'GET /api/session': () => createReply({ user: member }) };

test("a merge removes the guest's lines from the device", async () => {
  await storage.setItem('guest-cart', JSON.stringify([storedLine]));
  mockServer({
    ...sessionRoute,
    'GET /api/cart': () => createReply(cart),
    'POST /api/cart/merge': () => createReply({ cart, overflowLineCount: 0 }),
  });
  await renderApp('/cart', member);

  await screen.findByRole('checkbox', { name: '햅쌀' });
  expect(await readGuestLines()).toEqual([]);
});

test("a failed merge keeps the guest's lines for the next attempt", async () => {
  await storage.setItem('guest-cart', JSON.stringify([storedLine]));
  mockServer({ ...sessionRoute, 'POST /api/cart/merge': () => createErrorReply({ code: 'rateLimited' }) });
  await renderApp('/cart', member);

  await screen.findByText('Too many attempts. Please try again shortly.');
  expect(await readGuestLines()).toEqual([storedLine]);
});

test('an edit shows at once and is undone when the server refuses it', async () => {
  const reply = Promise.withResolvers<Response>();
  mockServer({
    ...sessionRoute,
    'GET /api/cart': () => createReply(cart),
    'POST /api/cart/select': () => reply.promise,
  });
  await renderApp('/cart', member);
  const checkbox = await screen.findByRole('checkbox', { name: '햅쌀', disabled: false });

  await fireEvent.press(checkbox);
  await waitFor(() => expect(checkbox).not.toBeChecked());

  reply.resolve(createErrorReply({ code: 'rateLimited' }));
  await waitFor(() => expect(checkbox).toBeChecked());
});
