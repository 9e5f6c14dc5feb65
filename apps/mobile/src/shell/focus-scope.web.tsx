import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

// Takes inactive tabs out of the layout, as is the default on phones.
enableScreens();

/** Removes a covered screen from the tab order and the accessibility tree. */
export function FocusScope({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <div inert={!isFocused} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
