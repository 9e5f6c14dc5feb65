import Bell from 'lucide-react-native/icons/bell';
import { useAppNavigation } from '../../platform/navigation';
import { IconButton } from '../../ui/icon-button';
import { useUnreadCount } from './queries';
import { useNotificationStrings } from './strings';

export function InboxButton() {
  const t = useNotificationStrings();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={t('inbox')}
      count={unreadCount}
      opensView
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
