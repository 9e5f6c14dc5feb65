import type { Feature } from '../../platform/feature.ts';
import { registerHolidayCoverageRoute, registerHolidayEditor } from './holiday-editor.ts';
import { importHolidays } from './holidays.ts';

export const deliveryFeature: Feature = {
  routes: [registerHolidayEditor, registerHolidayCoverageRoute],
  onStart: importHolidays,
};
