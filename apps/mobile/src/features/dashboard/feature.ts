import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Feature } from '../../platform/navigation';

export const dashboardFeature: Feature = {
  consoleSections: [
    {
      name: 'dashboard',
      group: 'overview',
      roles: ['merchandiser'],
      icon: ChartColumn,
      title: { ko: '대시보드', en: 'Dashboard' },
      load: () => import('./dashboard-section'),
    },
  ],
};
