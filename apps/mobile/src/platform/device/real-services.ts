import { nativeApplicationVersion } from 'expo-application';
import { modelName, osVersion } from 'expo-device';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { bankTransferPaymentStep } from './payment-step';
import { biometrics } from './phone/biometrics';
import { contacts } from './phone/contacts';
import { documents } from './phone/documents';
import { notifications } from './phone/notifications';
import { system } from './phone/system';
import { tokenStorage } from './phone/token-storage';
import { createCamera, createPhotoLibrary } from './photos';
import type { DeviceServices } from './services';

const readBlob = (uri: string) => new File(uri);

export const realServices: DeviceServices = {
  camera: createCamera(readBlob),
  photoLibrary: createPhotoLibrary(readBlob),
  contacts,
  notifications,
  biometrics,
  tokenStorage,
  documents,
  system,
  deviceInfo: {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion,
    model: modelName,
    appVersion: nativeApplicationVersion ?? 'unknown',
  },
  paymentStep: bankTransferPaymentStep,
};
