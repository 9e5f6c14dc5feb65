import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Community: undefined;
    Post: { postId: string };
    PostEditor: undefined;
    BlockedMembers: undefined;
  }
}

export const communityFeature: Feature = {
  screens: {
    Community: { path: 'community', access: 'guest', load: () => import('./feed-screen') },
    Post: { path: 'community/posts/:postId', access: 'guest', load: () => import('./post-screen') },
    PostEditor: { path: 'community/write', access: 'member', load: () => import('./post-editor-screen') },
    BlockedMembers: {
      path: 'community/blocked',
      access: 'member',
      load: () => import('./blocked-members-screen'),
    },
  },
};
