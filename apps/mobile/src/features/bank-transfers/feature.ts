import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import BanknoteX from 'lucide-react-native/icons/banknote-x';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Feature } from '../../platform/navigation';
import { bankTransferErrorStrings } from './error-strings';

export const bankTransfersFeature: Feature = {
  errorStrings: bankTransferErrorStrings,
  consoleSections: [
    {
      name: 'bank-transfers',
      group: 'orders',
      roles: ['consultant', 'merchandiser'],
      icon: Landmark,
      title: { ko: '무통장 입금', en: 'Bank transfers' },
      queue: 'accountPool',
      logActions: {
        listTransfers: { ko: '무통장 입금 목록 조회', en: 'List bank transfers' },
        getTransfer: { ko: '무통장 입금 조회', en: 'View bank transfer' },
        confirmDeposit: { ko: '입금 확인', en: 'Confirm deposit' },
      },
      load: () => import('./staff/transfers-section'),
    },
    {
      name: 'unmatched-deposits',
      group: 'orders',
      roles: ['consultant', 'merchandiser'],
      icon: BanknoteX,
      title: { ko: '미확인 입금', en: 'Unmatched deposits' },
      queue: 'unmatchedDeposits',
      logActions: {
        listUnmatchedDeposits: { ko: '미확인 입금 목록 조회', en: 'List unmatched deposits' },
        getUnmatchedDeposit: { ko: '미확인 입금 조회', en: 'View unmatched deposit' },
        resolveDeposit: { ko: '미확인 입금 처리', en: 'Resolve deposit' },
      },
      load: () => import('./staff/unmatched-deposits-section'),
    },
    {
      name: 'refunds',
      group: 'orders',
      roles: ['consultant', 'merchandiser'],
      icon: BanknoteArrowUp,
      title: { ko: '보낼 환불', en: 'Refunds to send' },
      queue: 'refunds',
      logActions: {
        listUnsentRefunds: { ko: '보낼 환불 목록 조회', en: 'List refunds to send' },
        getRefund: { ko: '환불 계좌 조회', en: 'View refund account' },
        setRefundAccountForMember: { ko: '환불 계좌 입력', en: 'Enter refund account' },
        confirmRefundSent: { ko: '환불 송금 완료', en: 'Mark refund sent' },
      },
      load: () => import('./staff/refunds-section'),
    },
    {
      name: 'cash-receipts',
      group: 'orders',
      roles: ['consultant', 'merchandiser'],
      icon: ReceiptText,
      title: { ko: '현금영수증', en: 'Cash receipts' },
      queue: 'cashReceipts',
      logActions: {
        listCashReceipts: { ko: '현금영수증 목록 조회', en: 'List cash receipts' },
        markCashReceiptsIssued: { ko: '현금영수증 발급 완료', en: 'Mark cash receipts issued' },
      },
      load: () => import('./staff/cash-receipts-section'),
    },
  ],
};
