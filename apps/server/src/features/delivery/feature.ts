import type { Feature } from '../../platform/feature.ts';
import { importHolidays } from './holidays.ts';

export const deliveryFeature: Feature = { onStart: importHolidays };
