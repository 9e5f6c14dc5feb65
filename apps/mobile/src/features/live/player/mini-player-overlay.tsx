import { useSyncExternalStore } from 'react';
import { navigationRef } from '../../../platform/navigation';
import { createLazyComponent } from '../../../ui/create-lazy-component';
import { useMiniPlayerStore } from './mini-player-store';

// Overlays load at start-up, and most visits never open the mini-player.
const MiniPlayer = createLazyComponent(() => import('./mini-player'));

function subscribeToNavigation(onChange: () => void) {
  return navigationRef.addListener('state', onChange);
}

export default function MiniPlayerOverlay() {
  const session = useMiniPlayerStore((store) => store.session);
  const isOnProduct = useSyncExternalStore(
    subscribeToNavigation,
    () => navigationRef.getCurrentRoute()?.name === 'Product',
  );
  return session && <MiniPlayer session={session} isVisible={isOnProduct} />;
}
