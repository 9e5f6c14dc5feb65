import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { GUTTER, type Space } from './tokens';

interface StripProps {
  gap?: Space;
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** A row of chips or cards that scrolls sideways. It has its own gutters, so place it edge to edge. */
export function Strip({ gap = 8, ref, children }: StripProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap, paddingHorizontal: GUTTER }}
    >
      {children}
    </ScrollView>
  );
}
