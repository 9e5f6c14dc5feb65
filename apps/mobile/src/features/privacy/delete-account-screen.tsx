import {
  COMPLAINT_RETENTION_YEARS,
  MAX_DELETION_DAYS,
  ORDER_RETENTION_YEARS,
} from '@mall/core/privacy/retention';
import type { ScreenProps } from '../../platform/navigation';
import { useSession } from '../../platform/session';
import { Button } from '../../ui/button';
import { KeyValue } from '../../ui/key-value';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { DeletionForm } from './deletion-form';
import { usePrivacyStrings } from './strings';

export default function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const t = usePrivacyStrings();
  const { user } = useSession();

  return (
    <Screen
      title={t('title')}
      bottomBar={
        user ? undefined : <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      }
    >
      <Section title={t('heading')}>
        <Text>{t('timing', { count: MAX_DELETION_DAYS })}</Text>
      </Section>
      <Divider band />
      <Section title={t('erased.title')} description={t('erased.description')} />
      <Section title={t('retained.title')} description={t('retained.description')} gap={8}>
        <KeyValue
          label={t('retained.orders')}
          value={t('retained.years', { count: ORDER_RETENTION_YEARS })}
        />
        <KeyValue
          label={t('retained.complaints')}
          value={t('retained.years', { count: COMPLAINT_RETENTION_YEARS })}
        />
        <Text variant="caption" color="textMuted">
          {t('retained.phoneHash')}
        </Text>
        <ListRow
          title={t('privacyNotice')}
          onPress={() => navigation.navigate('Policy', { kind: 'privacy' })}
        />
      </Section>
      {user && (
        <>
          <Divider band />
          <DeletionForm />
        </>
      )}
    </Screen>
  );
}
