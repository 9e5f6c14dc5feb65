import { addressBookSchema, addressSchema, savedAddressSchema } from '@mall/core/contract/addresses';
import { idParamsSchema } from '@mall/core/contract/fields';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { addAddress, deleteAddress, listAddresses, updateAddress } from './address-book.ts';

export function registerAddressRoutes(api: Api, context: Context): void {
  api.get(
    '/addresses',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listAddresses',
        summary: 'My addresses, the last used first',
        response: { 200: addressBookSchema },
      },
    },
    async (request) => ({ addresses: await listAddresses(context, requireViewer(request).id) }),
  );

  api.post(
    '/addresses',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'addAddress',
        summary: 'Add an address',
        headers: idempotencyHeadersSchema,
        body: addressSchema,
        response: { 200: savedAddressSchema },
      },
    },
    (request) => addAddress(context, readIntent(request), request.body),
  );

  api.put(
    '/addresses/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'updateAddress',
        summary: 'Edit an address; orders keep their own copy',
        params: idParamsSchema,
        body: addressSchema,
        response: { 200: savedAddressSchema },
      },
    },
    (request) => updateAddress(context, requireViewer(request).id, request.params.id, request.body),
  );

  api.delete(
    '/addresses/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'deleteAddress',
        summary: 'Delete an address',
        params: idParamsSchema,
        response: { 200: addressBookSchema },
      },
    },
    async (request) => {
      const userId = requireViewer(request).id;
      await deleteAddress(context, userId, request.params.id);
      return { addresses: await listAddresses(context, userId) };
    },
  );
}
