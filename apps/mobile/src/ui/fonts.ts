import { useFonts } from 'expo-font';
import boldFont from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regularFont from 'pretendard/dist/public/static/Pretendard-Regular.otf';

export function useAreFontsLoaded(): boolean {
  const [areFontsLoaded] = useFonts({ 'Pretendard-Regular': regularFont, 'Pretendard-Bold': boldFont });
  return areFontsLoaded;
}

export const fontStyles = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-Bold' },
};
