import type { Level } from '@mall/core/contract/fields';
import { LEVEL_MINIMUMS_WON } from '@mall/core/membership/levels';
import Award from 'lucide-react-native/icons/award';
import Crown from 'lucide-react-native/icons/crown';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Icon, type IconComponent } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useLevelName } from '../coupons/use-level-name';
import type { Membership } from './queries';
import { useMembershipStrings } from './strings';

export const levelIcons: Record<Level, IconComponent> = {
  welcome: Sprout,
  silver: Award,
  gold: Trophy,
  vip: Crown,
};

/** The current level and the distance to the next. */
export function LevelSummary({ membership, trailing }: { membership: Membership; trailing?: ReactNode }) {
  const t = useMembershipStrings();
  const getLevelName = useLevelName();
  const format = useFormat();
  const { level, paidWon, expectedLevel, nextGoal } = membership;
  const isPromotionEarned = LEVEL_MINIMUMS_WON[expectedLevel] > LEVEL_MINIMUMS_WON[level];

  function describeGoal(): string {
    if (!nextGoal) return t('highest', { level: getLevelName(expectedLevel) });
    return t(nextGoal.level === level ? 'toKeep' : 'toReach', {
      amount: format.won(nextGoal.remainingWon),
      level: getLevelName(nextGoal.level),
    });
  }

  return (
    <Stack gap={12} padding={16} radius="medium" background="brandSoft">
      <Row gap={8}>
        <Icon icon={levelIcons[level]} size={24} color="brand" />
        <Text flex variant="title" color="brand">
          {t('level', { level: getLevelName(level) })}
        </Text>
        {trailing}
      </Row>
      <ProgressBar label={t('progress')} value={nextGoal ? paidWon / (paidWon + nextGoal.remainingWon) : 1} />
      <Stack gap={2}>
        {isPromotionEarned && nextGoal && (
          <Text variant="caption" bold>
            {t('promoted', { level: getLevelName(expectedLevel) })}
          </Text>
        )}
        <Text variant="caption">{describeGoal()}</Text>
      </Stack>
    </Stack>
  );
}
