import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage, useIsOnline } from '../platform/api';
import { EmptyState } from './empty-state';
import { useUiStrings } from './strings';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const t = useUiStrings();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CircleAlert : WifiOff}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
