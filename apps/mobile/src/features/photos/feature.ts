import type { Feature } from '../../platform/navigation';
import { photoErrorStrings } from './error-strings';

export const photosFeature: Feature = { errorStrings: photoErrorStrings };
