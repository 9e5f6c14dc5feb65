import Flag from 'lucide-react-native/icons/flag';
import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    /** `contentId` names a review, post or comment. */
    Report: { contentId: string };
  }
}

export const moderationFeature: Feature = {
  screens: {
    Report: { path: 'report/:contentId', access: 'member', load: () => import('./report-screen') },
  },
  consoleSections: [
    {
      name: 'moderation',
      group: 'support',
      roles: ['merchandiser'],
      icon: Flag,
      queue: 'moderation',
      title: { ko: '게시물 관리', en: 'Moderation' },
      logActions: {
        hideContent: { ko: '게시물 숨김', en: 'Hide content' },
        restoreContent: { ko: '게시물 복원', en: 'Restore content' },
        dismissReports: { ko: '신고 기각', en: 'Dismiss reports' },
      },
      load: () => import('./staff/moderation-section'),
    },
  ],
};
