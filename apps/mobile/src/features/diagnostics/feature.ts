import Activity from 'lucide-react-native/icons/activity';
import type { Feature } from '../../platform/navigation';

export const diagnosticsFeature: Feature = {
  overlays: [() => import('./diagnostics-reporter')],
  consoleSections: [
    {
      name: 'diagnostics',
      group: 'overview',
      roles: ['merchandiser'],
      icon: Activity,
      title: { ko: '앱 진단', en: 'Diagnostics' },
      load: () => import('./staff/diagnostics-section'),
    },
  ],
};
