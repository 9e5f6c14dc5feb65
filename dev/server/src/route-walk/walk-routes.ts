import assert from 'node:assert/strict';
import { createUser } from '../fixtures/users.ts';
import { listOperations } from '../testing/operations.ts';
import type { TestServer } from '../testing/test-server.ts';
import { walkAccounts } from './accounts.ts';
import { walkBankTransfers } from './bank-transfers.ts';
import { walkBroadcasts } from './broadcasts.ts';
import { walkBrowsing } from './browsing.ts';
import { createCaller, type Route, type SendRequest } from './caller.ts';
import { walkConsole } from './console.ts';
import { walkEditors } from './editors.ts';
import { walkLive } from './live.ts';
import { walkMemberContent } from './member-content.ts';
import { walkOrders } from './orders.ts';
import { walkSupport } from './support.ts';
import type { Walk } from './walk.ts';

const steps = [
  walkBrowsing,
  walkAccounts,
  walkOrders,
  walkBankTransfers,
  walkBroadcasts,
  walkLive,
  walkMemberContent,
  walkSupport,
  walkEditors,
  walkConsole,
];

/** The routes that the walk leaves out, with the reason for each. */
const exemptions: Partial<Record<Route, string>> = {
  'POST /api/live-ingest/authorize': 'Needs a media server. It reads one stream by its id.',
  'GET /api/live-streams/{id}/recording/{fileName}': 'Needs a recording. It reads a file and makes no query.',
  'POST /api/staff/shipment-exports': 'An export takes every waiting shipment.',
  'GET /api/staff/shipment-exports/sellers': 'Part of an export: it counts every waiting shipment.',
  'GET /api/staff/shipment-exports/{id}': 'Needs an export.',
  'GET /api/staff/shipment-exports/{id}/file': 'Needs an export.',
};

interface WalkOptions extends Pick<Walk, 'server' | 'product'> {
  send: SendRequest;
  /** Must not have been in an earlier walk. */
  member: Awaited<ReturnType<typeof createUser>>;
}

/** Makes a successful request to every route that is not exempt, each through `send`. It can run repeatedly on one database. */
export async function walkRoutes({ server, send, member, product }: WalkOptions): Promise<void> {
  const { email, phone } = member;
  assert.ok(email && phone, 'member must have an email and a phone');
  const merchandiser = await createUser(server.context, { role: 'merchandiser' });
  const walk: Walk = {
    server,
    context: server.context,
    member: { ...member, email, phone },
    merchandiser,
    product,
    line: { productId: product.id, optionId: product.optionId ?? undefined, qty: 1 },
    asGuest: createCaller(send),
    asMember: createCaller(send, member),
    asStaff: createCaller(send, merchandiser),
    createCaller: (user) => createCaller(send, user),
  };
  for (const step of steps) await step(walk);
}

/** Lists the routes of the OpenAPI document that are neither in `walkedRoutes` nor exempt. */
export function listMissedRoutes(server: TestServer, walkedRoutes: ReadonlySet<string>): string[] {
  return listOperations(server)
    .map(({ method, path }) => `${method.toUpperCase()} ${path}`)
    .filter((route) => !walkedRoutes.has(route) && !(route in exemptions));
}
