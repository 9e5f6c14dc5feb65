import { expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../testing/create-test-services';
import { createReply, member, mockServer } from '../../../testing/mock-server';
import { renderApp } from '../../../testing/render-app';

test('a phone that would delay alarms offers the system setting for exact ones', async () => {
  mockServer({ 'GET /api/session': () => createReply({ user: member }) });
  const requestExactScheduling = jest.fn(() => Promise.resolve());
  const services = createTestServices();
  services.notifications = {
    ...services.notifications,
    getPermission: () => Promise.resolve('granted'),
    canScheduleExactly: () => Promise.resolve(false),
    requestExactScheduling,
  };
  await renderApp('/broadcast-alarms', member, services);

  await userEvent.press(await screen.findByText('Ring on time'));
  expect(requestExactScheduling).toHaveBeenCalledTimes(1);
});
