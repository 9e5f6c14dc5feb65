import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../platform/api';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useShellStrings } from './strings';

export function OfflineBanner() {
  const t = useShellStrings();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <Stack background="warningSoft" style={{ paddingTop: insets.top }}>
      <Row accessible role="alert" justify="center" gap={8} paddingX={16} paddingY={8}>
        <Icon icon={WifiOff} size={16} color="warning" />
        <Text variant="caption" color="warning" bold>
          {t('offline')}
        </Text>
      </Row>
    </Stack>
  );
}
