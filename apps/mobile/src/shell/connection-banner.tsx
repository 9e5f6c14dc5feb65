import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline, useIsWaitingForServer } from '../platform/api';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useShellStrings } from './strings';

export function ConnectionBanner() {
  const t = useShellStrings();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isWaitingForServer = useIsWaitingForServer();
  if (isOnline && !isWaitingForServer) return null;

  return (
    <Stack background="warningSoft" style={{ paddingTop: insets.top }}>
      <Row accessible role="alert" justify="center" gap={8} paddingX={16} paddingY={8}>
        <Icon icon={isOnline ? Hourglass : WifiOff} size={16} color="warning" />
        <Text variant="caption" color="warning" bold>
          {t(isOnline ? 'busy' : 'offline')}
        </Text>
      </Row>
    </Stack>
  );
}
