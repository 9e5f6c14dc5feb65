import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentsService } from '../services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where Expo's modules copy picked files and converted photos. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const documents: DocumentsService = {
  pickDocument: async (mimeTypes) => {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    return assets?.[0] ? { name: assets[0].name, blob: new File(assets[0].uri) } : null;
  },

  // The file outlives the share sheet, because the receiving app may read it later.
  saveDocument: async ({ name, mimeType, content }) => {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },

  removeCopies: () => {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
