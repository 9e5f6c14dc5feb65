import { productListQuerySchema } from '@mall/core/contract/search';
import type { Home } from '@mall/core/contract/storefront';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { getHomeSchedule } from '../broadcasts/schedule.ts';
import { categoriesCache } from '../catalog/categories.ts';
import { listHomeStreams } from '../live/list-streams.ts';
import { listProducts } from '../search/list-products.ts';
import { listCurrentBanners } from './banners.ts';

const dealsQuery = productListQuerySchema.parse({ sort: 'discount' });

/** Every section of Home, so that the app draws it after one round trip. */
export async function getHome(context: Context, viewer: Viewer | null): Promise<Home> {
  const [schedule, banners, liveStreams, categories, deals] = await Promise.all([
    getHomeSchedule(context, viewer),
    listCurrentBanners(context),
    listHomeStreams(context),
    categoriesCache.get(context),
    listProducts(context, viewer, dealsQuery),
  ]);
  return { schedule, banners, liveStreams, categories, deals };
}
