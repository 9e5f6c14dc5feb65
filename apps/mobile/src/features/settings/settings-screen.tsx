import { getDeviceServices } from '../../platform/device';
import type { ScreenProps } from '../../platform/navigation';
import { useSession } from '../../platform/session';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { MarketingSwitches } from '../accounts/account/marketing-switches';
import { BiometricSwitch } from '../accounts/biometrics/biometric-switch';
import { DisplaySection } from './display-section';
import { useSettingsStrings } from './strings';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const t = useSettingsStrings();
  const { user } = useSession();

  return (
    <Screen title={t('title')}>
      <DisplaySection />
      {user && (
        <>
          <Divider band />
          <Section title={t('account')} gap={0}>
            <ListRow title={t('myAccount')} onPress={() => navigation.navigate('Account')} />
            <ListRow title={t('addresses')} onPress={() => navigation.navigate('Addresses')} />
            <BiometricSwitch />
          </Section>
          <Divider band />
          <Section title={t('notifications')} gap={0}>
            <ListRow
              title={t('notificationSettings')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <MarketingSwitches />
          </Section>
        </>
      )}
      <Divider band />
      <Section title={t('about')} gap={0}>
        <ListRow title={t('permissions')} onPress={() => navigation.navigate('Permissions')} />
        <ListRow title={t('policies')} onPress={() => navigation.navigate('Policies')} />
        <ListRow title={t('version')} value={getDeviceServices().deviceInfo.appVersion} />
      </Section>
    </Screen>
  );
}
