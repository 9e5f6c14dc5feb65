import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, useColorScheme } from 'react-native';
import { usePreferences } from '../platform/preferences';
import { Stack } from './layout';
import { OverlayHost } from './overlay-host';
import { palettes, ThemeContext, type Theme } from './theme';
import { LARGE_TEXT_SCALE } from './tokens';

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function UiProvider({ areFontsLoaded, children }: { areFontsLoaded: boolean; children: ReactNode }) {
  // Either change renders every mounted screen again, so the control that made it is painted first.
  const themePreference = useDeferredValue(usePreferences((preferences) => preferences.theme));
  const isLargeText = useDeferredValue(usePreferences((preferences) => preferences.largeText));
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';

  // Browsers draw scroll bars and autofilled fields by this property.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [isDark]);

  const theme = useMemo<Theme>(
    () => ({
      colors: isDark ? palettes.dark : palettes.light,
      isDark,
      textScale: isLargeText ? LARGE_TEXT_SCALE : 1,
      isMotionReduced,
      areFontsLoaded,
    }),
    [isDark, isLargeText, isMotionReduced, areFontsLoaded],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack flex background="background">
        {children}
        <OverlayHost />
      </Stack>
    </ThemeContext>
  );
}
