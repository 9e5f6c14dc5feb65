import { setStringAsync } from 'expo-clipboard';

/** Resolves to false when a browser refuses access to the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
