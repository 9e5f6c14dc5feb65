import type { Language } from '../contract/fields.ts';

export const columnNames = [
  'code',
  'title',
  'category',
  'seller',
  'listPrice',
  'salePrice',
  'shippingType',
  'leadDays',
  'status',
  'perMemberLimit',
  'option',
  'extraPrice',
  'stock',
  'description',
  'orderNumber',
  'shipmentNumber',
  'carrier',
  'trackingNumber',
  'recipientName',
  'recipientPhone',
  'postcode',
  'address',
  'deliveryNote',
  'qty',
  'deliveryDate',
  'depositedAt',
  'depositTime',
  'accountNumber',
  'amountWon',
  'withdrawalWon',
  'depositorName',
  'transactionId',
] as const;
export type ColumnName = (typeof columnNames)[number];

/** A file is written with the name in one language, and read by either name or any alias. */
export type Labels = Record<Language, string> & { aliases?: string[] };

export const columnLabels: Record<ColumnName, Labels> = {
  code: { ko: '상품코드', en: 'Product code', aliases: ['상품번호', 'Code'] },
  title: { ko: '상품명', en: 'Product name', aliases: ['제품명', 'Title', 'Name'] },
  category: { ko: '카테고리', en: 'Category', aliases: ['분류'] },
  seller: { ko: '판매자', en: 'Seller', aliases: ['판매자명', '협력사', '공급사'] },
  listPrice: { ko: '정가', en: 'List price', aliases: ['정상가', '소비자가'] },
  salePrice: { ko: '판매가', en: 'Sale price', aliases: ['판매가격', 'Price'] },
  shippingType: { ko: '배송유형', en: 'Shipping type', aliases: ['배송구분', 'Shipping'] },
  leadDays: { ko: '배송소요일', en: 'Lead days', aliases: ['소요일'] },
  status: { ko: '판매상태', en: 'Status', aliases: ['상태'] },
  perMemberLimit: { ko: '1인 구매한도', en: 'Limit per member', aliases: ['구매한도'] },
  option: { ko: '옵션', en: 'Option', aliases: ['옵션명'] },
  extraPrice: { ko: '옵션 추가금', en: 'Extra price', aliases: ['추가금', '추가금액', '옵션가'] },
  stock: { ko: '재고', en: 'Stock', aliases: ['재고수량'] },
  description: { ko: '상품설명', en: 'Description', aliases: ['설명', '상세설명'] },
  orderNumber: { ko: '주문번호', en: 'Order number', aliases: ['Order no'] },
  shipmentNumber: { ko: '배송순번', en: 'Shipment number', aliases: ['Shipment no'] },
  carrier: { ko: '택배사', en: 'Carrier', aliases: ['택배사명', '배송사', 'Courier'] },
  trackingNumber: { ko: '운송장번호', en: 'Tracking number', aliases: ['송장번호', '운송장', 'Tracking no'] },
  recipientName: { ko: '받는 분', en: 'Recipient' },
  recipientPhone: { ko: '연락처', en: 'Phone' },
  postcode: { ko: '우편번호', en: 'Postcode' },
  address: { ko: '주소', en: 'Address' },
  deliveryNote: { ko: '배송메모', en: 'Delivery note' },
  qty: { ko: '수량', en: 'Quantity' },
  deliveryDate: { ko: '도착예정일', en: 'Delivery date' },
  depositedAt: {
    ko: '입금일시',
    en: 'Deposited at',
    aliases: ['거래일시', '입금일', '입금일자', '거래일', '거래일자', 'Date', 'Deposit date'],
  },
  depositTime: { ko: '입금시간', en: 'Time', aliases: ['입금시각', '거래시간', '거래시각'] },
  accountNumber: {
    ko: '가상계좌번호',
    en: 'Account number',
    aliases: ['가상계좌', '계좌번호', '입금계좌', 'Account'],
  },
  amountWon: { ko: '입금액', en: 'Amount', aliases: ['입금', '입금금액', '맡기신 금액', 'Deposit'] },
  withdrawalWon: { ko: '출금액', en: 'Withdrawal', aliases: ['출금', '출금금액', '찾으신 금액'] },
  depositorName: { ko: '입금자명', en: 'Depositor', aliases: ['입금자', '보낸 분', '의뢰인'] },
  transactionId: { ko: '거래번호', en: 'Transaction ID', aliases: ['거래고유번호'] },
};

/** Ignores case, spacing, punctuation and a note in brackets, so that `판매가 (원)*` equals `판매가`. */
function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]|[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that finds the key whose own name, or one of whose labels, is the given text. */
export function createLabelLookup<Key extends string>(
  keys: readonly Key[],
  labels: Record<NoInfer<Key>, Labels>,
) {
  const keysByLabel = new Map<string, Key>();
  for (const key of keys) {
    const { ko, en, aliases = [] } = labels[key];
    for (const label of [key, ko, en, ...aliases]) keysByLabel.set(normalizeLabel(label), key);
  }
  return (text: string) => keysByLabel.get(normalizeLabel(text));
}
