import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { prefetchHome } from '../features/storefront/home/queries';
import { setApiUrl } from '../platform/api/connection';
import { registerErrorStrings } from '../platform/api/error-messages';
import { watchOnlineState } from '../platform/api/online-state';
import { clockOffsetStore } from '../platform/api/server-clock';
import type { DeviceServices } from '../platform/device';
import { setDeviceServices } from '../platform/device/current-services';
import { reportError } from '../platform/error-reports';
import { usePreferences } from '../platform/preferences';
import { persistQueries } from '../platform/query/persistence';
import { onSessionEnd, refreshSession } from '../platform/session';
import { restoreSession, watchSession } from '../platform/session/restore-session';
import { features } from './features';
import { startsOnHome } from './linking';

function watchAppFocus() {
  // iOS reports "inactive" under system prompts, which should not cause a refetch.
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

async function clearDeviceData({ notifications, documents }: DeviceServices) {
  try {
    await Promise.all([notifications.clearAll(), Image.clearMemoryCache(), Image.clearDiskCache()]);
    documents.removeCopies();
  } catch (error) {
    reportError({ error, source: 'SignOut' });
  }
}

/** The reply arrives while the navigators render. Call once the session's token is restored. */
async function prefetchFirstScreen() {
  if (await startsOnHome()) prefetchHome();
}

/** Unreadable storage is reported but does not stop the app from starting. */
async function restoreState(restoredQueries: Promise<void>) {
  const reportFailure = (error: unknown) => reportError({ error, source: 'StartUp' });
  await Promise.all([
    usePreferences.persist.rehydrate(),
    clockOffsetStore.persist.rehydrate(),
    restoredQueries.catch(reportFailure),
  ]);
  // Last, because the biometric prompt needs the language, and cancelling it clears the restored queries.
  await restoreSession().catch(reportFailure);
  void refreshSession();
  prefetchFirstScreen().catch(reportFailure);
}

/** `ready` resolves when stored state is loaded and the first screen can render. */
export function startApp(services: DeviceServices, apiUrl: string) {
  setDeviceServices(services);
  setApiUrl(apiUrl);
  for (const { errorStrings } of features) {
    if (errorStrings) registerErrorStrings(errorStrings);
  }

  const { stopPersisting, restored } = persistQueries(services.deviceInfo.appVersion);
  const cleanups = [
    stopPersisting,
    watchAppFocus(),
    watchOnlineState(),
    watchSession(),
    onSessionEnd(() => void clearDeviceData(services)),
  ];
  return { ready: restoreState(restored), stop: () => cleanups.forEach((cleanup) => cleanup()) };
}
