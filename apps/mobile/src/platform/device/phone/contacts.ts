// The legacy picker returns the contact's fields. The newer one returns an id that must be looked up,
// which fails on iOS when the user has shared only some contacts.
import {
  getPermissionsAsync,
  presentContactPickerAsync,
  requestPermissionsAsync,
} from 'expo-contacts/legacy';
import { toPermissionState, toPromptResult } from '../permission-state';
import type { ContactsService } from '../services';

export const contacts: ContactsService = {
  getPermission: async () => toPermissionState(await getPermissionsAsync()),
  requestPermission: async () => toPromptResult(await requestPermissionsAsync()),
  pickContact: async () => {
    const contact = await presentContactPickerAsync();
    if (!contact) return null;
    // Despite its type, `name` is absent for a contact saved without one.
    return {
      name: contact.name || '',
      phoneNumbers: contact.phoneNumbers?.flatMap((phone) => phone.number ?? []) ?? [],
    };
  },
};
