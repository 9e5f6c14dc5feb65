import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { resolveServerUrl } from '../platform/api';
import type { StackParamList } from '../platform/navigation/routes';
import { stackRoutes, tabRoutes } from './routes';

/** The app's own scheme, and the web address that shared links use. */
function getLinkPrefixes(): string[] {
  return [createURL(''), resolveServerUrl('/')];
}

/** False when a link to another screen launched the app. */
export async function startsOnHome(): Promise<boolean> {
  const url = await Linking.getInitialURL();
  return !url || getLinkPrefixes().includes(url.replace(/[?#].*/, ''));
}

export function createLinking(): LinkingOptions<StackParamList> {
  return {
    prefixes: getLinkPrefixes(),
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
