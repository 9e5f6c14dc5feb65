import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useCouponText } from '../coupons/use-coupon-text';
import { useLevelName } from '../coupons/use-level-name';
import { levelIcons } from './level-summary';
import type { LevelBenefits } from './queries';
import { useMembershipStrings } from './strings';

export function LevelCard({
  level,
  minimumWon,
  monthlyCoupons,
  isCurrent,
}: LevelBenefits & { isCurrent: boolean }) {
  const t = useMembershipStrings();
  const getLevelName = useLevelName();
  const format = useFormat();
  const { describeDiscount, describeConditions } = useCouponText();

  return (
    <Card gap={12} border={isCurrent ? 'brand' : 'border'}>
      <Row gap={12}>
        <Icon icon={levelIcons[level]} size={28} color={isCurrent ? 'brand' : 'textMuted'} />
        <Stack flex>
          <Row wrap gap={8}>
            <Text variant="subtitle" heading={3}>
              {getLevelName(level)}
            </Text>
            {isCurrent && <Badge tone="brand" label={t('current')} />}
          </Row>
          <Text variant="caption" color="textMuted">
            {minimumWon === 0 ? t('everyMember') : t('minimum', { amount: format.won(minimumWon) })}
          </Text>
        </Stack>
      </Row>
      <Divider />
      {monthlyCoupons.map((coupon) => (
        <Stack key={coupon.id}>
          <Text bold>{describeDiscount(coupon)}</Text>
          <Text variant="caption" color="textMuted">
            {describeConditions(coupon)}
          </Text>
        </Stack>
      ))}
      {monthlyCoupons.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t('noCoupons')}
        </Text>
      )}
    </Card>
  );
}
