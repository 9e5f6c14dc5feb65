import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentsService } from '../services';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const documents: DocumentsService = {
  pickDocument: async (mimeTypes) => {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    return assets?.[0] ? { name: assets[0].name, blob: new File(assets[0].uri) } : null;
  },

  // The file outlives the share sheet, because the receiving app may read it later.
  saveDocument: async ({ name, mimeType, content }) => {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },

  removeCopies: () => {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
