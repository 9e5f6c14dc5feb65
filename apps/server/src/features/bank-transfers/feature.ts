import type { Feature } from '../../platform/feature.ts';
import { selectLowPoolWarning, syncAccountPool } from './account-pool.ts';
import { applyDepositsJob } from './apply-deposits.ts';
import { deleteVoidReceiptRequestsJob, selectReceiptsToIssue } from './cash-receipts.ts';
import { registerMemberTransferRoutes } from './member-routes.ts';
import { registerDepositNoticeRoute } from './notice-route.ts';
import { selectUnsentRefunds } from './refund-queue.ts';
import { enqueueDepositRemindersJob, sendDepositReminderJob } from './reminders.ts';
import { registerStaffQueueRoutes } from './staff-queue-routes.ts';
import { registerStaffTransferRoutes } from './staff-transfer-routes.ts';
import { selectOpenDeposits } from './unmatched-deposits.ts';

export const bankTransfersFeature: Feature = {
  routes: [
    registerMemberTransferRoutes,
    registerDepositNoticeRoute,
    registerStaffTransferRoutes,
    registerStaffQueueRoutes,
  ],
  jobs: [applyDepositsJob, sendDepositReminderJob],
  recurringJobs: [enqueueDepositRemindersJob, deleteVoidReceiptRequestsJob],
  onStart: syncAccountPool,
  staffQueues: [
    { name: 'accountPool', access: 'staff', selectWaiting: selectLowPoolWarning },
    { name: 'unmatchedDeposits', access: 'staff', selectWaiting: selectOpenDeposits },
    { name: 'refunds', access: 'staff', selectWaiting: selectUnsentRefunds },
    { name: 'cashReceipts', access: 'staff', selectWaiting: selectReceiptsToIssue },
  ],
};
