import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentsService } from '../services';

export const documents: DocumentsService = {
  pickDocument: async (mimeTypes) => {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, blob: file } : null;
  },

  saveDocument: ({ name, mimeType, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  // A download leaves no copy in the app.
  removeCopies: () => undefined,
};
