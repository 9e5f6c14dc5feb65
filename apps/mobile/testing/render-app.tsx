import { afterAll, afterEach, jest } from '@jest/globals';
import { cleanup, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setPreferences } from '../src/platform/preferences';
import { queryClient } from '../src/platform/query/query-client';
import { useSession, type SessionUser } from '../src/platform/session';
import { storage } from '../src/platform/storage';
import { App } from '../src/shell/app';
import { createTestServices } from './create-test-services';
import { API_URL } from './mock-server';
import { trackQueryTimeouts } from './track-query-timeouts';

const cancelQueryTimeouts = trackQueryTimeouts();
afterAll(cancelQueryTimeouts);

afterEach(async () => {
  await cleanup();
  queryClient.clear();
  await storage.clear();
});

/** Cold-starts the whole app in English from the link `path`, with `user` as the stored session. */
export async function renderApp(
  path: string,
  user: SessionUser | null = null,
  services = createTestServices(),
) {
  setPreferences({ language: 'en' });
  useSession.setState({ user });
  if (user) await services.tokenStorage?.writeToken('stored-token');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(API_URL + path);
  await render(<App services={services} apiUrl={API_URL} />);
}
