import type { Feature } from '../../platform/feature.ts';
import { onCatalogChange } from '../catalog/catalog-changes.ts';
import { registerBannerEditor } from './banner-editor.ts';
import { registerPreviewRoute } from './preview-route.ts';
import { productContentCache } from './product-detail.ts';
import { registerStorefrontRoutes } from './routes.ts';

export const storefrontFeature: Feature = {
  routes: [registerStorefrontRoutes, registerPreviewRoute, registerBannerEditor],
  onStart(context) {
    onCatalogChange(context, productContentCache.invalidate);
  },
};
