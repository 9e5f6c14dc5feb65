import { MIN_PASSWORD_LENGTH } from '@mall/core/contract/accounts';
import { TextField, type TextFieldProps } from '../../ui/form/text-field';
import { useAccountStrings } from './strings';

export function NewPasswordField(props: TextFieldProps) {
  const t = useAccountStrings();
  return <TextField kind="newPassword" hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })} {...props} />;
}
