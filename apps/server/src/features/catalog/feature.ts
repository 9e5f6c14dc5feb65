import type { Feature } from '../../platform/feature.ts';
import { onCatalogChange } from './catalog-changes.ts';
import { categoriesCache } from './categories.ts';
import { registerCatalogRoutes } from './routes.ts';

export const catalogFeature: Feature = {
  routes: [registerCatalogRoutes],
  onStart(context) {
    onCatalogChange(context, (changeContext, productIds) => {
      if (productIds === 'all') categoriesCache.invalidate(changeContext);
    });
  },
};
