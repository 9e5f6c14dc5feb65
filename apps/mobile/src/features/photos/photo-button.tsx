import { MAX_PHOTO_COUNT } from '@mall/core/contract/photos';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { showToast } from '../../ui/toast';
import { PhotoSourceSheet } from './photo-source-sheet';
import { usePhotoStrings } from './strings';
import type { PhotoDraft } from './use-photo-draft';

/** Stays when access is denied, and then explains that. */
export function PhotoButton({ draft, showsLabel = false }: { draft: PhotoDraft; showsLabel?: boolean }) {
  const t = usePhotoStrings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    if (draft.remainingCount > 0) setIsSheetOpen(true);
    else showToast(t('limit', { count: MAX_PHOTO_COUNT }), { isError: true });
  }

  return (
    <>
      {showsLabel ? (
        <Button
          variant="outline"
          icon={Camera}
          label={`${t('add')} ${draft.photos.length}/${MAX_PHOTO_COUNT}`}
          onPress={openSheet}
        />
      ) : (
        <IconButton icon={Camera} color="textMuted" label={t('add')} onPress={openSheet} />
      )}
      <PhotoSourceSheet
        visible={isSheetOpen}
        maxCount={draft.remainingCount}
        onPick={draft.add}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
