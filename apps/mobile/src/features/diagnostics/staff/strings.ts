import { defineStrings } from '../../../platform/i18n';

export const useDiagnosticStrings = defineStrings('diagnostics', {
  ko: {
    funnel: '조회에서 결제까지',
    funnelNote: '사람 수가 아닌 횟수예요. 비율은 상품 조회 대비예요.',
    step: { viewed: '상품 조회', checkout: '주문서 열기', ordered: '주문 접수', paid: '결제 완료' },
    versions: '버전별 오류',
    version: '버전 {{appVersion}}',
    versionCounts: '화면 조회 {{views}} · 강제 종료 {{crashes}}',
    errorCount: '오류 {{formattedCount}}건',
    errors: '자주 난 오류',
    errorsNote: '버전 · 가장 많이 난 기기 · 식별값 · 코드 위치',
    crash: '강제 종료',
    noEvents: '이 기간에 받은 기록이 없어요.',
    noErrors: '이 기간에 보고된 오류가 없어요.',
  },
  en: {
    funnel: 'From view to paid',
    funnelNote: 'Counts are of times, not people. Rates are of product views.',
    step: {
      viewed: 'Product viewed',
      checkout: 'Checkout opened',
      ordered: 'Order placed',
      paid: 'Order paid',
    },
    versions: 'Errors by version',
    version: 'Version {{appVersion}}',
    versionCounts: 'Screen views {{views}} · Crashes {{crashes}}',
    errorCount: '{{formattedCount}} errors',
    errorCount_one: '1 error',
    errors: 'Most frequent errors',
    errorsNote: 'Version · most affected device · fingerprint · position in the code',
    crash: 'Crash',
    noEvents: 'Nothing was reported in this period.',
    noErrors: 'No errors were reported in this period.',
  },
});
