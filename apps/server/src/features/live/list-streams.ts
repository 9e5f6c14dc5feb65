import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { liveStatusSchema, type LiveListQuery, type LiveSummary } from '@mall/core/contract/live';
import type { StaffLiveListQuery } from '@mall/core/contract/live-staff';
import type { PageQuery } from '@mall/core/contract/pagination';
import { addDuration, HOUR_MS, MINUTE_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { containsText } from '../../platform/database/expressions.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { searchRecords } from '../console/search-records.ts';
import { getProductCards } from '../offers/product-cards.ts';
import { hasReplay, selectStreams, type Stream } from './stream-queries.ts';

/** A stream whose host is later than this leaves the shoppers' schedule. */
const MAX_START_DELAY_MS = 2 * HOUR_MS;
const HOME_STREAM_COUNT = 8;

function fetchStreamPage(
  query: ReturnType<typeof selectStreams>,
  direction: 'asc' | 'desc',
  pageQuery: PageQuery,
) {
  return fetchPage(query, { startsAt: instantSchema, id: idSchema }, direction, pageQuery);
}

function fetchShopperPage(context: Context, { status, ...page }: LiveListQuery) {
  const query = selectStreams(context).where('status', '=', status);
  if (status === 'live') return fetchStreamPage(query, 'desc', page);
  if (status === 'ended') return fetchStreamPage(query.where(hasReplay), 'desc', page);
  return fetchStreamPage(
    query.where('startsAt', '>', addDuration(context.clock.now(), -MAX_START_DELAY_MS)),
    'asc',
    page,
  );
}

async function buildSummaries(context: Context, streams: Stream[]): Promise<LiveSummary[]> {
  const products = await getProductCards(
    context,
    null,
    streams.flatMap(({ productIds }) => productIds.slice(0, 1)),
  );
  return streams.map(({ id, title, hostName, status, startsAt, productIds }) => {
    const mainProduct = products.find((product) => product.id === productIds[0]) ?? null;
    return { id, title, hostName, status, startsAt, mainProduct };
  });
}

export async function listStreams(context: Context, query: LiveListQuery) {
  const page = await fetchShopperPage(context, query);
  return { ...page, items: await buildSummaries(context, page.items) };
}

export const homeStreamsCache = defineCachedValue({
  name: 'live-home-streams',
  ttlMs: MINUTE_MS,
  async load(context) {
    const pages = await Promise.all(
      liveStatusSchema.options.map((status) =>
        fetchShopperPage(context, { status, limit: HOME_STREAM_COUNT }),
      ),
    );
    return pages.flatMap((page) => page.items).slice(0, HOME_STREAM_COUNT);
  },
});

/** Live streams first, then scheduled ones, then replays. */
export async function listHomeStreams(context: Context): Promise<LiveSummary[]> {
  return buildSummaries(context, await homeStreamsCache.get(context));
}

export function listStaffStreams(context: Context, query: StaffLiveListQuery) {
  const { status, search = '' } = query;
  let streams = context.db.selectFrom('liveStreams').selectAll().select('startsAt as sortKey');
  if (status) streams = streams.where('status', '=', status);
  const isMatch = sql<boolean>`(
    ${containsText(sql.ref('title'), search)} or ${containsText(sql.ref('hostName'), search)}
  )`;
  return searchRecords(
    context,
    { table: 'liveStreams', source: streams, order: 'latestFirst', isMatch },
    query,
  );
}
