import { useIsFocused } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { openTab } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { Divider } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Strip } from '../../ui/strip';
import { CartButton } from '../cart/cart-button';
import { useStreams } from './queries';
import { ScheduledRow } from './scheduled-row';
import { StreamCard } from './stream-card';
import { useLiveStrings } from './strings';

const LIVE_CARD_WIDTH = 216;

function StreamSection({ status }: { status: 'live' | 'scheduled' }) {
  const t = useLiveStrings();
  const query = useStreams(status, useIsFocused());
  const streams = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (streams.length === 0) return null;
  return (
    <>
      <Section
        title={t(`sections.${status}`)}
        bleed={status === 'live'}
        gap={16}
        action={
          query.hasNextPage ? { label: t('showMore'), onPress: () => query.fetchNextPage() } : undefined
        }
      >
        {status === 'live' ? (
          <Strip gap={12}>
            {streams.map((stream) => (
              <StreamCard key={stream.id} stream={stream} width={LIVE_CARD_WIDTH} />
            ))}
          </Strip>
        ) : (
          streams.map((stream) => <ScheduledRow key={stream.id} stream={stream} />)
        )}
      </Section>
      <Divider band />
    </>
  );
}

export default function LiveScreen() {
  const t = useLiveStrings();
  const replays = useStreams('ended', useIsFocused());
  return (
    <Screen title={t('title')} scroll={false} actions={<CartButton />}>
      <PagedList
        query={replays}
        columns={2}
        getKey={(stream) => stream.id}
        renderItem={(stream) => <StreamCard stream={stream} />}
        header={
          <>
            <StreamSection status="live" />
            <StreamSection status="scheduled" />
            <Section title={t('sections.ended')} />
          </>
        }
        empty={
          <EmptyState
            icon={Radio}
            title={t('noReplays')}
            action={{ label: t('openTv'), onPress: () => openTab('Tv') }}
          />
        }
      />
    </Screen>
  );
}
