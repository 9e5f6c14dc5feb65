import { defineStrings } from '../../platform/i18n';

export const useReportStrings = defineStrings('report', {
  ko: {
    title: '신고',
    question: '어떤 문제가 있나요?',
    hint: '담당자가 확인해요. 누가 신고했는지는 작성자에게 알리지 않아요.',
    reasons: {
      abuse: '욕설·비방·혐오 표현',
      obscenity: '음란하거나 불쾌한 내용',
      advertising: '광고·도배',
      privacy: '개인정보 노출·권리 침해',
      other: '그 밖의 문제',
    },
    submit: '신고하기',
    sent: '신고를 접수했어요.',
  },
  en: {
    title: 'Report',
    question: 'What is the problem?',
    hint: "Our staff will look at it. The author isn't told who reported it.",
    reasons: {
      abuse: 'Abuse or hate',
      obscenity: 'Obscene or offensive',
      advertising: 'Advertising or spam',
      privacy: "Someone's details or rights",
      other: 'Something else',
    },
    submit: 'Send report',
    sent: 'We received your report.',
  },
});
