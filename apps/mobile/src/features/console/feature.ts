import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { Feature } from '../../platform/navigation';
import { consoleErrorStrings } from './error-strings';
import type { ConsoleSection } from './section';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    /** `search` is the initial search text of the section's list. */
    Console: { section?: string; id?: string; search?: string } | undefined;
  }
}

const staffLogSection: ConsoleSection = {
  name: 'log',
  group: 'administration',
  roles: ['merchandiser'],
  icon: ScrollText,
  title: { ko: '직원 활동 기록', en: 'Staff log' },
  load: () => import('./log/staff-log-section'),
};

/** Takes the other features' manifests, so that the console imports none of them. */
export function createConsoleFeature(features: Feature[]): Feature {
  const sections = [...features.flatMap((feature) => feature.consoleSections ?? []), staffLogSection];
  return {
    errorStrings: consoleErrorStrings,
    screens: {
      Console: {
        path: 'staff/:section?/:id?',
        access: ['consultant', 'merchandiser'],
        load: async () => {
          const { createConsoleScreen } = await import('./console-screen');
          return { default: createConsoleScreen(sections) };
        },
      },
    },
  };
}
