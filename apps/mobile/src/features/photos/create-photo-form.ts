declare global {
  interface FormData {
    /** React Native's XMLHttpRequest streams such a part from the file at `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export function createPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
  return Promise.resolve(form);
}
