import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { notifyWaitingMembers } from '../notifications/notify.ts';
import { productSummariesCache } from '../offers/product-summaries.ts';

/** Products with an alert and some stock. That stock may belong to a removed option. */
async function listCandidateIds({ db }: Context): Promise<string[]> {
  const products = await db
    .selectFrom('products')
    .select('id')
    .where('status', '=', 'onSale')
    .where('id', 'in', db.selectFrom('savedProducts').select('productId').where('list', '=', 'restockAlerts'))
    .where('id', 'in', db.selectFrom('stockLevels').select('productId').where('stock', '>', 0))
    .execute();
  return products.map((product) => product.id);
}

function removeAlerts({ db }: TransactionContext, productId: string, batchSize: number) {
  const key = { list: 'restockAlerts', productId } as const;
  const batch = db
    .selectFrom('savedProducts')
    .select('userId')
    .where((eb) => eb.and(key))
    .orderBy('userId')
    .limit(batchSize);
  return db
    .deleteFrom('savedProducts')
    .where((eb) => eb.and(key))
    .where('userId', '=', anyRowOf(batch))
    .returning('userId')
    .execute();
}

/** Reads the stock itself, so that it sees every way that stock returns and adds nothing to checkout. */
export const sendRestockAlertsJob: RecurringJob = {
  name: 'send-restock-alerts',
  cron: '* * * * *',
  async run(context) {
    const candidateIds = await listCandidateIds(context);
    // Nobody who taps the alert may be shown a cached "Sold out".
    productSummariesCache.invalidate(context, candidateIds);
    for (const { id, title, skus } of await productSummariesCache.getMany(context, candidateIds)) {
      if (!skus.some((sku) => sku.stock > 0)) continue;
      await notifyWaitingMembers(
        context,
        { message: 'productRestocked', id, params: { title } },
        (tx, batchSize) => removeAlerts(tx, id, batchSize),
      );
    }
  },
};
