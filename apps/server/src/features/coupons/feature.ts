import type { Feature } from '../../platform/feature.ts';
import { registerCouponEditor } from './coupon-editor.ts';
import { registerCouponRoutes } from './routes.ts';

export const couponsFeature: Feature = { routes: [registerCouponRoutes, registerCouponEditor] };
