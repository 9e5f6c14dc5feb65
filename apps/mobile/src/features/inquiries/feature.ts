import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { Feature } from '../../platform/navigation';
import { inquiryErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Inquiries: undefined;
    NewInquiry: { productId?: string; orderId?: string } | undefined;
    Inquiry: { inquiryId: string };
    ProductInquiries: { productId: string };
  }
}

export const inquiriesFeature: Feature = {
  screens: {
    Inquiries: { path: 'inquiries', access: 'member', load: () => import('./my-inquiries-screen') },
    NewInquiry: { path: 'inquiries/new', access: 'member', load: () => import('./new-inquiry-screen') },
    Inquiry: { path: 'inquiries/:inquiryId', access: 'guest', load: () => import('./inquiry-screen') },
    ProductInquiries: {
      path: 'products/:productId/inquiries',
      access: 'guest',
      load: () => import('./product-inquiries-screen'),
    },
  },
  consoleSections: [
    {
      name: 'inquiries',
      group: 'support',
      roles: ['consultant', 'merchandiser'],
      icon: MessageCircleQuestionMark,
      title: { ko: '문의', en: 'Inquiries' },
      queue: 'inquiries',
      logActions: {
        getStaffInquiry: { ko: '문의 조회', en: 'View inquiry' },
        answerInquiry: { ko: '문의 답변', en: 'Answer inquiry' },
        makeInquiryPrivate: { ko: '문의 비공개 전환', en: 'Make inquiry private' },
      },
      load: () => import('./staff/inquiries-section'),
    },
  ],
  errorStrings: inquiryErrorStrings,
};
