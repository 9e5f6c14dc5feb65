import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { fontStyles } from './fonts';
import { internStyle } from './intern-style';
import { useTheme, type ColorName } from './theme';
import { MAX_TEXT_SCALE, typography, type TextVariant } from './tokens';

const systemFontStyles = { regular: { fontWeight: '400' }, bold: { fontWeight: '700' } } as const;

/** The font, size and line height of `variant`. The system font is used until Pretendard has loaded. */
export function useTextStyle(variant: TextVariant, isBold = typography[variant].isBold) {
  const { textScale, areFontsLoaded } = useTheme();
  const fonts = areFontsLoaded ? fontStyles : systemFontStyles;
  return {
    ...(isBold ? fonts.bold : fonts.regular),
    fontSize: Math.round(typography[variant].fontSize * textScale),
    lineHeight: Math.round(typography[variant].lineHeight * textScale),
  };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Heading level for screen readers. */
  heading?: 1 | 2 | 3;
  /** Tabular figures, for prices and countdowns. */
  tabular?: boolean;
  strike?: boolean;
  underline?: boolean;
  /** Takes the remaining width of a Row. */
  flex?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  bold,
  align,
  heading,
  tabular,
  strike,
  underline,
  flex,
  style,
  ...props
}: TextProps) {
  const { colors, textScale } = useTheme();
  const textStyle: TextStyle = {
    ...useTextStyle(variant, bold),
    color: colors[color],
    textAlign: align,
    flexShrink: 1,
    // Yoga's default. A browser would otherwise let a long word, such as a URL, overflow its Row.
    minWidth: 0,
    ...(flex && { flex: 1 }),
    ...(tabular && { fontVariant: ['tabular-nums'] }),
    ...(strike && { textDecorationLine: 'line-through' }),
    ...(underline && { textDecorationLine: 'underline' }),
  };
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[internStyle(textStyle), style]}
    />
  );
});
