import { copyText } from '../platform/clipboard';
import { useUiStrings } from './strings';
import { showToast } from './toast';

export async function copyWithToast(text: string): Promise<void> {
  const isCopied = await copyText(text);
  showToast(useUiStrings.translate(isCopied ? 'copied' : 'copyFailed'), { isError: !isCopied });
}
