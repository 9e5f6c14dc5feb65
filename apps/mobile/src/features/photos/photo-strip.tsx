import { useState } from 'react';
import { Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Strip } from '../../ui/strip';
import { getPhotoPath } from './photo-path';
import { PhotoViewer } from './photo-viewer';
import { usePhotoStrings } from './strings';

interface PhotoStripProps {
  photoIds: readonly string[];
  isPrivate?: boolean;
  /** The side of a thumbnail in points. Three of the default size fit a 320-point screen. */
  size?: number;
  /** Scrolls sideways within its own gutters instead of wrapping. */
  scroll?: boolean;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip({ photoIds, isPrivate = false, size = 90, scroll = false }: PhotoStripProps) {
  const t = usePhotoStrings();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoIds.length === 0) return null;

  const thumbnails = photoIds.map((photoId, index) => (
    <Pressable
      key={photoId}
      aria-label={t('open', { number: index + 1 })}
      onPress={() => setOpenIndex(index)}
    >
      <Picture path={getPhotoPath(photoId)} width={size} isPrivate={isPrivate} />
    </Pressable>
  ));

  return (
    <>
      {scroll ? (
        <Strip>{thumbnails}</Strip>
      ) : (
        <Row wrap gap={8}>
          {thumbnails}
        </Row>
      )}
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          isPrivate={isPrivate}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
