import { Linking } from 'react-native';
import type { SystemService } from '../services';

export const system: SystemService = {
  dialNumber: async (phoneNumber) => {
    await Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`);
    return true;
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Promise.resolve(false),
  shareLink: async ({ message, url }) => {
    if (!('share' in navigator)) return false;
    try {
      await navigator.share({ text: message, url });
      return true;
    } catch (error) {
      // AbortError means that the user closed the share sheet.
      return error instanceof DOMException && error.name === 'AbortError';
    }
  },
};
