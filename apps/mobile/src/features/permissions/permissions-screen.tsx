import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { usePermission, type PermissionName } from '../../platform/device';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import type { IconComponent } from '../../ui/icon';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { usePermissionStrings } from './strings';
import { useSettingsAction } from './use-settings-action';

const tonesByState = {
  granted: 'brand',
  denied: 'warning',
  undetermined: 'neutral',
  unavailable: 'neutral',
} as const;

function PermissionRow({ name, icon }: { name: PermissionName; icon: IconComponent }) {
  const t = usePermissionStrings();
  const { state } = usePermission(name);
  return (
    <ListRow
      icon={icon}
      title={t(`${name}.name`)}
      description={t(`${name}.reason`)}
      badge={state && <Badge label={t(`state.${state}`)} tone={tonesByState[state]} />}
    />
  );
}

export default function PermissionsScreen() {
  const t = usePermissionStrings();
  const settingsAction = useSettingsAction();

  return (
    <Screen title={t('title')} bottomBar={<Button variant="secondary" {...settingsAction} />}>
      <Section title={t('required')} gap={0}>
        <ListRow icon={Smartphone} title={t('deviceHistory.name')} description={t('deviceHistory.reason')} />
      </Section>
      <Divider band />
      <Section title={t('optional')} description={t('optionalNote')} gap={4}>
        <PermissionRow name="notifications" icon={Bell} />
        <PermissionRow name="camera" icon={Camera} />
        <PermissionRow name="photoLibrary" icon={Images} />
        <PermissionRow name="contacts" icon={BookUser} />
        <PermissionRow name="biometrics" icon={ScanFace} />
      </Section>
    </Screen>
  );
}
