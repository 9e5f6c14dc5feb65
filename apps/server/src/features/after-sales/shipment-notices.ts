import { idSchema } from '@mall/core/contract/fields';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { notifyMembers } from '../notifications/notify.ts';
import { shipmentTitle } from './list-shipments.ts';

const SHIPMENTS_PER_JOB = 200;

const messageSchema = z.enum(['shipmentPreparing', 'shipmentShipped', 'shipmentDelivered']);

export const notifyShipmentsJob = defineJob({
  name: 'notify-shipments',
  schema: z.object({ message: messageSchema, shipmentIds: z.array(idSchema) }),
  async run(context, { message, shipmentIds }) {
    const shipments = await context.db
      .selectFrom('shipments')
      .innerJoin('orders', 'orders.id', 'shipments.orderId')
      .select(['shipments.id', 'orderId', 'userId', shipmentTitle.as('title')])
      .where('shipments.id', '=', anyOf(shipmentIds))
      .where('shipments.status', '<>', 'cancelled')
      .execute();
    for (const { id, orderId, userId, title } of shipments) {
      await notifyMembers(context, [userId], { message, id: orderId, params: { title } }, `${message}:${id}`);
    }
  },
});

/** Each member's notice differs, so a bulk move leaves them to jobs instead of holding its locks for them. */
export async function enqueueShipmentNotices(
  tx: TransactionContext,
  message: z.infer<typeof messageSchema>,
  shipmentIds: string[],
): Promise<void> {
  for (const batch of chunk(shipmentIds, SHIPMENTS_PER_JOB)) {
    await notifyShipmentsJob.enqueue(tx, { message, shipmentIds: batch });
  }
}
