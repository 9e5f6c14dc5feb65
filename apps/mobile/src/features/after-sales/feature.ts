import type { Feature } from '../../platform/navigation';
import { afterSalesErrorStrings } from './error-strings';

export const afterSalesFeature: Feature = { errorStrings: afterSalesErrorStrings };
