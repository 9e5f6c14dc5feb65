import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The params of each screen by route name. Each feature's manifest merges its own routes into this. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  NotFound: undefined;
}

/** Like RouteParams, for the tabs. */
export interface TabParams {
  Home: undefined;
}

// React Navigation needs type aliases: an interface has no implicit index signature.
export type StackParamList = { [Name in keyof RouteParams]: RouteParams[Name] };
export type TabParamList = { [Name in keyof TabParams]: TabParams[Name] };

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
