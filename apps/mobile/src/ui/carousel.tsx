import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { Text } from './text';
import { useTheme } from './theme';
import { COLUMN_WIDTH } from './tokens';

interface CarouselProps<Item> {
  label: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, page: { index: number; width: number }) => ReactNode;
}

/** Full-width pages that turn by swipe or by button, and never by themselves. */
export function Carousel<Item>({ label, items, getKey, renderItem }: CarouselProps<Item>) {
  const t = useUiStrings();
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, COLUMN_WIDTH));
  const [pageIndex, setPageIndex] = useState(0);

  function scrollByPages(step: number) {
    const nextIndex = (pageIndex + step + items.length) % items.length;
    scrollRef.current?.scrollTo({ x: nextIndex * width, animated: !isMotionReduced });
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => {
        // An older browser reports width 0 while another screen covers this one.
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
        }
      >
        {items.map((item, index) => (
          <View key={getKey(item)} style={{ width }}>
            {renderItem(item, { index, width })}
          </View>
        ))}
      </ScrollView>
      {items.length > 1 && (
        <Row style={styles.pager}>
          <Stack background="scrim" radius="full" style={styles.pagerBackground} />
          <IconButton
            icon={ChevronLeft}
            size={16}
            color="onScrim"
            label={t('previous')}
            onPress={() => scrollByPages(-1)}
          />
          <Text
            variant="small"
            bold
            tabular
            color="onScrim"
            maxFontSizeMultiplier={1.2}
            style={styles.position}
          >
            {Math.min(pageIndex + 1, items.length)} / {items.length}
          </Text>
          <IconButton
            icon={ChevronRight}
            size={16}
            color="onScrim"
            label={t('next')}
            onPress={() => scrollByPages(1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { position: 'absolute', right: 16, bottom: 2 },
  pagerBackground: { position: 'absolute', top: 10, bottom: 10, left: 10, right: 10 },
  position: { marginHorizontal: -12, pointerEvents: 'none' },
});
