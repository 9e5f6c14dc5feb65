import type { PolicyKind } from '@mall/core/contract/policies';
import FileText from 'lucide-react-native/icons/file-text';
import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Policies: undefined;
    /** The latest version, unless `version` names an earlier one. */
    Policy: { kind: PolicyKind; version?: number };
  }
}

export const policiesFeature: Feature = {
  screens: {
    Policies: { path: 'policies', access: 'guest', load: () => import('./policies-screen') },
    Policy: {
      path: 'policies/:kind',
      parse: { version: Number },
      access: 'guest',
      load: () => import('./policy-screen'),
    },
  },
  consoleSections: [
    {
      name: 'policies',
      group: 'administration',
      roles: ['merchandiser'],
      icon: FileText,
      title: { ko: '약관 및 정책', en: 'Policies' },
      logActions: { publishPolicy: { ko: '약관·정책 게시', en: 'Publish policy' } },
      load: () => import('./staff/policies-section'),
    },
  ],
};
