import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { createStore } from 'zustand';

const SIDEBAR_WIDTH = 240;

// Each section is a screen with a sidebar of its own, which opens where the previous one was scrolled to.
const scrollStore = createStore(() => ({ y: 0 }));

export function ConsoleSidebar({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollStore.getState().y, animated: false });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scrollStore.setState({ y: nativeEvent.contentOffset.y })}
      style={{ width: SIDEBAR_WIDTH, flexGrow: 0, flexShrink: 0 }}
    >
      {children}
    </ScrollView>
  );
}
