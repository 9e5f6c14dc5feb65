import { defineStrings } from '../../../platform/i18n';

export const useExportStrings = defineStrings('exports', {
  ko: {
    create: '새 발주서',
    empty: '판매자에게 보낼 발주서를 만들어 보세요',
    seller: '판매자',
    allSellers: '모든 판매자',
    shipments: '배송 건수',
    shipmentCount: '{{count}}건',
    createdAt: '만든 시각',
    nothingWaiting: '새로 내보낼 주문이 없어요',
    nothingWaitingHint: '이미 만든 발주서는 목록에서 다시 내려받을 수 있어요.',
    createHint:
      '아직 내보내지 않은 주문을 모아 상품 준비 중으로 바꿔요. 그 뒤에는 고객이 배송지를 바꿀 수 없어요.',
    submit: '발주서 만들기',
    downloads: { xlsx: '엑셀 내려받기', csv: 'CSV 내려받기' },
    downloadHint:
      '언제든 다시 내려받을 수 있고, 그사이 취소된 수량은 빠져요. 택배사와 운송장번호를 채운 파일은 엑셀 일괄 등록에 그대로 올리면 돼요.',
    fileName: '발주서 {{seller}} {{day}}',
  },
  en: {
    create: 'New export',
    empty: 'Export the orders that sellers need to ship',
    seller: 'Seller',
    allSellers: 'All sellers',
    shipments: 'Shipments',
    shipmentCount: '{{count}} shipments',
    shipmentCount_one: '1 shipment',
    createdAt: 'Exported',
    nothingWaiting: 'No new orders to export',
    nothingWaitingHint: 'Earlier exports can be downloaded again from the list.',
    createHint:
      "Collects the orders that haven't been exported and marks them as preparing. Buyers can't change the address after that.",
    submit: 'Export',
    downloads: { xlsx: 'Download Excel', csv: 'Download CSV' },
    downloadHint:
      'Download it again at any time; units cancelled since are left out. With carriers and tracking numbers filled in, the file imports as it is.',
    fileName: 'Orders {{seller}} {{day}}',
  },
});
