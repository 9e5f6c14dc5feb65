import { FontDisplay, useFonts } from 'expo-font';
import boldFont from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regularFont from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';

/** Always true: the browser swaps the fonts in by itself, which saves rendering the whole app again. */
export function useAreFontsLoaded(): boolean {
  useFonts({
    'Pretendard-Regular': { uri: regularFont, display: FontDisplay.SWAP },
    'Pretendard-Bold': { uri: boldFont, display: FontDisplay.SWAP, weight: 700 },
  });
  return true;
}

// The subset omits rare syllables, which the system font draws. keep-all wraps Hangul between words.
export const fontStyles = {
  regular: { fontFamily: 'Pretendard-Regular, system-ui, sans-serif', wordBreak: 'keep-all' },
  bold: { fontFamily: 'Pretendard-Bold, system-ui, sans-serif', fontWeight: '700', wordBreak: 'keep-all' },
};
