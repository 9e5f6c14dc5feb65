import { uploadedPhotoSchema } from '@mall/core/contract/photos';
import { MutationObserver } from '@tanstack/react-query';
import { isTransientError } from '../../platform/api';
import { uploadForm } from '../../platform/api/upload-form';
import { queryClient } from '../../platform/query/query-client';
import { createPhotoForm } from './create-photo-form';

const MAX_RETRIES = 3;

/** Resolves to the photo's id. A failure without a verdict from the server is retried with backoff. */
export async function uploadPhoto(uri: string, onProgress: (fraction: number) => void): Promise<string> {
  const form = await createPhotoForm(uri);
  const upload = new MutationObserver(queryClient, {
    mutationFn: () => uploadForm('/api/photos', form, onProgress),
    retry: (retryCount, error) => retryCount < MAX_RETRIES && isTransientError(error),
  });
  return uploadedPhotoSchema.parse(await upload.mutate()).id;
}
