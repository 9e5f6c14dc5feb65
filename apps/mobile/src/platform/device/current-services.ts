import type { DeviceServices } from './services';

let currentServices: DeviceServices | undefined;

export function setDeviceServices(services: DeviceServices) {
  currentServices = services;
}

/** The services that the entry point handed to `<App>`. They do not change while the app runs. */
export function getDeviceServices(): DeviceServices {
  if (!currentServices) throw new Error('getDeviceServices was called before <App> mounted');
  return currentServices;
}
