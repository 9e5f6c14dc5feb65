import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../navigation';
import { useSession } from './session-store';

/**
 * Returns `requireSignIn(action)`. For a member, `action` runs at once. A guest goes to the sign-in
 * screen, and `action` runs when they return to this screen signed in.
 */
export function useRequireSignIn() {
  const navigation = useAppNavigation();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (useSession.getState().user) action?.();
    }, []),
  );

  return useCallback(
    (action: () => void) => {
      if (useSession.getState().user) {
        action();
      } else {
        pendingAction.current = action;
        navigation.navigate('SignIn');
      }
    },
    [navigation],
  );
}
