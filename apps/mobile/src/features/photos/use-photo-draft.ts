import { MAX_PHOTO_COUNT } from '@mall/core/contract/photos';
import { create } from 'zustand';
import { ApiError, hasErrorCode, isTransientError } from '../../platform/api';
import { createAccountStore } from '../../platform/session';
import { showErrorToast, showToast } from '../../ui/toast';
import { usePhotoStrings } from './strings';
import { uploadPhoto } from './upload-photo';

/** A file on this device until it is uploaded, and the server's id from then on. */
type StoredPhoto = { uri: string; id?: undefined } | { uri?: string; id: string };

/** `progress` is set only during an upload, so a photo with neither it nor an `id` was not sent. */
type DraftPhoto = StoredPhoto & { progress?: number };

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;

const useStoredDrafts = createAccountStore<Partial<Record<string, StoredPhoto[]>>>('photo-drafts', {});
const useProgressByUri = create<Partial<Record<string, number>>>(() => ({}));

// The draft may have been cleared while the upload ran.
function updateDraft(draftKey: string, update: (photos: StoredPhoto[]) => StoredPhoto[]) {
  const photos = useStoredDrafts.getState()[draftKey];
  if (photos) useStoredDrafts.setState({ [draftKey]: update(photos) });
}

async function sendPhoto(draftKey: string, uri: string) {
  const setProgress = (progress: number | undefined) => useProgressByUri.setState({ [uri]: progress });
  setProgress(0);
  try {
    const id = await uploadPhoto(uri, setProgress);
    updateDraft(draftKey, (photos) => photos.map((photo) => (photo.uri === uri ? { uri, id } : photo)));
  } catch (error) {
    const isUnreadable = !(error instanceof ApiError);
    if (isUnreadable || hasErrorCode(error, 'invalidImage', 'photoTooLarge')) {
      updateDraft(draftKey, (photos) => photos.filter((photo) => photo.uri !== uri));
    }
    if (isUnreadable) showToast(usePhotoStrings.translate('unreadable'), { isError: true });
    else if (!isTransientError(error)) showErrorToast(error);
  } finally {
    setProgress(undefined);
  }
}

/**
 * The photos of one form or composer, stored on the device under `draftKey`. Each is uploaded when it is added.
 * `initialPhotoIds` are those of a record that is being edited.
 */
export function usePhotoDraft(draftKey: string, initialPhotoIds: readonly string[] = []) {
  const storedPhotos = useStoredDrafts((drafts) => drafts[draftKey]);
  const progressByUri = useProgressByUri();
  const initialPhotos = initialPhotoIds.map((id): StoredPhoto => ({ id }));
  const photos = (storedPhotos ?? initialPhotos).map((photo): DraftPhoto =>
    photo.id === undefined ? { ...photo, progress: progressByUri[photo.uri] } : photo,
  );
  const photoIds = photos.flatMap((photo) => photo.id ?? []);

  function editPhotos(update: (current: StoredPhoto[]) => StoredPhoto[]) {
    useStoredDrafts.setState((drafts) => ({ [draftKey]: update(drafts[draftKey] ?? initialPhotos) }));
  }

  return {
    photos,
    photoIds,
    /** False while a photo is uploading or was not sent. */
    isReady: photoIds.length === photos.length,
    remainingCount: MAX_PHOTO_COUNT - photos.length,
    add: (uris: string[]) => {
      editPhotos((current) => [...current, ...uris.map((uri) => ({ uri }))].slice(0, MAX_PHOTO_COUNT));
      for (const uri of uris) void sendPhoto(draftKey, uri);
    },
    resend: (uri: string) => sendPhoto(draftKey, uri),
    remove: (removedIndex: number) =>
      editPhotos((current) => current.filter((_photo, index) => index !== removedIndex)),
    clear: () => void useStoredDrafts.setState({ [draftKey]: undefined }),
  };
}
