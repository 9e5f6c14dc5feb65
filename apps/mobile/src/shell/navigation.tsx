import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, useState } from 'react';
import { navigationRef } from '../platform/navigation';
import { useSession } from '../platform/session';
import { Deferred } from '../ui/deferred';
import { useTheme } from '../ui/theme';
import { createLinking } from './linking';
import { stackNavigatorProps, tabNavigatorProps } from './navigator-props';
import { Overlays } from './overlays';
import { stackRoutes, tabRoutes } from './routes';
import { useShellStrings } from './strings';
import { TabBar } from './tab-bar';

const PRELOAD_DELAY_MS = 10_000;

const RootStack = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator();

// On iOS a "contained" modal stays inside the app's root view, so toasts remain visible above it.
const transparentModalOptions: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
};

function TabNavigator() {
  return (
    <BottomTabs.Navigator {...tabNavigatorProps} tabBar={(props) => <TabBar {...props} />}>
      {tabRoutes.map(({ name, component }) => (
        <BottomTabs.Screen key={name} name={name} component={component} />
      ))}
    </BottomTabs.Navigator>
  );
}

/** Memoised, because each render reads the configuration of every screen. */
const RootNavigator = memo(function RootNavigator() {
  return (
    <RootStack.Navigator {...stackNavigatorProps}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {stackRoutes.map(({ name, component, presentation }) => (
        <RootStack.Screen
          key={name}
          name={name}
          component={component}
          options={presentation && transparentModalOptions}
        />
      ))}
    </RootStack.Navigator>
  );
});

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

/** Evaluating a screen's modules blocks several frames, so a guest loads only the screens that admit guests. */
function preloadScreens(isSignedIn: boolean) {
  const routes = stackRoutes.filter(({ preload, access }) => preload && (isSignedIn || access === 'guest'));
  // A screen that fails to load here is downloaded again when it opens.
  void Promise.allSettled(routes.map((route) => route.load()));
}

function usePreloadScreens() {
  const isSignedIn = useSession((session) => session.user !== null);
  useEffect(() => {
    const timer = setTimeout(() => preloadScreens(isSignedIn), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSignedIn]);
}

export function Navigation() {
  const t = useShellStrings();
  const theme = useNavigationTheme();
  const [linking] = useState(createLinking);
  const [isReady, setIsReady] = useState(false);
  usePreloadScreens();

  function formatDocumentTitle(options?: { title?: string }) {
    const appName = t('appName');
    return options?.title && options.title !== appName ? `${options.title} | ${appName}` : appName;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady && (
        <Deferred>
          <Overlays />
        </Deferred>
      )}
    </NavigationContainer>
  );
}
