import { jest } from '@jest/globals';
import type { DeviceServices, SystemService } from '../src/platform/device';
import { contacts, notifications } from '../src/platform/device/browser/unavailable-services';
import { bankTransferPaymentStep } from '../src/platform/device/payment-step';
import { createFixedPermission } from '../src/platform/device/permission-state';

/** A phone with secure storage in memory, biometrics that always succeed, and no optional permission. */
export function createTestServices(): DeviceServices {
  const tokens: Record<'plain' | 'protected', string | null> = { plain: null, protected: null };

  function storeToken(key: keyof typeof tokens, token: string | null) {
    tokens[key] = token;
    return Promise.resolve();
  }

  return {
    camera: { ...createFixedPermission('denied'), takePhoto: () => Promise.resolve(null) },
    photoLibrary: { ...createFixedPermission('denied'), pickPhotos: () => Promise.resolve([]) },
    contacts,
    notifications,
    biometrics: {
      ...createFixedPermission('granted'),
      protectToken: (token) => storeToken('protected', token).then(() => true),
      unlockToken: () =>
        Promise.resolve(
          tokens.protected === null
            ? { status: 'invalidated' }
            : { status: 'unlocked', token: tokens.protected },
        ),
      removeToken: () => storeToken('protected', null),
    },
    tokenStorage: {
      readToken: () => Promise.resolve(tokens.plain),
      writeToken: (token) => storeToken('plain', token),
      removeToken: () => storeToken('plain', null),
    },
    documents: {
      pickDocument: () => Promise.resolve(null),
      saveDocument: () => Promise.resolve(),
      removeCopies: jest.fn(),
    },
    system: {
      dialNumber: jest.fn<SystemService['dialNumber']>(),
      openUrl: jest.fn<SystemService['openUrl']>(),
      openSettings: jest.fn<SystemService['openSettings']>(),
      shareLink: jest.fn<SystemService['shareLink']>(),
    },
    deviceInfo: { platform: 'ios', osVersion: '26.0', model: 'Test phone', appVersion: '1.0.0' },
    paymentStep: bankTransferPaymentStep,
  };
}
