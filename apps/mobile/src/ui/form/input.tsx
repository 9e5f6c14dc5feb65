import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { Row } from '../layout';
import { useTextStyle } from '../text';
import { useTheme } from '../theme';
import { MAX_TEXT_SCALE } from '../tokens';

export const FIELD_HEIGHT = 52;

export interface InputProps extends Omit<
  TextInputProps,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'maxLength'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  onFocus?: () => void;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

/** The box of every text control. It has no `maxLength` and never rewrites `value`: both break Hangul composition. */
export function Input({
  label,
  onChange,
  onBlur,
  onFocus,
  invalid,
  leading,
  trailing,
  style,
  ...inputProps
}: InputProps) {
  const { colors, isDark, textScale } = useTheme();
  const { lineHeight, ...fontStyle } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'brand' : 'border';

  return (
    <Row background="surface" radius="medium" border={invalid ? 'warning' : validBorder}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.brand}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
        {...inputProps}
        onChangeText={onChange}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          fontStyle,
          { color: inputProps.readOnly ? colors.textMuted : colors.text },
          // iOS draws a single line off-centre when it has a line height.
          inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
          style,
        ]}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: 14,
    paddingVertical: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
