import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Feature } from '../../platform/navigation';
import { afterSalesErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    OrderComplete: { orderId: string };
    OrderDetail: { orderId: string };
    CancelOrder: { orderId: string };
    ReturnOrder: { orderId: string };
  }
}

export const afterSalesFeature: Feature = {
  screens: {
    OrderComplete: {
      path: 'orders/:orderId/complete',
      access: 'member',
      load: () => import('./order-complete-screen'),
    },
    OrderDetail: { path: 'orders/:orderId', access: 'member', load: () => import('./order-detail-screen') },
    CancelOrder: { path: 'orders/:orderId/cancel', access: 'member', load: () => import('./cancel-screen') },
    ReturnOrder: { path: 'orders/:orderId/return', access: 'member', load: () => import('./return-screen') },
  },
  errorStrings: afterSalesErrorStrings,
  consoleSections: [
    {
      name: 'orders',
      group: 'orders',
      roles: ['consultant', 'merchandiser'],
      icon: ReceiptText,
      title: { ko: '주문 조회', en: 'Orders' },
      logActions: {
        searchOrders: { ko: '주문 검색', en: 'Search orders' },
        getStaffOrder: { ko: '주문 조회', en: 'View order' },
        previewRefundForMember: { ko: '환불 금액 조회', en: 'Preview refund' },
        requestClaimForMember: { ko: '취소·반품·교환 대리 접수', en: 'Cancel, return or exchange' },
        changeOrderAddressForMember: { ko: '배송지 변경', en: 'Change address' },
        cancelUnpaidOrderForMember: { ko: '입금 전 주문 취소', en: 'Cancel unpaid order' },
      },
      load: () => import('./staff/orders-section'),
    },
    {
      name: 'shipments',
      group: 'orders',
      roles: ['merchandiser'],
      icon: Truck,
      title: { ko: '배송 관리', en: 'Shipments' },
      queue: 'shipments',
      logActions: {
        listShipments: { ko: '배송 목록 조회', en: 'List shipments' },
        prepareShipments: { ko: '상품 준비 처리', en: 'Start preparing' },
        shipShipments: { ko: '발송 처리', en: 'Ship' },
        deliverShipments: { ko: '배송 완료 처리', en: 'Mark delivered' },
      },
      load: () => import('./staff/shipments-section'),
    },
    {
      name: 'stops',
      group: 'orders',
      roles: ['consultant', 'merchandiser'],
      icon: OctagonPause,
      title: { ko: '출고 중지', en: 'Stop requests' },
      queue: 'stops',
      load: () => import('./staff/stops-section'),
    },
    {
      name: 'returns',
      group: 'orders',
      roles: ['consultant', 'merchandiser'],
      icon: Undo2,
      title: { ko: '반품·교환', en: 'Returns' },
      queue: 'returns',
      logActions: {
        listClaims: { ko: '취소·반품·교환 목록 조회', en: 'List requests' },
        receiveClaim: { ko: '회수 완료 처리', en: 'Mark goods received' },
        completeClaim: { ko: '취소·반품·교환 완료 처리', en: 'Complete request' },
        rejectClaim: { ko: '반품·교환 반려', en: 'Decline request' },
        withdrawClaimForMember: { ko: '반품·교환 대리 철회', en: 'Withdraw request' },
      },
      load: () => import('./staff/returns-section'),
    },
  ],
};
