import type { Feature } from '../../platform/navigation';
import { wishlistErrorStrings } from './error-strings';

export const wishlistFeature: Feature = { errorStrings: wishlistErrorStrings };
