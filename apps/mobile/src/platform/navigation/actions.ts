import { createNavigationContainerRef, StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList, TabParams } from './routes';

/** For navigating from outside a screen, such as from an overlay. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}

/** Closes every screen above the tabs and selects the tab `name`. */
export function openTab<Name extends keyof TabParams>(name: Name, params?: TabParams[Name]) {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
}

/** Closes the sign-in screen and those opened from it, returning to what the guest was doing. */
export function closeSignIn() {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const signInIndex = routes.findIndex((route) => route.name === 'SignIn');
  // A link can open sign-up directly, with no sign-in screen under it.
  navigationRef.dispatch(StackActions.pop(signInIndex === -1 ? 1 : routes.length - signInIndex));
}
