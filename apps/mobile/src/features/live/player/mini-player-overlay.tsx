import { lazy, Suspense, useSyncExternalStore } from 'react';
import { navigationRef } from '../../../platform/navigation';
import { useMiniPlayerStore } from './mini-player-store';

// Overlays load at start-up, and most visits never open the mini-player.
const MiniPlayer = lazy(() => import('./mini-player'));

function subscribeToNavigation(onChange: () => void) {
  return navigationRef.addListener('state', onChange);
}

export default function MiniPlayerOverlay() {
  const session = useMiniPlayerStore((store) => store.session);
  const isOnProduct = useSyncExternalStore(
    subscribeToNavigation,
    () => navigationRef.getCurrentRoute()?.name === 'Product',
  );
  return <Suspense>{session && <MiniPlayer session={session} isVisible={isOnProduct} />}</Suspense>;
}
