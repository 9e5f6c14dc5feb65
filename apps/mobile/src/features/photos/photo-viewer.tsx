import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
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
import { ZoomedPhoto } from './zoomed-photo';

/** ScrollView zooms by pinch on iOS only. */
const MAX_PINCH_SCALE = 3;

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
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string>();
  const isZoomed = zoomedPhotoId !== undefined;
  const pageHeight = height - insets.top - insets.bottom - 2 * TOUCH_TARGET;

  function showPage(index: number) {
    const wrappedIndex = (index + photoIds.length) % photoIds.length;
    pagerRef.current?.scrollTo({ x: wrappedIndex * width, animated: false });
  }

  function turnPage(step: 1 | -1) {
    setZoomedPhotoId(undefined);
    showPage(pageIndex + step);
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
          <Row justify="space-between" paddingX={4}>
            <Button
              size="small"
              variant="text"
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
              onPress={() => setZoomedPhotoId(isZoomed ? undefined : photoIds[pageIndex])}
            />
            <IconButton icon={X} label={tUi('close')} onPress={onClose} />
          </Row>
          <Stack flex>
            <ScrollView
              ref={pagerRef}
              horizontal
              pagingEnabled
              aria-hidden={isZoomed}
              tabIndex={isZoomed ? -1 : 0}
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={32}
              onContentSizeChange={() => showPage(pageIndex)}
              onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
            >
              {photoIds.map((photoId, index) => (
                <ScrollView key={photoId} maximumZoomScale={MAX_PINCH_SCALE} style={{ width }}>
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
            {isZoomed && (
              <Stack background="background" style={StyleSheet.absoluteFill}>
                <ZoomedPhoto
                  path={getPhotoPath(zoomedPhotoId)}
                  label={t('photo', { number: pageIndex + 1 })}
                  isPrivate={isPrivate}
                  viewportWidth={width}
                  viewportHeight={pageHeight}
                />
              </Stack>
            )}
          </Stack>
          {photoIds.length > 1 && (
            <Row justify="center" gap={8}>
              <IconButton icon={ChevronLeft} label={tUi('previous')} onPress={() => turnPage(-1)} />
              <Text bold tabular aria-live="polite">
                {pageIndex + 1} / {photoIds.length}
              </Text>
              <IconButton icon={ChevronRight} label={tUi('next')} onPress={() => turnPage(1)} />
            </Row>
          )}
        </Stack>
      </DarkTheme>
    </ModalLayer>
  );
}
