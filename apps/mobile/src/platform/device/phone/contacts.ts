// The legacy picker returns the contact's fields. The newer one returns an id that must be looked up,
// which fails on iOS when the user has shared only some contacts.
import {
  getPermissionsAsync,
  presentContactPickerAsync,
  requestPermissionsAsync,
  type Contact,
} from 'expo-contacts/legacy';
import { toPermissionState, toPromptResult } from '../permission-state';
import type { ContactsService } from '../services';

export const contacts: ContactsService = {
  getPermission: async () => toPermissionState(await getPermissionsAsync()),
  requestPermission: async () => toPromptResult(await requestPermissionsAsync()),
  pickContact: async () => {
    // Partial, because iOS omits every empty field, including `name`.
    const contact: Partial<Contact> | null = await presentContactPickerAsync();
    if (!contact) return null;
    return {
      name: contact.name ?? '',
      phoneNumbers: contact.phoneNumbers?.flatMap((phone) => phone.number ?? []) ?? [],
    };
  },
};
