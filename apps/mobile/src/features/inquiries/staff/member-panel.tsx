import type { MemberOverview } from '@mall/core/contract/inquiries';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useConsole } from '../../console/use-console';
import { useLevelName } from '../../coupons/use-level-name';
import { useInquiryStrings } from '../strings';
import { OrderCard } from '../subject-cards';

/** `onLeave` runs before another section opens, so that a sheet around the panel can close. */
export function MemberPanel({ member, onLeave }: { member: MemberOverview; onLeave?: () => void }) {
  const t = useInquiryStrings();
  const getLevelName = useLevelName();
  const { openSection } = useConsole();

  function openDetail(section: string, id: string) {
    onLeave?.();
    openSection(section, { id });
  }

  return (
    <Stack gap={8}>
      <ListRow
        title={member.name}
        description={getLevelName(member.level)}
        onPress={() => openDetail('members', member.id)}
      />
      <Text variant="caption" bold color="textMuted" heading={2}>
        {t('recentOrders')}
      </Text>
      {member.recentOrders.map((order) => (
        <OrderCard key={order.id} order={order} onPress={() => openDetail('orders', order.id)} />
      ))}
      {member.recentOrders.length === 0 && <Text color="textMuted">{t('noOrders')}</Text>}
    </Stack>
  );
}
