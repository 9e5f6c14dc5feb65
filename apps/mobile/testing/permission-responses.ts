import { PermissionStatus, type PermissionResponse } from 'expo';

export const grantedResponse: PermissionResponse = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};

export const deniedResponse: PermissionResponse = {
  status: PermissionStatus.DENIED,
  granted: false,
  canAskAgain: false,
  expires: 'never',
};

export const permissionCases = [
  { description: 'the user allowed it', response: grantedResponse, state: 'granted' },
  { description: 'the system will not ask again', response: deniedResponse, state: 'denied' },
  {
    description: 'the system can ask again',
    response: { ...deniedResponse, canAskAgain: true },
    state: 'undetermined',
  },
];
