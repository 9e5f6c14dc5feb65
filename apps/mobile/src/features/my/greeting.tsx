import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { useAppNavigation } from '../../platform/navigation';
import type { SessionUser } from '../../platform/session';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { QueryView } from '../../ui/query-view';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { LevelSummary } from '../membership/level-summary';
import { useMembership } from '../membership/queries';
import { useMembershipStrings } from '../membership/strings';
import { useMyStrings } from './strings';

function LinkHint({ label }: { label: string }) {
  return (
    <Row>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Row>
  );
}

export function MemberGreeting({ user }: { user: SessionUser }) {
  const t = useMyStrings();
  const tMembership = useMembershipStrings();
  const navigation = useAppNavigation();
  const membershipQuery = useMembership();

  return (
    <>
      <Pressable
        direction="row"
        gap={8}
        style={{ minHeight: TOUCH_TARGET }}
        onPress={() => navigation.navigate('Account')}
      >
        <Text flex variant="display" numberOfLines={2}>
          {t('greeting', { name: user.name })}
        </Text>
        <LinkHint label={t('myAccount')} />
      </Pressable>
      {user.role !== 'member' && (
        <Button icon={LayoutDashboard} label={t('console')} onPress={() => navigation.navigate('Console')} />
      )}
      <QueryView query={membershipQuery} skeleton={<Skeleton height={112} radius="medium" />}>
        {(membership) => (
          <Pressable onPress={() => navigation.navigate('Membership')}>
            <LevelSummary
              membership={membership}
              trailing={<LinkHint label={tMembership('seeBenefits')} />}
            />
          </Pressable>
        )}
      </QueryView>
    </>
  );
}

export function GuestGreeting() {
  const t = useMyStrings();
  const navigation = useAppNavigation();
  return (
    <>
      <Stack gap={4} paddingY={4}>
        <Text variant="display" heading={2}>
          {t('guestHeading')}
        </Text>
        <Text color="textMuted">{t('guestDescription')}</Text>
      </Stack>
      <Row gap={8} align="stretch">
        <Button flex variant="secondary" label={t('signUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button flex label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      </Row>
    </>
  );
}
