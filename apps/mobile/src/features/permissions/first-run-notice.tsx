import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useAppNavigation } from '../../platform/navigation';
import { setPreferences, usePreferences } from '../../platform/preferences';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { usePermissionStrings } from './strings';

/** Stays until it is dismissed. It is inline, so it never covers a screen that a link opened. */
export function FirstRunNotice() {
  const t = usePermissionStrings();
  const navigation = useAppNavigation();
  const isDismissed = usePreferences((preferences) => preferences.isPermissionNoticeDismissed);
  if (isDismissed) return null;

  return (
    <Stack paddingX={16} paddingY={8}>
      <Notice icon={ShieldCheck} title={t('title')} message={t('firstRun')}>
        <Row wrap justify="flex-end" gap={8}>
          <Button
            variant="text"
            size="small"
            label={t('showReasons')}
            onPress={() => navigation.navigate('Permissions')}
          />
          <Button
            variant="secondary"
            size="small"
            label={t('dismiss')}
            onPress={() => setPreferences({ isPermissionNoticeDismissed: true })}
          />
        </Row>
      </Notice>
    </Stack>
  );
}
