import { usePermission } from '../../platform/device';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { DraftPhotos } from './draft-photos';
import { PhotoButton } from './photo-button';
import { AccessOffNotice } from './photo-source-sheet';
import { usePhotoStrings } from './strings';
import type { PhotoDraft } from './use-photo-draft';

/** The photo field of a form. Without access to the camera and the library, one line replaces its button. */
export function PhotoPicker({ draft }: { draft: PhotoDraft }) {
  const t = usePhotoStrings();
  const states = [usePermission('camera').state, usePermission('photoLibrary').state];
  const isAccessOff = states.every((state) => state === 'denied' || state === 'unavailable');
  const hasUnsentPhoto = draft.photos.some((photo) => photo.id === undefined && photo.progress === undefined);

  return (
    <Stack gap={12}>
      {isAccessOff ? <AccessOffNotice source="all" /> : <PhotoButton showsLabel draft={draft} />}
      <DraftPhotos draft={draft} />
      {hasUnsentPhoto && <Notice tone="warning" message={t('notReady')} />}
    </Stack>
  );
}
