import type { Feature } from '../../platform/navigation';

export const storefrontFeature: Feature = {
  tabs: { Home: () => import('./home/home-screen') },
  screens: {
    Product: {
      path: 'products/:productId',
      access: 'guest',
      preload: true,
      load: () => import('./product/product-screen'),
    },
    Category: {
      path: 'categories/:categoryId',
      access: 'guest',
      preload: true,
      load: () => import('./category-screen'),
    },
  },
};
