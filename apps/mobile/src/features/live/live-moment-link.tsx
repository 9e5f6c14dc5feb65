import type { LiveMoment } from '@mall/core/contract/live';
import { SECOND_MS } from '@mall/core/time/durations';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useAppNavigation } from '../../platform/navigation';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useLiveStrings } from './strings';

/** Product Detail's link to the stream that sells the product now, or to its chapter in a replay. */
export function LiveMomentLink({ moment: { liveStreamId, title, startSeconds } }: { moment: LiveMoment }) {
  const t = useLiveStrings();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isLive = startSeconds === null;
  return (
    <Pressable
      role="link"
      direction="row"
      gap={12}
      padding={12}
      radius="medium"
      border="border"
      onPress={() =>
        navigation.push('LivePlayer', { streamId: liveStreamId, ...(!isLive && { startSeconds }) })
      }
    >
      <Icon icon={CirclePlay} color={isLive ? 'sale' : 'brand'} />
      <Stack flex>
        <Text variant="caption" bold>
          {isLive
            ? t('moment.live')
            : t('moment.replay', { time: format.countdown(startSeconds * SECOND_MS) })}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {title}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} size={20} color="textMuted" />
    </Pressable>
  );
}
