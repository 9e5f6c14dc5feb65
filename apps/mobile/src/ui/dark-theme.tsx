import { useMemo, type ReactNode } from 'react';
import { palettes, ThemeContext, useTheme } from './theme';

/** Draws `children` in the dark theme whatever the setting, for controls over video and photos. */
export function DarkTheme({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const darkTheme = useMemo(() => ({ ...theme, colors: palettes.dark, isDark: true }), [theme]);
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}
