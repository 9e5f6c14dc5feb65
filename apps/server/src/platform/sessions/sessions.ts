import type { Level, Role } from '@mall/core/contract/fields';
import { defineCache } from '../cluster/cache.ts';
import type { Context } from '../context.ts';
import { anyOf } from '../database/expressions.ts';
import { signSessionToken, verifySessionToken } from './session-token.ts';
import { z } from 'zod';

export const SESSION_LIFETIME_SECONDS = 90 * 24 * 60 * 60;

/** The signed-in user behind a request or a socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  name: string;
  role: Role;
  level: Level;
}

/** Carries the id of a user whose sessions must be checked again. */
export const sessionsChangedChannel = { name: 'sessions-changed', schema: z.string() };

const sessionCache = defineCache({
  name: 'sessions',
  ttlMs: 60_000,
  maxEntries: 50_000,
  isBatched: true,
  async load({ db }, sessionIds) {
    const rows = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([
        'users.id',
        'sessions.id as sessionId',
        'users.name',
        'users.role',
        'users.level',
        'sessions.expiresAt',
      ])
      .where('sessions.id', '=', anyOf(sessionIds))
      .execute();
    return new Map(rows.map((row) => [row.sessionId, row]));
  },
});

/** Returns the new session's token. */
export async function createSession(context: Context, userId: string, deviceName: string): Promise<string> {
  const createdAt = context.clock.now();
  const expiresAt = new Date(createdAt.getTime() + SESSION_LIFETIME_SECONDS * 1000);
  const session = await context.db
    .insertInto('sessions')
    .values({ userId, deviceName, createdAt, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signSessionToken(context, session.id);
}

/** Leaves out sessions that are revoked or expired. */
export async function findViewers(context: Context, sessionIds: string[]): Promise<Viewer[]> {
  const now = context.clock.now();
  const sessions = await sessionCache.getMany(context, sessionIds);
  return sessions.filter((session) => session.expiresAt > now);
}

export async function findViewerByToken(context: Context, token: string): Promise<Viewer | null> {
  const sessionId = await verifySessionToken(context, token);
  if (sessionId === undefined) return null;
  const [viewer] = await findViewers(context, [sessionId]);
  return viewer ?? null;
}

function announceSessionChange(context: Context, userId: string, sessions: { id: string }[]) {
  sessionCache.invalidate(
    context,
    sessions.map((session) => session.id),
  );
  context.afterCommit(() => {
    context.bus.publish(sessionsChangedChannel, userId);
  });
}

/** Ends a user's sessions on every process: all of them, `only` one, or all `except` one. */
export async function revokeSessions(
  context: Context,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let query = context.db.deleteFrom('sessions').where('userId', '=', userId).returning('id');
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '!=', except);
  announceSessionChange(context, userId, await query.execute());
}

/** Makes a change of the user's name, role or level take effect on every process. */
export async function refreshViewer(context: Context, userId: string): Promise<void> {
  const sessions = await context.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  announceSessionChange(context, userId, sessions);
}

/** For bulk changes, such as the monthly levels. */
export function refreshAllViewers(context: Context): void {
  sessionCache.invalidate(context, 'all');
}
