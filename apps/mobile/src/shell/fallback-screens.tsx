import { onlineManager } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { openTab } from '../platform/navigation';
import type { Action } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { IconComponent } from '../ui/icon';
import { Stack } from '../ui/layout';
import { Screen } from '../ui/screen';
import { useTheme } from '../ui/theme';
import { useShellStrings } from './strings';

interface MessageScreenProps {
  reason: 'notFound' | 'forbidden' | 'failed';
  icon: IconComponent;
  action?: Action;
}

function MessageScreen({ reason, icon, action }: MessageScreenProps) {
  const t = useShellStrings();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon={icon}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={action ?? { label: t('goHome'), onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  return <MessageScreen reason="notFound" icon={SearchX} />;
}

export function ForbiddenScreen() {
  return <MessageScreen reason="forbidden" icon={Lock} />;
}

export function FailedScreen({ onRetry }: { onRetry: () => void }) {
  const t = useShellStrings();

  // A screen whose code could not be downloaded opens by itself when the connection returns.
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) onRetry();
      }),
    [onRetry],
  );

  return (
    <MessageScreen reason="failed" icon={CircleAlert} action={{ label: t('retry'), onPress: onRetry }} />
  );
}

export function LoadingScreen() {
  const t = useShellStrings();
  const { colors } = useTheme();
  return (
    <Stack flex align="center" justify="center">
      <ActivityIndicator aria-label={t('loading')} color={colors.outline} />
    </Stack>
  );
}
