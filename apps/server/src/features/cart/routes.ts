import {
  cartLineIdsSchema,
  cartLineInputSchema,
  cartMergeResultSchema,
  cartQuantityInputSchema,
  cartSchema,
  cartSelectionInputSchema,
  guestCartQuoteInputSchema,
  guestCartSchema,
} from '@mall/core/contract/cart';
import { idParamsSchema } from '@mall/core/contract/fields';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { addToCart } from './add-to-cart.ts';
import { removeCartLines, setCartLineQty, setCartSelection } from './cart-lines.ts';
import { mergeGuestCart, quoteGuestCart } from './guest-cart.ts';
import { getCart } from './price-cart.ts';

export function registerCartRoutes(api: Api, context: Context): void {
  api.get(
    '/cart',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getCart',
        summary: 'Get the cart by delivery group',
        response: { 200: cartSchema },
      },
    },
    (request) => getCart(context, requireViewer(request).id),
  );

  api.post(
    '/cart/lines',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'addToCart',
        summary: 'Add units to the cart',
        body: cartLineInputSchema,
        response: { 200: cartSchema },
      },
    },
    (request) => addToCart(context, requireViewer(request).id, request.body),
  );

  api.patch(
    '/cart/lines/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'setCartLineQty',
        summary: "Change a line's quantity",
        params: idParamsSchema,
        body: cartQuantityInputSchema,
        response: { 200: cartSchema },
      },
    },
    async (request) => {
      const userId = requireViewer(request).id;
      await setCartLineQty(context, userId, request.params.id, request.body.qty);
      return getCart(context, userId);
    },
  );

  api.post(
    '/cart/select',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'setCartSelection',
        summary: 'Select or deselect lines for checkout',
        body: cartSelectionInputSchema,
        response: { 200: cartSchema },
      },
    },
    async (request) => {
      const userId = requireViewer(request).id;
      await setCartSelection(context, userId, request.body.lineIds, request.body.isSelected);
      return getCart(context, userId);
    },
  );

  api.post(
    '/cart/remove',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'removeCartLines',
        summary: 'Remove lines from the cart',
        body: cartLineIdsSchema,
        response: { 200: cartSchema },
      },
    },
    async (request) => {
      const userId = requireViewer(request).id;
      await removeCartLines(context, userId, request.body.lineIds);
      return getCart(context, userId);
    },
  );

  api.post(
    '/cart/merge',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'mergeGuestCart',
        summary: "Merge the device's guest cart after sign-in; safe to repeat",
        body: guestCartSchema,
        response: { 200: cartMergeResultSchema },
      },
    },
    (request) => mergeGuestCart(context, requireViewer(request).id, request.body.lines),
  );

  api.post(
    '/guest-cart/quote',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'quoteGuestCart',
        summary: "Price a guest's cart, optionally with a line added; nothing is stored",
        body: guestCartQuoteInputSchema,
        response: { 200: cartSchema },
      },
    },
    (request) => quoteGuestCart(context, request.body.lines, request.body.addedLine),
  );
}
