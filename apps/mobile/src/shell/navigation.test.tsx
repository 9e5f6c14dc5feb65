import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createReply, member, mockServer } from '../../testing/mock-server';
import { renderApp } from '../../testing/render-app';
import { onErrorReported } from '../platform/error-reports';
import { closeSignIn } from '../platform/navigation';
import { startSession, useSession } from '../platform/session';
import { Screen } from '../ui/screen';
import type { RouteProps } from './create-screen';

function RouteNameScreen({ route }: RouteProps) {
  if (route.name === 'Broken') throw new Error('Render failed');
  return <Screen title={`${route.name} screen`} />;
}

function mockLoadScreen() {
  return Promise.resolve({ default: RouteNameScreen });
}

jest.mock('./features', () => ({
  features: [
    {
      tabs: { Home: mockLoadScreen, Search: mockLoadScreen },
      screens: {
        SignIn: { path: 'sign-in', access: 'guest', load: mockLoadScreen },
        Product: { path: 'products/:id', access: 'guest', load: mockLoadScreen },
        Orders: { path: 'orders', access: 'member', load: mockLoadScreen },
        Editor: { path: 'editor', access: ['merchandiser'], load: mockLoadScreen },
        Broken: { path: 'broken', access: 'guest', load: mockLoadScreen },
      },
    },
  ],
}));

beforeEach(() => {
  mockServer({ 'GET /api/session': () => createReply({ user: useSession.getState().user }) });
});

test('pressing a tab opens it', async () => {
  await renderApp('/');
  await userEvent.press(await screen.findByRole('tab', { name: 'Search' }));
  expect(await screen.findByText('Search screen')).toBeVisible();
});

test('Back from a linked screen leads to Home', async () => {
  await renderApp('/products/1');
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Home screen')).toBeVisible();
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp('/no/such/page');
  expect(await screen.findByText('Page not found')).toBeVisible();
});

test('a guest returns to a member screen after signing in', async () => {
  await renderApp('/orders');
  await screen.findByText('SignIn screen');
  await act(async () => {
    await startSession({ user: member, token: 'token-1' });
    closeSignIn();
  });
  expect(await screen.findByText('Orders screen')).toBeVisible();
});

test('a guest who leaves sign-in also leaves the member screen', async () => {
  await renderApp('/orders');
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Home screen')).toBeVisible();
});

test.each([
  ['member', "You don't have access"],
  ['merchandiser', 'Editor screen'],
] as const)('a %s who opens a staff link sees "%s"', async (role, expectedText) => {
  await renderApp('/editor', { ...member, role });
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a screen that throws is contained and reported', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const listener = jest.fn();
  onErrorReported(listener);
  await renderApp('/broken');
  await screen.findByText("We couldn't open this screen");
  expect(listener).toHaveBeenCalledWith({ source: 'Broken', error: new Error('Render failed') });
  consoleError.mockRestore();
});

test('an unreachable server shows the offline banner', async () => {
  mockServer({});
  await renderApp('/');
  expect(await screen.findByText("You're offline. Showing saved content.")).toBeVisible();
});
