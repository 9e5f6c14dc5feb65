import { SECOND_MS } from '@mall/core/time/durations';
import { useFormat } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Pressable } from '../../../ui/pressable';
import { Strip } from '../../../ui/strip';
import { Text } from '../../../ui/text';
import type { ProductCardData } from '../../offers/queries';
import type { LiveState } from '../queries';
import { useLiveStrings } from '../strings';

type Chapter = LiveState['chapters'][number];

interface ChapterStripProps {
  chapters: Chapter[];
  products: ProductCardData[];
  currentChapter: Chapter | undefined;
  onSelect: (startSeconds: number) => void;
}

export function ChapterStrip({ chapters, products, currentChapter, onSelect }: ChapterStripProps) {
  const t = useLiveStrings();
  const format = useFormat();

  function renderChapter({ productId, startSeconds }: Chapter) {
    const product = products.find(({ id }) => id === productId);
    const time = format.countdown(startSeconds * SECOND_MS);
    const isCurrent = productId === currentChapter?.productId;
    return (
      <Pressable
        key={productId}
        aria-label={t('jumpToChapter', { time, title: product?.title })}
        direction="row"
        gap={8}
        padding={4}
        radius="full"
        background={isCurrent ? 'brand' : 'scrim'}
        style={{ paddingRight: 12 }}
        onPress={() => onSelect(startSeconds)}
      >
        <Picture path={product?.image} width={40} radius="full" />
        <Text variant="caption" bold tabular color={isCurrent ? 'onBrand' : 'onScrim'}>
          {time}
        </Text>
      </Pressable>
    );
  }

  return (
    <Stack role="group" aria-label={t('chapters')}>
      <Strip>{chapters.map(renderChapter)}</Strip>
    </Stack>
  );
}
