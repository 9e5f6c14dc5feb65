import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../testing/create-test-services';
import { createReply, member, mockServer } from '../../../testing/mock-server';
import { renderApp } from '../../../testing/render-app';
import { navigationRef } from '../../platform/navigation';

test.each([
  { type: 'broadcastStart', expectedRoute: { name: 'Broadcast', params: { broadcastId: 'id-1' } } },
  { type: 'orderStatus', expectedRoute: { name: 'OrderDetail', params: { orderId: 'id-1' } } },
  { type: 'typeOfNewerServer', expectedRoute: { name: 'Inbox' } },
])('a $type tap that launches the app opens $expectedRoute.name', async ({ type, expectedRoute }) => {
  mockServer({ 'GET /api/session': () => createReply({ user: member }) });
  const services = createTestServices();
  services.notifications = {
    ...services.notifications,
    onTap: (listener) => {
      listener({ type, id: 'id-1' });
      return jest.fn();
    },
  };
  await renderApp('/my', member, services);
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
});
