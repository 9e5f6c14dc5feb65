import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkTheme } from '../../ui/dark-theme';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { ModalLayer } from '../../ui/overlay-host';
import { Picture } from '../../ui/picture';
import { useUiStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { getPhotoPath } from './photo-path';
import { usePhotoStrings } from './strings';

const MAX_ZOOM_SCALE = 3;

interface PhotoViewerProps {
  photoIds: readonly string[];
  initialIndex: number;
  isPrivate: boolean;
  onClose: () => void;
}

export function PhotoViewer({ photoIds, initialIndex, isPrivate, onClose }: PhotoViewerProps) {
  const t = usePhotoStrings();
  const tUi = useUiStrings();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const pagerRef = useRef<ScrollViewInstance>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const pageHeight = height - insets.top - insets.bottom - 2 * TOUCH_TARGET;

  function showPage(index: number) {
    const wrappedIndex = (index + photoIds.length) % photoIds.length;
    pagerRef.current?.scrollTo({ x: wrappedIndex * width, animated: false });
  }

  return (
    <ModalLayer label={t('viewer')} onClose={onClose}>
      <DarkTheme>
        <Stack
          flex
          background="background"
          onAccessibilityEscape={onClose}
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <Row justify="flex-end" paddingX={4}>
            <IconButton icon={X} label={tUi('close')} onPress={onClose} />
          </Row>
          <ScrollView
            ref={pagerRef}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={32}
            onContentSizeChange={() => showPage(pageIndex)}
            onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
          >
            {photoIds.map((photoId, index) => (
              <ScrollView key={photoId} maximumZoomScale={MAX_ZOOM_SCALE} style={{ width }}>
                <Picture
                  path={getPhotoPath(photoId)}
                  label={t('photo', { number: index + 1 })}
                  width={width}
                  aspectRatio={width / pageHeight}
                  fit="contain"
                  radius="none"
                  isPrivate={isPrivate}
                />
              </ScrollView>
            ))}
          </ScrollView>
          {photoIds.length > 1 && (
            <Row justify="center" gap={8}>
              <IconButton
                icon={ChevronLeft}
                label={tUi('previous')}
                onPress={() => showPage(pageIndex - 1)}
              />
              <Text bold tabular aria-live="polite">
                {pageIndex + 1} / {photoIds.length}
              </Text>
              <IconButton icon={ChevronRight} label={tUi('next')} onPress={() => showPage(pageIndex + 1)} />
            </Row>
          )}
        </Stack>
      </DarkTheme>
    </ModalLayer>
  );
}
