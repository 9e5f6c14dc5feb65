/** Rejects for a `blob:` URI of an earlier page load. */
export async function createPhotoForm(uri: string): Promise<FormData> {
  const response = await fetch(uri);
  const form = new FormData();
  form.append('file', await response.blob(), 'photo.jpg');
  return form;
}
