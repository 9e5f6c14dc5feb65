import Building from 'lucide-react-native/icons/building';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Tag from 'lucide-react-native/icons/tag';
import type { Feature } from '../../platform/navigation';
import { catalogErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    /** `broadcastId` or `liveStreamId` names where the shopper saw the product, which the order records. */
    Product: { productId: string; broadcastId?: string; liveStreamId?: string };
    ProductPreview: { productId: string };
    Category: { categoryId: string };
  }
}

export const catalogFeature: Feature = {
  errorStrings: catalogErrorStrings,
  consoleSections: [
    {
      name: 'products',
      group: 'catalog',
      roles: ['merchandiser'],
      icon: Tag,
      title: { ko: '상품', en: 'Products' },
      logActions: {
        createProduct: { ko: '상품 등록', en: 'Create product' },
        updateProduct: { ko: '상품 수정', en: 'Edit product' },
        deleteProduct: { ko: '상품 삭제', en: 'Delete product' },
        adjustStock: { ko: '재고 조정', en: 'Adjust stock' },
        uploadPicture: { ko: '사진 올리기', en: 'Upload picture' },
      },
      load: () => import('./staff/products-section'),
    },
    {
      name: 'categories',
      group: 'catalog',
      roles: ['merchandiser'],
      icon: LayoutGrid,
      title: { ko: '카테고리', en: 'Categories' },
      logActions: {
        createCategory: { ko: '카테고리 등록', en: 'Create category' },
        updateCategory: { ko: '카테고리 수정', en: 'Edit category' },
        deleteCategory: { ko: '카테고리 삭제', en: 'Delete category' },
      },
      load: () => import('./staff/categories-section'),
    },
    {
      name: 'sellers',
      group: 'catalog',
      roles: ['merchandiser'],
      icon: Building,
      title: { ko: '판매자', en: 'Sellers' },
      logActions: {
        createSeller: { ko: '판매자 등록', en: 'Create seller' },
        updateSeller: { ko: '판매자 수정', en: 'Edit seller' },
        deleteSeller: { ko: '판매자 삭제', en: 'Delete seller' },
      },
      load: () => import('./staff/sellers-section'),
    },
  ],
};
