import type { ContactsService, PickedContact } from '@mall/mobile/src/platform/device';
import { useDevStrings } from '../strings';
import { promptChoice } from './choice-sheet';
import { createSwitchedPermission } from './dev-device';

// Made-up people, with numbers in the forms that real address books hold.
const contacts: PickedContact[] = [
  { name: '김영희', phoneNumbers: ['010-5550-0101'] },
  { name: '박철수', phoneNumbers: ['+82 10-5550-0102'] },
  { name: '엄마', phoneNumbers: ['02-555-0103', '01055500103'] },
  { name: '이민지', phoneNumbers: ['010 5550 0104', '010 5550 0105'] },
  { name: '동네 세탁소', phoneNumbers: [] },
];

export const addressBook: ContactsService = {
  ...createSwitchedPermission('contacts'),
  pickContact: async () => {
    const choices = contacts.map((contact) => ({
      contact,
      title: contact.name,
      description: contact.phoneNumbers.join(', '),
    }));
    const choice = await promptChoice(useDevStrings.translate('addressBook'), choices);
    return choice?.contact ?? null;
  },
};
