import boldFont from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regularFont from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';

export const fontSources = { 'Pretendard-Regular': regularFont, 'Pretendard-Bold': boldFont };

// The subset omits rare syllables, which the system font draws. keep-all wraps Hangul between words.
export const fontStyles = {
  regular: { fontFamily: 'Pretendard-Regular, System', wordBreak: 'keep-all' },
  bold: { fontFamily: 'Pretendard-Bold, System', wordBreak: 'keep-all' },
};
