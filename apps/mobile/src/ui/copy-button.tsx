import { copyText } from '../platform/clipboard';
import { Button } from './button';
import { useUiStrings } from './strings';
import { showToast } from './toast';

interface CopyButtonProps {
  /** Names what is copied, for screen readers. */
  label: string;
  text: string;
}

export function CopyButton({ label, text }: CopyButtonProps) {
  const t = useUiStrings();

  async function copyAndReport() {
    const isCopied = await copyText(text);
    showToast(t(isCopied ? 'copied' : 'copyFailed'), { isError: !isCopied });
  }

  return (
    <Button
      variant="secondary"
      size="small"
      label={t('copy')}
      aria-label={t('copyLabel', { label })}
      onPress={copyAndReport}
    />
  );
}
