import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../navigation';
import { useSession } from './session-store';

/**
 * Returns `requireSignIn(action)`. For a member, `action` runs at once. A guest goes to the sign-in
 * screen, and `action` runs when they return to this screen signed in.
 */
export function useRequireSignIn() {
  const navigation = useAppNavigation();
  const removeListenerRef = useRef<() => void>(null);

  return useCallback(
    (action: () => void) => {
      if (useSession.getState().user) {
        action();
        return;
      }

      removeListenerRef.current?.();
      // Not an effect: the caller may be a row that its virtualised list unmounts during sign-in.
      removeListenerRef.current = navigation.addListener('focus', () => {
        removeListenerRef.current?.();
        if (useSession.getState().user) action();
      });
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}
