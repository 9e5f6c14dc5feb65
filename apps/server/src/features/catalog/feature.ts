import type { Feature } from '../../platform/feature.ts';
import { onCatalogChange } from './catalog-changes.ts';
import { categoriesCache } from './categories.ts';
import { registerCategoryEditor } from './category-editor.ts';
import { registerProductEditor } from './product-editor.ts';
import { purgeUnusedPicturesJob } from './purge-pictures.ts';
import { registerCatalogRoutes } from './routes.ts';
import { registerSellerEditor } from './seller-editor.ts';
import { registerStaffCatalogRoutes } from './staff-routes.ts';

export const catalogFeature: Feature = {
  routes: [
    registerCatalogRoutes,
    registerStaffCatalogRoutes,
    registerProductEditor,
    registerCategoryEditor,
    registerSellerEditor,
  ],
  recurringJobs: [purgeUnusedPicturesJob],
  onStart(context) {
    onCatalogChange(context, (changeContext, productIds) => {
      if (productIds === 'all') categoriesCache.invalidate(changeContext);
    });
  },
};
