import type { DeviceServices } from '@mall/mobile/src/platform/device';
import { realServices } from '@mall/mobile/src/platform/device/real-services';
import { addressBook } from './stand-ins/address-book';
import { biometrics, tokenStorage } from './stand-ins/biometrics';
import { createSwitchedPermission, getPermissionState } from './stand-ins/dev-device';
import { notifications } from './stand-ins/notifications';
import { testPaymentStep } from './stand-ins/test-gateway-sheet';

export const isBrowser = realServices.deviceInfo.platform === 'web';

const phoneServices: DeviceServices = { ...realServices, paymentStep: testPaymentStep };

const browserServices: DeviceServices = {
  ...phoneServices,
  camera: { ...realServices.camera, ...createSwitchedPermission('camera') },
  photoLibrary: { ...realServices.photoLibrary, ...createSwitchedPermission('photoLibrary') },
  contacts: addressBook,
  notifications,
  biometrics,
  // Biometrics protect a token, so with them switched on the browser holds one instead of a cookie.
  get tokenStorage() {
    return getPermissionState('biometrics') === 'granted' ? tokenStorage : null;
  },
};

export const devServices = isBrowser ? browserServices : phoneServices;
