import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Inbox: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: Feature = {
  screens: {
    Inbox: { path: 'inbox', access: 'member', load: () => import('./inbox-screen') },
    NotificationSettings: {
      path: 'settings/notifications',
      access: 'member',
      load: () => import('./settings-screen'),
    },
  },
  overlays: [() => import('./notification-listener')],
};
