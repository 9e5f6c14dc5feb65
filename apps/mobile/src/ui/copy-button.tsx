import { Button } from './button';
import { copyWithToast } from './copy-with-toast';
import { useUiStrings } from './strings';

interface CopyButtonProps {
  /** Names what is copied, for screen readers. */
  label: string;
  text: string;
}

export function CopyButton({ label, text }: CopyButtonProps) {
  const t = useUiStrings();
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('copy')}
      aria-label={t('copyLabel', { label })}
      onPress={() => copyWithToast(text)}
    />
  );
}
