import { jest } from '@jest/globals';
import { MockWebSocket } from './mock-web-socket';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

jest.mock('expo-video', () => jest.requireActual('./mock-expo-video'));

// The real function reads the scheme from the native manifest.
jest.mock('expo-linking', () => ({ createURL: (path: string) => `onshop://${path}` }));

Object.assign(globalThis, { WebSocket: MockWebSocket });

// Node defines this global and React Native does not.
Reflect.deleteProperty(globalThis, 'MessageEvent');
