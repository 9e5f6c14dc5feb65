import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Award from 'lucide-react-native/icons/award';
import FileText from 'lucide-react-native/icons/file-text';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Headset from 'lucide-react-native/icons/headset';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Settings from 'lucide-react-native/icons/settings';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Language } from '../../platform/i18n';
import type { RouteParams } from '../../platform/navigation/routes';
import type { IconComponent } from '../../ui/icon';

type RouteWithoutParams = {
  [Name in keyof RouteParams]: undefined extends RouteParams[Name] ? Name : never;
}[keyof RouteParams];

interface MenuRow extends Record<Language, string> {
  route: RouteWithoutParams;
  icon: IconComponent;
}

/** Guests see every row too: a member's screen sends them to sign in and back. */
export const menuGroups = {
  shopping: [
    { route: 'Gifts', icon: Gift, ko: '선물함', en: 'Gifts' },
    { route: 'RecentlyViewed', icon: Clock, ko: '최근 본 상품', en: 'Recently viewed' },
    { route: 'BroadcastAlarms', icon: AlarmClock, ko: '방송 알림', en: 'Broadcast alarms' },
    { route: 'RestockAlerts', icon: PackagePlus, ko: '재입고 알림', en: 'Restock alerts' },
    { route: 'Addresses', icon: MapPin, ko: '배송지 관리', en: 'Address book' },
  ],
  activity: [
    { route: 'Membership', icon: Award, ko: '등급 혜택', en: 'Membership' },
    { route: 'MyReviews', icon: Star, ko: '내 리뷰', en: 'My reviews' },
    { route: 'Community', icon: MessagesSquare, ko: '커뮤니티', en: 'Community' },
    { route: 'Events', icon: PartyPopper, ko: '이벤트·체험단', en: 'Events' },
    { route: 'EventEntries', icon: TicketCheck, ko: '응모 내역', en: 'My entries' },
  ],
  support: [
    { route: 'Chat', icon: Headset, ko: '채팅 상담', en: 'Chat with a consultant' },
    { route: 'Inquiries', icon: MessageCircleQuestionMark, ko: '1:1 문의', en: 'My inquiries' },
  ],
  general: [
    { route: 'Policies', icon: FileText, ko: '약관 및 정책', en: 'Terms and policies' },
    { route: 'Settings', icon: Settings, ko: '설정', en: 'Settings' },
    { route: 'DeleteAccount', icon: UserRoundX, ko: '회원 탈퇴', en: 'Delete account' },
  ],
} satisfies Record<string, MenuRow[]>;
