import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useServerNow } from '../../platform/api';
import { openTab, type ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import { GUTTER } from '../../ui/tokens';
import { NotificationRow } from './notification-row';
import { PermissionNotice } from './permission-notice';
import { useInbox, useMarkRead, useUnreadCount } from './queries';
import { useNotificationStrings } from './strings';
import { useOpenNotification } from './use-open-notification';

export default function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const t = useNotificationStrings();
  const now = useServerNow();
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const openNotification = useOpenNotification();
  const newest = inbox.data?.pages[0]?.items[0];

  return (
    <Screen
      title={t('inbox')}
      scroll={false}
      actions={
        <>
          {newest && unreadCount > 0 && (
            <Button
              variant="text"
              size="small"
              label={t('markAllRead')}
              loading={markRead.isPending}
              onPress={() =>
                markRead.mutate(
                  { firstSequence: 0, lastSequence: newest.sequence },
                  { onError: showErrorToast },
                )
              }
            />
          )}
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <PagedList
        query={inbox}
        dividers
        getKey={(notification) => String(notification.sequence)}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onPress={() => openNotification(notification)}
          />
        )}
        header={
          <Stack paddingX={GUTTER}>
            <PermissionNotice />
          </Stack>
        }
        footer={
          newest && (
            <Stack padding={GUTTER}>
              <Text variant="small" color="textMuted" align="center">
                {t('retention')}
              </Text>
            </Stack>
          )
        }
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty')}
            message={t('emptyHint')}
            action={{ label: t('openSchedule'), onPress: () => openTab('Tv') }}
          />
        }
      />
    </Screen>
  );
}
