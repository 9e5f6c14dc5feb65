import type { spreadsheetErrorStatuses } from '@mall/core/contract/errors/spreadsheets';
import type { ErrorStrings } from '../../platform/api';

export const spreadsheetErrorStrings: ErrorStrings<typeof spreadsheetErrorStatuses> = {
  ko: {
    spreadsheetTooLarge: '파일이 너무 커요. 필요 없는 시트와 그림을 지우거나 파일을 나눠 주세요.',
    spreadsheetTooManyRows: '한 번에 50,000행까지 올릴 수 있어요. 파일을 나눠 주세요.',
    spreadsheetUnreadable: '파일을 열 수 없어요. 암호 없이 .xlsx나 CSV로 다시 저장해 주세요.',
    spreadsheetEncodingMismatch:
      '파일의 인코딩이 선택한 것과 달라요. CSV 인코딩을 바꿔서 다시 확인해 주세요.',
    spreadsheetQuoteNotClosed: '{{rowNumber}}행에서 시작한 큰따옴표가 닫히지 않았어요.',
    spreadsheetHeaderNotFound:
      '열 제목을 찾지 못했어요. 등록할 종류가 맞는지, 제목이 양식과 같은지 확인해 주세요.',
    spreadsheetHasSeveralTables: '등록할 내용이 여러 시트에 있어요. 시트를 하나만 남겨 주세요.',
    spreadsheetHasNoRows: '열 제목 아래에 내용이 없어요.',
    importHasProblems: '오류가 있는 파일은 적용할 수 없어요. 고쳐서 다시 올려 주세요.',
    importInProgress: '같은 종류의 다른 파일을 적용하고 있어요. 끝난 뒤에 다시 시도해 주세요.',
    nothingToExport: '새로 내보낼 주문이 없어요.',
  },
  en: {
    spreadsheetTooLarge: 'The file is too large. Remove unused sheets and pictures, or split it.',
    spreadsheetTooManyRows: 'A file may have up to 50,000 rows. Please split it.',
    spreadsheetUnreadable: "The file can't be opened. Save it again as .xlsx or CSV, without a password.",
    spreadsheetEncodingMismatch:
      "The file isn't in the chosen encoding. Choose another CSV encoding and check it again.",
    spreadsheetQuoteNotClosed: 'The quotation mark that opens in row {{rowNumber}} is never closed.',
    spreadsheetHeaderNotFound:
      'No header row was found. Check the kind of import, and compare the headers with the template.',
    spreadsheetHasSeveralTables: 'Several sheets have rows to import. Please keep only one.',
    spreadsheetHasNoRows: 'There are no rows below the header.',
    importHasProblems: "A file with errors can't be applied. Fix it and upload it again.",
    importInProgress: 'Another file of this kind is being applied. Try again when it has finished.',
    nothingToExport: 'There are no new orders to export.',
  },
};
