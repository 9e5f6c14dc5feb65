import { defineStrings } from '../../platform/i18n';

export const useTransferStrings = defineStrings('bankTransfers', {
  ko: {
    bank: '은행',
    accountNumber: '계좌번호',
    holder: '예금주',
    amount: '입금 금액',
    deadline: '입금 기한',
    instructions: {
      title: '아래 계좌로 입금해 주세요',
      timeLeft: '남은 시간',
      terms:
        '정확한 금액을 한 번에 입금해 주세요. 기한이 지나면 주문이 취소되고, 도착 예정일은 입금한 때부터 계산해요.',
    },
    unmatched: {
      wrongAmount: '입금하신 {{amount}}은 주문 금액과 달라 반영하지 못했어요.',
      late: '입금하신 {{amount}}은 기한이 지났거나 취소된 주문이라 반영하지 못했어요.',
      second: '이미 결제된 주문에 {{amount}}이 더 입금됐어요.',
    },
    refund: {
      title: '{{amount}}을 돌려드릴게요',
      account: '환불 계좌',
      enter: '환불 계좌 입력',
      hint: '계좌 정보는 암호화해 보관하고 환불에만 사용해요.',
      commonBanks: '자주 쓰는 은행',
      invalidAccountNumber: '계좌번호는 숫자 8~16자리예요.',
    },
    receipt: {
      title: '현금영수증',
      request: '신청하기',
      requested: '신청 완료',
      issued: '발급 완료',
      purpose: '용도',
      purposes: { incomeDeduction: '개인 소득공제', expenseProof: '사업자 지출증빙' },
      identifiers: { incomeDeduction: '휴대폰 번호', expenseProof: '사업자등록번호' },
      invalidIdentifier: '휴대폰 번호는 010으로 시작하는 11자리, 사업자등록번호는 10자리예요.',
    },
  },
  en: {
    bank: 'Bank',
    accountNumber: 'Account number',
    holder: 'Account holder',
    amount: 'Amount',
    deadline: 'Pay by',
    instructions: {
      title: 'Transfer to this account',
      timeLeft: 'Time left',
      terms:
        'Send the exact amount in one transfer. The order is cancelled at the deadline, and delivery counts from your deposit.',
    },
    unmatched: {
      wrongAmount: "Your deposit of {{amount}} differs from the total, so it didn't pay the order.",
      late: 'Your deposit of {{amount}} came after the order had expired or been cancelled.',
      second: 'A further {{amount}} arrived after the order was paid.',
    },
    refund: {
      title: "We'll send you {{amount}}",
      account: 'Refund account',
      enter: 'Enter refund account',
      hint: 'The account is stored encrypted and used only for refunds.',
      commonBanks: 'Common banks',
      invalidAccountNumber: 'An account number has 8 to 16 digits.',
    },
    receipt: {
      title: 'Cash receipt',
      request: 'Request',
      requested: 'Requested',
      issued: 'Issued',
      purpose: 'Purpose',
      purposes: { incomeDeduction: 'Income deduction', expenseProof: 'Business expense' },
      identifiers: { incomeDeduction: 'Mobile number', expenseProof: 'Business number' },
      invalidIdentifier: 'A mobile number has 11 digits and starts with 010. A business number has 10.',
    },
  },
});
