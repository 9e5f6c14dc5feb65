import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { findDemoAccount } from '@mall/dev-server/demo/accounts';
import { ROOT_DIRECTORY } from '@mall/dev-server/root-directory';
import type { Context } from '@mall/server/platform/context';

const CONSOLE_PATH = 'staff/:section?/:id?';

/** Pages that share a declared route, but show other content. */
const ROUTE_VARIANTS = [
  { pattern: 'my', role: 'member' },
  { pattern: 'cart', role: 'member' },
  { pattern: 'orders/:paidOrderId/cancel', role: 'member' },
  { pattern: 'staff/chats/:threadId', role: 'merchandiser' },
  { pattern: 'staff/events/:eventId', role: 'merchandiser' },
  { pattern: 'staff/live/:streamId', role: 'merchandiser' },
  { pattern: 'staff/members/:memberId', role: 'merchandiser' },
  { pattern: 'staff/orders/:orderId', role: 'merchandiser' },
  { pattern: 'staff/products/:productId', role: 'merchandiser' },
];

/** Node cannot import the manifests, which import React Native, so their source is read instead. */
function readAppSources(pattern: string): string {
  return globSync(path.join(ROOT_DIRECTORY, 'apps/mobile/src', pattern))
    .sort()
    .map((sourcePath) => readFileSync(sourcePath, 'utf8'))
    .join('\n');
}

function listRoutes() {
  const manifests = readAppSources('features/*/feature.ts');
  const screens = [...manifests.matchAll(/\bpath: '(.+?)',.*?access: (?:'(\w+)'|\[)/gs)];
  const sections = [...manifests.matchAll(/\bname: '(.+?)',\s+group:/g)];
  const tabs = [...readAppSources('shell/routes.ts').matchAll(/\bpath: '(.*?)'/g)];

  const unparsedCount = manifests.split(' load: ').length - 1 - screens.length - sections.length;
  if (unparsedCount !== 0) throw new Error(`Failed to parse ${unparsedCount} entries of the manifests`);

  return [
    ...tabs.map(([, pattern = '']) => ({ pattern, role: 'guest' })),
    ...screens.map(([, pattern = '', role = 'merchandiser']) => ({
      pattern: pattern === CONSOLE_PATH ? 'staff' : pattern,
      role,
    })),
    ...sections.map(([, name = '']) => ({ pattern: `staff/${name}`, role: 'merchandiser' })),
    ...ROUTE_VARIANTS,
  ];
}

async function findPathParams(context: Context): Promise<Record<string, string>> {
  const member = await findDemoAccount(context, 'member');
  const deliveredLine = await context.db
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select(['orderLines.id as orderLineId', 'orderId', 'productId'])
    .where('userId', '=', member.id)
    .where('status', '=', 'delivered')
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  const { rows } = await context.pool.query<Record<string, string>>(
    `select
      (select id from broadcasts limit 1) as "broadcastId",
      (select id from categories limit 1) as "categoryId",
      (select id from chat_threads where user_id = $1 limit 1) as "threadId",
      (select id from coupons where source = 'product' limit 1) as "couponId",
      (select id from events limit 1) as "eventId",
      (select code from gifts limit 1) as "code",
      (select id from inquiries where not is_private limit 1) as "inquiryId",
      (select id from live_streams where status = 'live' limit 1) as "streamId",
      (select id from orders where user_id = $1 and status = 'paid' and gift_id is null limit 1) as "paidOrderId",
      (select id from posts where comment_count > 0 limit 1) as "postId",
      (select id from reviews limit 1) as "contentId"`,
    [member.id],
  );
  return {
    ...deliveredLine,
    ...rows[0],
    memberId: member.id,
    kind: 'privacy',
    lines: encodeCheckoutLines([{ productId: deliveredLine.productId, qty: 1 }]),
  };
}

/** A link to every tab, screen and console section that the app declares, with the demo mall's records. */
export async function listScreenLinks(context: Context) {
  const params = await findPathParams(context);
  return listRoutes().map(({ pattern, role }) => {
    const link = `/${pattern}`.replace(/:(\w+)/g, (_, name: string) => {
      if (!params[name]) throw new Error(`findPathParams has no value for :${name} in ${pattern}`);
      return params[name];
    });
    return { link, role };
  });
}
