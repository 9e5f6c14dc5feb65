export { createAccountStore } from './account-data';
export { disableBiometricLogin, enableBiometricLogin, unlockSession } from './biometric-login';
export { endSession, getSessionTransport, onSessionEnd, refreshSession, startSession } from './session';
export { useSession, type SessionUser } from './session-store';
export { useRequireSignIn } from './use-require-sign-in';
