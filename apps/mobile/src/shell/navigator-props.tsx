// Native navigators keep the layout of a covered screen by themselves.
export const stackNavigatorProps = { screenOptions: { headerShown: false } };
export const tabNavigatorProps = { screenOptions: { headerShown: false } };
