import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { deletePicture, PICTURE_PATH_PREFIX } from './pictures.ts';

// Far longer than an open form, a cache or a checkout holds a path that it has yet to store.
const UNUSED_RETENTION_MS = 30 * DAY_MS;

/** Every column that holds a picture's path. pictures.test.ts fails when the schema gains another. */
const usedPaths = sql`(
  select unnest(images) as path from products
  union select image from categories
  union select image from banners
  union select image from order_lines
)`;

/** Writes only the rows whose state has changed. */
async function markUnusedPictures({ db, clock }: Context): Promise<void> {
  await sql`
    with checked as (
      select id, used.path is not null as is_used
      from pictures left join ${usedPaths} as used on used.path = ${PICTURE_PATH_PREFIX} || id
    )
    update pictures set unused_since = case when not is_used then ${clock.now()}::timestamptz end
    from checked
    where checked.id = pictures.id and is_used <> (unused_since is null)`.execute(db);
}

export const purgeUnusedPicturesJob: RecurringJob = {
  name: 'purge-unused-pictures',
  cron: '0 5 * * *',
  async run(context) {
    await markUnusedPictures(context);
    const expiredPictures = await context.db
      .selectFrom('pictures')
      .select('id')
      .where('unusedSince', '<', addDuration(context.clock.now(), -UNUSED_RETENTION_MS))
      .execute();
    for (const { id } of expiredPictures) await deletePicture(context, id);
  },
};
