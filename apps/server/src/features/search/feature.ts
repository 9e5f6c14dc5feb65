import type { Feature } from '../../platform/feature.ts';
import { onCatalogChange } from '../catalog/catalog-changes.ts';
import { invalidateListings } from './listing-cache.ts';
import { refreshPopularityJob } from './refresh-popularity.ts';
import { registerSearchRoutes } from './routes.ts';

export const searchFeature: Feature = {
  routes: [registerSearchRoutes],
  recurringJobs: [refreshPopularityJob],
  onStart(context) {
    onCatalogChange(context, invalidateListings);
  },
};
