export function getPhotoPath(photoId: string): string {
  return `/api/photos/${photoId}`;
}
