export { getDeviceServices } from './current-services';
export type * from './services';
export { usePermission } from './use-permission';
