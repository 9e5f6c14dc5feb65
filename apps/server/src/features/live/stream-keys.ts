import { hash, timingSafeEqual } from 'node:crypto';
import { idSchema } from '@mall/core/contract/fields';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { INGEST_PATH_PREFIX } from '../../platform/media-server.ts';
import { computeKeyedHash } from '../../platform/secret-keys.ts';
import { selectStreams, type Stream } from './stream-queries.ts';

const CREDENTIALS_PREFIX = 'user=host&pass=';

function computePassword({ settings }: Context, { id, keyVersion }: Stream): string {
  return computeKeyedHash(settings, 'stream-key', `${id}:${keyVersion}`);
}

function acceptsPublisher({ streamUrl, status }: Stream): boolean {
  return streamUrl === null && status !== 'ended';
}

/** The secret travels as RTMP's password rather than in the path, which playback addresses and logs repeat. */
export function getIngest(context: Context, stream: Stream) {
  if (!context.mediaServer || !acceptsPublisher(stream)) return null;
  return {
    url: context.mediaServer.ingestUrl,
    key: `${stream.id}?${CREDENTIALS_PREFIX}${computePassword(context, stream)}`,
  };
}

/** For input that viewers will see. A host who has just set up an encoder still has the key on the clipboard. */
export function assertNoStreamKey(input: object): void {
  for (const [name, value] of Object.entries(input)) {
    if (typeof value === 'string' && value.includes(CREDENTIALS_PREFIX))
      throw new ApiError('containsStreamKey', `${name} is public and must not contain a stream key`);
  }
}

export async function canPublish(context: Context, path: string, password: string): Promise<boolean> {
  const id = idSchema.safeParse(path.slice(INGEST_PATH_PREFIX.length)).data;
  if (id === undefined || path !== INGEST_PATH_PREFIX + id) return false;
  const stream = await selectStreams(context).where('id', '=', id).executeTakeFirst();
  if (!stream || !acceptsPublisher(stream)) return false;
  // Hashing gives both sides the equal length that timingSafeEqual requires.
  return timingSafeEqual(
    hash('sha256', password, 'buffer'),
    hash('sha256', computePassword(context, stream), 'buffer'),
  );
}

/** Also disconnects whoever is publishing with the old key. */
export async function rotateStreamKey({ db, mediaServer }: Context, id: string): Promise<void> {
  const stream = await db
    .updateTable('liveStreams')
    .set((eb) => ({ keyVersion: eb('keyVersion', '+', 1) }))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  requireFound(stream, 'Live stream');
  await mediaServer?.disconnectPublisher(id);
}
