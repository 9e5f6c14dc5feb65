import type { Feature } from '../../platform/feature.ts';
import { registerInquiryRoutes } from './routes.ts';
import { registerStaffInquiryRoutes } from './staff-routes.ts';

export const inquiriesFeature: Feature = {
  routes: [registerInquiryRoutes, registerStaffInquiryRoutes],
  staffQueues: [
    {
      name: 'inquiries',
      access: 'staff',
      selectWaiting: ({ db }) => db.selectFrom('inquiries').select('id').where('status', '=', 'open'),
    },
  ],
};
