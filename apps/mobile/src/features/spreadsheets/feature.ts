import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { Feature } from '../../platform/navigation';
import { spreadsheetErrorStrings } from './error-strings';

export const spreadsheetsFeature: Feature = {
  errorStrings: spreadsheetErrorStrings,
  consoleSections: [
    {
      name: 'exports',
      group: 'orders',
      roles: ['merchandiser'],
      icon: FileDown,
      title: { ko: '발주서 내보내기', en: 'Export orders' },
      logActions: {
        createShipmentExport: { ko: '발주서 만들기', en: 'Export orders' },
        downloadShipmentExport: { ko: '발주서 내려받기', en: 'Download order export' },
      },
      load: () => import('./staff/exports-section'),
    },
    {
      name: 'imports',
      group: 'orders',
      roles: ['merchandiser'],
      icon: FileUp,
      title: { ko: '엑셀 일괄 등록', en: 'Import spreadsheets' },
      logActions: {
        previewImport: { ko: '엑셀 파일 올리기', en: 'Upload spreadsheet' },
        applyImport: { ko: '엑셀 파일 적용', en: 'Apply spreadsheet' },
      },
      load: () => import('./staff/imports-section'),
    },
  ],
};
