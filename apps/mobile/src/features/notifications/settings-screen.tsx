import { notificationKinds, type NotificationKind } from '@mall/core/notifications/types';
import { SwitchRow } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PermissionNotice } from './permission-notice';
import { useNotificationSettings, useSetKindMuted } from './queries';
import { useNotificationStrings } from './strings';

function KindSwitch({ kind, isMuted }: { kind: NotificationKind; isMuted: boolean }) {
  const t = useNotificationStrings();
  const setMuted = useSetKindMuted(kind);
  return (
    <SwitchRow
      label={t(`kinds.${kind}.label`)}
      description={t(`kinds.${kind}.description`)}
      value={!(setMuted.isPending ? setMuted.variables : isMuted)}
      onChange={(isOn) => setMuted.mutate(!isOn)}
    />
  );
}

export default function NotificationSettingsScreen() {
  const t = useNotificationStrings();
  const settings = useNotificationSettings();
  return (
    <Screen title={t('settings')} padded>
      <PermissionNotice />
      <QueryView query={settings}>
        {({ mutedKinds }) => (
          <Stack gap={4}>
            {notificationKinds.map((kind) => (
              <KindSwitch key={kind} kind={kind} isMuted={mutedKinds.includes(kind)} />
            ))}
          </Stack>
        )}
      </QueryView>
      <Text variant="caption" color="textMuted">
        {t('settingsHint')}
      </Text>
    </Screen>
  );
}
