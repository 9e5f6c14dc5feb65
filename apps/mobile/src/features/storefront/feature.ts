import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import type { Feature } from '../../platform/navigation';

export const storefrontFeature: Feature = {
  tabs: { Home: () => import('./home/home-screen') },
  screens: {
    Product: {
      path: 'products/:productId',
      access: 'guest',
      load: () => import('./product/product-screen'),
    },
    ProductPreview: {
      path: 'products/:productId/preview',
      access: ['merchandiser'],
      load: () => import('./staff/product-preview-screen'),
    },
    Category: {
      path: 'categories/:categoryId',
      access: 'guest',
      load: () => import('./category-screen'),
    },
  },
  consoleSections: [
    {
      name: 'banners',
      group: 'marketing',
      roles: ['merchandiser'],
      icon: GalleryHorizontal,
      title: { ko: '배너', en: 'Banners' },
      logActions: {
        createBanner: { ko: '배너 등록', en: 'Create banner' },
        updateBanner: { ko: '배너 수정', en: 'Edit banner' },
        deleteBanner: { ko: '배너 삭제', en: 'Delete banner' },
      },
      load: () => import('./staff/banners-section'),
    },
  ],
};
