import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type ViewInstance } from 'react-native';

const MEASURE_INTERVAL_MS = 500;

/** Measures the view periodically, which works inside any scroll view or list without its cooperation. */
export function useIsOnScreen(viewRef: RefObject<ViewInstance | null>): boolean {
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;
  const [isInWindow, setIsInWindow] = useState(true);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => {
      viewRef.current?.measureInWindow((_x, y, _width, height) => {
        const centerY = y + height / 2;
        setIsInWindow(centerY > 0 && centerY < windowHeight);
      });
    }, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [viewRef, isFocused, windowHeight]);

  return isFocused && isInWindow;
}
