import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { configure, screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../testing/create-test-services';
import { startRealServer } from '../../testing/real-server';
import { renderApp } from '../../testing/render-app';
import { api } from '../platform/api';
import { takeErrorReports } from '../platform/error-reports';

// Each screen is compiled when it first opens.
configure({ asyncUtilTimeout: 30_000 });

let server: Awaited<ReturnType<typeof startRealServer>>;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stopServer());

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('a member buys a product from the real server', async () => {
  const services = createTestServices();
  services.paymentStep = { methods: ['card'], authorize: () => Promise.resolve('approve') };
  services.tokenStorage &&= { ...services.tokenStorage, readToken: () => Promise.resolve(server.token) };
  await renderApp(`/products/${server.productId}`, server.member, services);

  await pressButton('Buy now');
  await pressButton('Pay 50,000 won');

  expect(await screen.findByText('Thank you for your order')).toBeTruthy();
  expect((await api.get('/api/orders')).items).toMatchObject([{ status: 'paid', total: 50_000 }]);
  expect(takeErrorReports()).toEqual([]);
});
