import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { useAppNavigation } from '../platform/navigation';
import type { ScreenAccess } from '../platform/navigation/feature';
import { useSession } from '../platform/session';
import { ForbiddenScreen, LoadingScreen } from './fallback-screens';

/** Opens sign-in above this screen, and closes this screen if the user returns still a guest. */
function SignInRedirect() {
  const navigation = useAppNavigation();
  const hasRedirected = useRef(false);

  useFocusEffect(
    useCallback(() => {
      // Deferred, because a link mounts this screen before its navigator has stored its first state.
      const timer = setTimeout(() => {
        if (hasRedirected.current) navigation.goBack();
        else navigation.navigate('SignIn');
        hasRedirected.current = true;
      });
      return () => clearTimeout(timer);
    }, [navigation]),
  );
  return null;
}

/** Decides only what is shown and downloaded. The server checks access on every request. */
export function AccessGate({ access, children }: { access: ScreenAccess; children: ReactNode }) {
  const { user, isRestoring } = useSession();
  if (access === 'guest') return children;
  if (!user) return isRestoring ? <LoadingScreen /> : <SignInRedirect />;
  return access === 'member' || access.includes(user.role) ? children : <ForbiddenScreen />;
}
