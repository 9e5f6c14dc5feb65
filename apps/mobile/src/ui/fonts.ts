import boldFont from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regularFont from 'pretendard/dist/public/static/Pretendard-Regular.otf';

export const fontSources = { 'Pretendard-Regular': regularFont, 'Pretendard-Bold': boldFont };

export const fontStyles = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-Bold' },
};
