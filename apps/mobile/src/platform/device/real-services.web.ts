import Constants from 'expo-constants';
import { documents } from './browser/documents';
import { system } from './browser/system';
import { biometrics, contacts, notifications } from './browser/unavailable-services';
import { bankTransferPaymentStep } from './payment-step';
import { createCamera, createPhotoLibrary } from './photos';
import type { DeviceServices } from './services';

async function readBlob(objectUrl: string) {
  const response = await fetch(objectUrl);
  return response.blob();
}

export const realServices: DeviceServices = {
  camera: createCamera(readBlob),
  photoLibrary: createPhotoLibrary(readBlob),
  contacts,
  notifications,
  biometrics,
  tokenStorage: null,
  documents,
  system,
  deviceInfo: {
    platform: 'web',
    osVersion: null,
    model: null,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  },
  paymentStep: bankTransferPaymentStep,
};
