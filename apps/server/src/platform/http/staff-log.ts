import { idSchema } from '@mall/core/contract/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { requireViewer } from './access.ts';
import { appendHook } from './append-hook.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a staff read that must be logged. Staff writes always are. */
    revealsMemberDetails?: boolean;
  }
}

// An allowlist, since the log outlives a member's deletion and must not collect their details.
const LOGGED_TEXT_FIELDS = new Set([
  'reason',
  'status',
  'role',
  'title',
  'code',
  'kind',
  'carrier',
  'startsAt',
  'endsAt',
]);

const pathParamsSchema = z.record(z.string(), z.coerce.string());

function redactText(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || idSchema.safeParse(value).success) return value;
  return LOGGED_TEXT_FIELDS.has(key) ? value : undefined;
}

function isLogged({ method, config = {} }: RouteOptions): boolean {
  const isStaffRoute = config.access === 'staff' || config.access === 'merchandiser';
  return isStaffRoute && (config.revealsMemberDetails === true || (method !== 'GET' && method !== 'HEAD'));
}

/** Logs every staff write and every look at a member's details, before the handler runs. */
export function recordStaffActions(app: FastifyInstance, { db, clock }: Context): void {
  const entryIds = new WeakMap<FastifyRequest, number>();

  async function recordRequest(request: FastifyRequest): Promise<void> {
    const { params, query, body, routeOptions } = request;
    const entry = await db
      .insertInto('staffLogEntries')
      .values({
        staffId: requireViewer(request).id,
        action: routeOptions.schema?.operationId ?? `${request.method} ${routeOptions.url ?? ''}`,
        targetId: Object.values(pathParamsSchema.parse(Object.assign({}, params)))[0] ?? null,
        input: JSON.stringify(Object.assign({}, params, query, body), redactText),
        createdAt: clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    entryIds.set(request, entry.id);
  }

  async function recordStatus(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const entryId = entryIds.get(request);
    if (entryId === undefined) return;
    try {
      await db
        .updateTable('staffLogEntries')
        .set({ statusCode: reply.statusCode })
        .where('id', '=', entryId)
        .execute();
    } catch (error) {
      // The action is already committed, so its response must not turn into a failure.
      request.log.error({ err: error, entryId }, 'Could not record the status of a staff action');
    }
  }

  app.addHook('onRoute', (route) => {
    if (!isLogged(route)) return;
    route.preHandler = appendHook(route.preHandler, recordRequest);
    route.onSend = appendHook(route.onSend, recordStatus);
  });
}
