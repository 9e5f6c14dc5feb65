import { Linking, Share } from 'react-native';
import type { SystemService } from '../services';

export const system: SystemService = {
  dialNumber: async (phoneNumber) => {
    try {
      await Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`);
      return true;
    } catch {
      return false;
    }
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: async () => {
    await Linking.openSettings();
    return true;
  },
  shareLink: async ({ message, url }) => {
    // Android ignores Share's `url` field.
    await Share.share({ message: `${message}\n${url}` });
    return true;
  },
};
