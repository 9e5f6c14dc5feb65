import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ApiResponse } from '../api';
import { createStoreStorage } from '../storage';

export type SessionUser = NonNullable<ApiResponse<'/api/session'>['user']>;

interface SessionState {
  /** Null for a guest. */
  user: SessionUser | null;
  /** True at start-up, until it is known whether a browser's cookie holds a session. */
  isRestoring: boolean;
  /** True while biometrics protect a stored token. If `user` is null, `unlockSession` can sign in with it. */
  hasBiometricLogin: boolean;
}

// The user is stored so that a member is still signed in after a cold start with no network.
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ user: null, isRestoring: true, hasBiometricLogin: false }), {
    name: 'session',
    storage: createStoreStorage(),
    partialize: ({ user, hasBiometricLogin }) => ({ user, hasBiometricLogin }),
    skipHydration: true,
  }),
);
