import { useSession } from '../../platform/session';
import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Divider } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { getLastValidInstant } from '../coupons/use-coupon-text';
import { useLevelName } from '../coupons/use-level-name';
import { LevelCard } from './level-card';
import { LevelSummary } from './level-summary';
import { useLevelBenefits, useMembership, type Membership } from './queries';
import { useMembershipStrings } from './strings';

function MembershipDetails({ membership }: { membership: Membership }) {
  const t = useMembershipStrings();
  const getLevelName = useLevelName();
  const format = useFormat();
  const { period, paidWon, expectedLevel } = membership;
  return (
    <>
      <LevelSummary membership={membership} />
      <KeyValue
        label={t('period')}
        value={`${format.month(period.startsAt)} – ${format.month(getLastValidInstant(period.endsAt))}`}
      />
      <KeyValue label={t('paid')} value={format.won(paidWon)} />
      <KeyValue label={t('expectedLevel')} value={getLevelName(expectedLevel)} />
    </>
  );
}

export default function MembershipScreen() {
  const t = useMembershipStrings();
  const { user } = useSession();
  const membershipQuery = useMembership();
  const benefitsQuery = useLevelBenefits();

  return (
    <Screen title={t('title')}>
      {user && (
        <>
          <Section>
            <QueryView query={membershipQuery} skeleton={<Skeleton height={220} />}>
              {(membership) => <MembershipDetails membership={membership} />}
            </QueryView>
          </Section>
          <Divider band />
        </>
      )}
      <Section title={t('benefits')} description={t('rules')}>
        <QueryView query={benefitsQuery}>
          {(levels) =>
            levels.map((benefits) => (
              <LevelCard
                key={benefits.level}
                {...benefits}
                isCurrent={benefits.level === membershipQuery.data?.level}
              />
            ))
          }
        </QueryView>
      </Section>
    </Screen>
  );
}
