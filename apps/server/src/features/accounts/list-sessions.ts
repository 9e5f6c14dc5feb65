import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';

/** Newest first. */
export async function listSessions({ db, clock }: Context, viewer: Viewer, pageQuery: PageQuery) {
  const query = db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt'])
    .where('userId', '=', viewer.id)
    .where('expiresAt', '>', clock.now());
  const page = await fetchPage(query, { createdAt: instantSchema, id: idSchema }, 'desc', pageQuery);
  return mapPage(page, (session) => ({ ...session, isCurrent: session.id === viewer.sessionId }));
}
