import CreditCard from 'lucide-react-native/icons/credit-card';
import type { Feature } from '../../platform/navigation';

export const paymentsFeature: Feature = {
  consoleSections: [
    {
      name: 'card-benefits',
      group: 'marketing',
      roles: ['merchandiser'],
      icon: CreditCard,
      title: { ko: '결제 혜택', en: 'Card benefits' },
      logActions: {
        createCardBenefit: { ko: '결제 혜택 등록', en: 'Create card benefit' },
        updateCardBenefit: { ko: '결제 혜택 수정', en: 'Edit card benefit' },
        deleteCardBenefit: { ko: '결제 혜택 삭제', en: 'Delete card benefit' },
      },
      load: () => import('./staff/card-benefits-section'),
    },
  ],
};
