import { getBroadcastStatus } from '@mall/core/broadcasts/schedule';
import Tv from 'lucide-react-native/icons/tv';
import { useAppNavigation } from '../../platform/navigation';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { AlarmButton } from './broadcast-buttons';
import type { Airing } from './queries';
import { useBroadcastStrings } from './strings';
import { useScheduleClock } from './use-schedule-clock';

/** The alarm button moves to a second line rather than leave less than this. */
const MIN_NOTICE_WIDTH = 190;

/** Says when a product aired or will air. `refetch` runs as the broadcast starts and ends. */
export function AiringNotice({ airing, refetch }: { airing: Airing; refetch: () => unknown }) {
  const t = useBroadcastStrings();
  const navigation = useAppNavigation();
  const format = useFormat();
  const now = useScheduleClock([airing], refetch);
  const status = getBroadcastStatus(airing, now);
  return (
    <Row wrap gap={8} align="stretch">
      <Pressable
        role="link"
        direction="row"
        gap={8}
        paddingX={12}
        paddingY={4}
        radius="medium"
        background="surface"
        onPress={() => navigation.navigate('Broadcast', { broadcastId: airing.id })}
        style={{ flexGrow: 1, flexBasis: MIN_NOTICE_WIDTH, minHeight: TOUCH_TARGET }}
      >
        {status === 'onAir' ? (
          <Badge tone="sale" label={t('status.onAir')} />
        ) : (
          <Icon icon={Tv} size={20} color="textMuted" />
        )}
        <Text flex variant="caption">
          {t(`airing.${status}`, {
            day: format.relativeDay(airing.startsAt, now),
            time: format.time24(airing.startsAt),
            channel: t(`channels.${airing.channel}`),
          })}
        </Text>
      </Pressable>
      {status === 'upcoming' && <AlarmButton broadcast={airing} />}
    </Row>
  );
}
