import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { formatNumber } from '../format';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';
import { useFormStrings } from './strings';

const verbatimProps = { autoCapitalize: 'none', autoCorrect: false } as const;

const kindProps = {
  text: {},
  name: { autoComplete: 'name', autoCorrect: false },
  email: { ...verbatimProps, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...verbatimProps, autoComplete: 'current-password' },
  newPassword: { ...verbatimProps, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  digits: { inputMode: 'numeric' },
  address: { autoComplete: 'street-address' },
  postcode: { inputMode: 'numeric', autoComplete: 'postal-code' },
  url: { ...verbatimProps, inputMode: 'url' },
} satisfies Record<string, TextInputProps>;
export type TextFieldKind = keyof typeof kindProps;

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'invalid'> {
  /** Selects the keyboard and autofill. */
  kind?: TextFieldKind;
  /** Shows a character count. The schema enforces the limit. */
  characterLimit?: number;
  /** Replaces `value.length` where the schema counts graphemes. */
  characterCount?: number;
}

export function TextField({
  hideLabel,
  hint,
  error,
  kind = 'text',
  characterLimit,
  characterCount,
  ...inputProps
}: TextFieldProps) {
  const t = useFormStrings();
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const { label, value, multiline } = inputProps;
  const shownCount = characterCount ?? value.length;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input
        {...kindProps[kind]}
        invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        secureTextEntry={isPassword && !isRevealed}
        style={multiline && { minHeight: 132, maxHeight: 280 }}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              size={20}
              color="textMuted"
              label={t(isRevealed ? 'hidePassword' : 'showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputProps}
      />
      {characterLimit !== undefined && (
        <Text variant="small" align="right" color={shownCount > characterLimit ? 'warning' : 'textMuted'}>
          {formatNumber(shownCount)} / {formatNumber(characterLimit)}
        </Text>
      )}
    </Field>
  );
}
