import { openTab } from '../../platform/navigation';
import { Section } from '../../ui/section';
import { useUiStrings } from '../../ui/strings';
import { Strip } from '../../ui/strip';
import type { LiveSummary } from './queries';
import { StreamCard } from './stream-card';
import { useLiveStrings } from './strings';

const CARD_WIDTH = 148;

export function HomeLiveStrip({ streams }: { streams: LiveSummary[] }) {
  const t = useLiveStrings();
  const tUi = useUiStrings();
  if (streams.length === 0) return null;
  return (
    <Section bleed title={t('homeTitle')} action={{ label: tUi('seeAll'), onPress: () => openTab('Live') }}>
      <Strip gap={12}>
        {streams.map((stream) => (
          <StreamCard key={stream.id} stream={stream} width={CARD_WIDTH} />
        ))}
      </Strip>
    </Section>
  );
}
