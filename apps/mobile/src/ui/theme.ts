import { createContext, use } from 'react';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F3F5F8',
  border: '#E2E6EC',
  outline: '#858E9E',
  text: '#14171F',
  textMuted: '#5A6373',
  brand: '#00705F',
  onBrand: '#FFFFFF',
  brandSoft: '#E4F4F0',
  sale: '#D6152F',
  warning: '#A34700',
  warningSoft: '#FFF1E3',
  star: '#D98200',
  scrim: 'rgba(8, 10, 14, 0.6)',
  onScrim: '#FFFFFF',
};
export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#111318',
  surface: '#1C1F27',
  border: '#2E333E',
  outline: '#6F7888',
  text: '#F2F4F7',
  textMuted: '#A3ABBA',
  brand: '#4FD1B8',
  onBrand: '#06231E',
  brandSoft: '#12332E',
  sale: '#FF7385',
  warning: '#FFB168',
  warningSoft: '#3A2612',
  star: '#FFC247',
  scrim: 'rgba(0, 0, 0, 0.66)',
  onScrim: '#FFFFFF',
};

export const palettes = { light: lightColors, dark: darkColors };

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The app's own large-text factor. Phones apply the system's font scale on top of it. */
  textScale: number;
  isMotionReduced: boolean;
  areFontsLoaded: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  textScale: 1,
  isMotionReduced: false,
  areFontsLoaded: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
