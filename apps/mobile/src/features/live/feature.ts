import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    Live: undefined;
  }
  interface RouteParams {
    /** `startSeconds` opens a replay at that position. */
    LivePlayer: { streamId: string; startSeconds?: number };
  }
}

export const liveFeature: Feature = {};
