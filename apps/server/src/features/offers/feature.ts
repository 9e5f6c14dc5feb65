import type { Feature } from '../../platform/feature.ts';
import { onCatalogChange } from '../catalog/catalog-changes.ts';
import { productSummariesCache } from './product-summaries.ts';
import { registerOfferRoutes } from './routes.ts';

export const offersFeature: Feature = {
  routes: [registerOfferRoutes],
  onStart(context) {
    onCatalogChange(context, productSummariesCache.invalidate);
  },
};
