import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { resolveServerUrl } from '../platform/api';
import type { StackParamList } from '../platform/navigation/routes';
import { stackRoutes, tabRoutes } from './routes';

export function createLinking(): LinkingOptions<StackParamList> {
  return {
    // The app's own scheme, and the web address that shared links use.
    prefixes: [createURL(''), resolveServerUrl('/')],
    config: {
      // Puts the tabs under any linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(tabRoutes.map(({ name, path }) => [name, path])) },
        ...Object.fromEntries(stackRoutes.map(({ name, path, parse }) => [name, { path, parse }])),
      },
    },
  };
}
