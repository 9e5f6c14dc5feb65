import { useRef, type ComponentProps } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { Picture } from '../../ui/picture';

const ZOOM_SCALE = 2.5;
const CENTER_OFFSET_RATIO = (ZOOM_SCALE - 1) / 2;

interface ZoomedPhotoProps extends Pick<ComponentProps<typeof Picture>, 'path' | 'label' | 'isPrivate'> {
  viewportWidth: number;
  viewportHeight: number;
}

/** A photo larger than its viewport, centred at first. Android's ScrollView has one axis, so two are nested. */
export function ZoomedPhoto({ viewportWidth, viewportHeight, ...pictureProps }: ZoomedPhotoProps) {
  const verticalRef = useRef<ScrollViewInstance>(null);
  const horizontalRef = useRef<ScrollViewInstance>(null);

  return (
    <ScrollView
      ref={verticalRef}
      onContentSizeChange={() =>
        verticalRef.current?.scrollTo({ y: viewportHeight * CENTER_OFFSET_RATIO, animated: false })
      }
    >
      <ScrollView
        ref={horizontalRef}
        horizontal
        tabIndex={0}
        onContentSizeChange={() =>
          horizontalRef.current?.scrollTo({ x: viewportWidth * CENTER_OFFSET_RATIO, animated: false })
        }
      >
        <Picture
          {...pictureProps}
          width={viewportWidth * ZOOM_SCALE}
          aspectRatio={viewportWidth / viewportHeight}
          fit="contain"
          radius="none"
        />
      </ScrollView>
    </ScrollView>
  );
}
