import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { Feature } from '../../platform/navigation';
import { chatErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    /** Without `threadId`, the latest thread. The product or order is attached to the next message. */
    Chat: { threadId?: string; productId?: string; orderId?: string } | undefined;
    ChatHistory: undefined;
  }
}

export const chatFeature: Feature = {
  screens: {
    Chat: { path: 'chat', access: 'member', preload: true, load: () => import('./chat-screen') },
    ChatHistory: { path: 'chat/history', access: 'member', load: () => import('./history-screen') },
  },
  overlays: [() => import('./outbox-sender')],
  consoleSections: [
    {
      name: 'chats',
      group: 'support',
      roles: ['consultant', 'merchandiser'],
      icon: MessagesSquare,
      title: { ko: '채팅 상담', en: 'Chats' },
      queue: 'chats',
      logActions: {
        getChatMember: { ko: '상담 회원 조회', en: 'View chat member' },
        listStaffChatMessages: { ko: '상담 내용 조회', en: 'Read chat' },
        sendStaffChatMessage: { ko: '상담 답장', en: 'Reply in chat' },
        takeChatThread: { ko: '상담 시작', en: 'Take chat' },
        handOverChatThread: { ko: '상담 넘기기', en: 'Hand over chat' },
        closeChatThread: { ko: '상담 종료', en: 'Close chat' },
      },
      load: () => import('./staff/chats-section'),
    },
    {
      name: 'saved-replies',
      group: 'support',
      roles: ['consultant', 'merchandiser'],
      icon: MessageSquareText,
      title: { ko: '자주 쓰는 답변', en: 'Saved replies' },
      logActions: {
        createSavedReply: { ko: '자주 쓰는 답변 등록', en: 'Create saved reply' },
        updateSavedReply: { ko: '자주 쓰는 답변 수정', en: 'Edit saved reply' },
        deleteSavedReply: { ko: '자주 쓰는 답변 삭제', en: 'Delete saved reply' },
      },
      load: () => import('./staff/saved-replies-section'),
    },
    {
      name: 'chat-hours',
      group: 'support',
      roles: ['consultant', 'merchandiser'],
      icon: Clock,
      title: { ko: '상담 시간', en: 'Chat hours' },
      logActions: { updateChatHours: { ko: '상담 시간 수정', en: 'Edit chat hours' } },
      load: () => import('./staff/hours-section'),
    },
  ],
  errorStrings: chatErrorStrings,
};
