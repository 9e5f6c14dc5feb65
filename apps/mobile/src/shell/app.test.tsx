import { expect, jest, test } from '@jest/globals';
import { SCREEN_NAMES } from '@mall/core/diagnostics/allowed-values';
import { screen, userEvent } from '@testing-library/react-native';
import { createReply, mockServer } from '../../testing/mock-server';
import { renderApp } from '../../testing/render-app';
import { onErrorReported } from '../platform/error-reports';
import { stackRoutes, tabRoutes } from './routes';

test('every screen module loads and exports a component', async () => {
  for (const { load } of stackRoutes) expect(await load()).toHaveProperty('default', expect.any(Function));
});

test('the diagnostics schema lists every screen', () => {
  const routeNames = [...stackRoutes, ...tabRoutes].map((route) => route.name);
  expect(new Set(routeNames)).toEqual(new Set(SCREEN_NAMES));
});

test('every tab renders without reaching an error boundary', async () => {
  const listener = jest.fn();
  onErrorReported(listener);
  mockServer({ 'GET /api/session': () => createReply({ user: null }) });
  await renderApp('/');
  for (const name of ['Home', 'TV', 'Live', 'Search', 'My']) {
    await userEvent.press(await screen.findByRole('tab', { name }));
    await screen.findByRole('tab', { name, selected: true });
  }
  expect(listener).not.toHaveBeenCalled();
});
