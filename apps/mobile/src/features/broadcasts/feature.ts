import type { Feature } from '../../platform/navigation';
import { broadcastErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    Tv: undefined;
  }
}

export const broadcastsFeature: Feature = { errorStrings: broadcastErrorStrings };
