import House from 'lucide-react-native/icons/house';
import Radio from 'lucide-react-native/icons/radio';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentLoader, ScreenDefinition } from '../platform/navigation/feature';
import { createScreen, type RouteProps } from './create-screen';
import './entry-bundle';
import { NotFoundScreen } from './fallback-screens';
import { features } from './features';

/** Each manifest checks its components against their own params, so the navigators treat them alike. */
function mergeTables<Value>(tables: (object | undefined)[]) {
  return Object.assign({}, ...tables) as Record<string, Value>;
}

const loadNotFound = () => Promise.resolve({ default: NotFoundScreen });

const screenDefinitions = mergeTables<ScreenDefinition<RouteProps>>([
  ...features.map((feature) => feature.screens),
  { NotFound: { path: '*', access: 'guest', load: loadNotFound } },
]);

export const stackRoutes = Object.entries(screenDefinitions).map(([name, definition]) => ({
  ...definition,
  name,
  component: createScreen(definition),
}));

const tabLoaders = mergeTables<ComponentLoader<RouteProps>>(features.map((feature) => feature.tabs));

const tabs = [
  { name: 'Home', path: '', icon: House },
  { name: 'Tv', path: 'tv', icon: Tv },
  { name: 'Live', path: 'live', icon: Radio },
  { name: 'Search', path: 'search', icon: Search },
  { name: 'My', path: 'my', icon: UserRound },
] as const;

export const tabRoutes = tabs.map((tab) => ({
  ...tab,
  component: createScreen({ path: tab.path, access: 'guest', load: tabLoaders[tab.name] ?? loadNotFound }),
}));
