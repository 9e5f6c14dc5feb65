import type { Feature } from '../../platform/feature.ts';
import { selectClaims } from './list-claims.ts';
import { selectAddressedShipments } from './list-shipments.ts';
import { registerMemberOrderRoutes } from './member-routes.ts';
import { notifyShipmentsJob } from './shipment-notices.ts';
import { registerStaffClaimRoutes } from './staff-claim-routes.ts';
import { registerStaffOrderRoutes } from './staff-order-routes.ts';
import { registerStaffShipmentRoutes } from './staff-shipment-routes.ts';

export const afterSalesFeature: Feature = {
  routes: [
    registerMemberOrderRoutes,
    registerStaffOrderRoutes,
    registerStaffShipmentRoutes,
    registerStaffClaimRoutes,
  ],
  jobs: [notifyShipmentsJob],
  staffQueues: [
    {
      name: 'shipments',
      access: 'merchandiser',
      selectWaiting: (context) => selectAddressedShipments(context, 'paid'),
    },
    { name: 'stops', access: 'staff', selectWaiting: (context) => selectClaims(context, 'stopping') },
    { name: 'returns', access: 'staff', selectWaiting: (context) => selectClaims(context, 'open') },
  ],
};
