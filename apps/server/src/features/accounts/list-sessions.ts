import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';

const cursorSchema = z.tuple([instantSchema, idSchema]);

/** Newest first. */
export async function listSessions({ db, clock }: Context, viewer: Viewer, { cursor, limit }: PageQuery) {
  let query = db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt'])
    .where('userId', '=', viewer.id)
    .where('expiresAt', '>', clock.now())
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const lastKey = decodeCursor(cursorSchema, cursor);
  if (lastKey) query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...lastKey)));

  const rows = await query.execute();
  const sessions = rows.map((row) => ({ ...row, isCurrent: row.id === viewer.sessionId }));
  return buildPage(sessions, limit, (session) => [session.createdAt, session.id]);
}
