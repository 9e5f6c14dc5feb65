import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the stack's first route when a deep link left no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
      return;
    }
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (firstRouteName) navigation.dispatch(StackActions.replace(firstRouteName));
  };
}
