import { Platform } from 'react-native';

/** Lets a tap reach a row while the keyboard is open. In a browser, LegendList would pass the prop on to the DOM. */
export const listKeyboardProps =
  Platform.OS === 'web' ? {} : ({ keyboardShouldPersistTaps: 'handled' } as const);
