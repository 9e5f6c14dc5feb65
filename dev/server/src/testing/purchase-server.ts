// Forked by the app's Jest tests, whose React Native runtime cannot host the server.
import { once } from 'node:events';
import { createAddress } from '../fixtures/addresses.ts';
import { createProduct } from '../fixtures/catalog.ts';
import { createUser } from '../fixtures/users.ts';
import { startTestServer } from './test-server.ts';

const parentDisconnected = once(process, 'disconnect');
const server = await startTestServer();
try {
  const member = await createUser(server.context);
  await createAddress(server.context, member);
  const product = await createProduct(server.context);
  const { id, name, role, level, token } = member;
  process.send?.({ url: server.url, member: { id, name, role, level }, token, productId: product.id });
  await parentDisconnected;
} finally {
  await server.close();
}
