import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ScreenProps } from '../../../platform/navigation';
import { useFormat } from '../../../ui/format';
import { Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Skeleton } from '../../../ui/skeleton';
import { useAccountQuery } from '../queries';
import { useAccountStrings } from '../strings';
import { SignOutRow } from './sign-out-row';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const t = useAccountStrings();
  const format = useFormat();
  const query = useAccountQuery();

  return (
    <Screen title={t('account.title')}>
      <Section gap={0}>
        <QueryView query={query} skeleton={<Skeleton height={186} />}>
          {({ email, name, phone }) => (
            <>
              <ListRow title={t('email')} description={email ?? t('account.notSet')} />
              <ListRow
                title={t('name')}
                description={name}
                onPress={() => navigation.navigate('ChangeName')}
              />
              <ListRow
                title={t('phone')}
                description={phone ? format.phone(phone) : t('account.notSet')}
                onPress={() => navigation.navigate('ChangePhone')}
              />
            </>
          )}
        </QueryView>
      </Section>
      <Divider band />
      <Section gap={0}>
        <ListRow
          icon={KeyRound}
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <SignOutRow />
      </Section>
    </Screen>
  );
}
