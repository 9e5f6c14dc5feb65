import type { NotificationPayload } from '@mall/core/contract/notifications';
import { kindsByType, type NotificationKind } from '@mall/core/notifications/types';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Tv from 'lucide-react-native/icons/tv';
import UserRound from 'lucide-react-native/icons/user-round';
import { useFormat } from '../../ui/format';
import { Icon, type IconComponent } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useNotificationStrings } from './strings';
import { useMessageText } from './use-message-text';

const iconsByKind: Record<NotificationKind, IconComponent> = {
  orders: Truck,
  broadcasts: Tv,
  restocks: PackageCheck,
  support: MessageCircle,
  benefits: Ticket,
  activity: UserRound,
};

interface NotificationRowProps {
  notification: NotificationPayload;
  now: Date;
  onPress: () => void;
}

export function NotificationRow({ notification, now, onPress }: NotificationRowProps) {
  const t = useNotificationStrings();
  const format = useFormat();
  const { title, body } = useMessageText()(notification);
  const { type, isRead, createdAt } = notification;
  // A newer server may send a type that this version of the app does not know.
  const kind = type in kindsByType ? kindsByType[type] : 'activity';

  return (
    <Pressable direction="row" align="flex-start" gap={12} paddingY={16} onPress={onPress}>
      <Stack padding={8} radius="full" background={isRead ? 'surface' : 'brandSoft'}>
        <Icon icon={iconsByKind[kind]} size={22} color={isRead ? 'textMuted' : 'brand'} />
      </Stack>
      <Stack flex gap={2}>
        <Text bold={!isRead}>{title}</Text>
        <Text variant="caption" color={isRead ? 'textMuted' : 'text'}>
          {body}
        </Text>
        <Text variant="small" color="textMuted">
          {format.relativeTime(createdAt, now)}
        </Text>
      </Stack>
      {!isRead && (
        <Stack
          role="img"
          aria-label={t('unread')}
          radius="full"
          background="brand"
          style={{ width: 8, height: 8, marginTop: 8 }}
        />
      )}
    </Pressable>
  );
}
