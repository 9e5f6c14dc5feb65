import { expect, jest, test } from '@jest/globals';
import * as Contacts from 'expo-contacts/legacy';
import { deniedResponse, permissionCases } from '../../../../testing/permission-responses';
import { contacts } from './contacts';

jest.mock('expo-contacts/legacy', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  presentContactPickerAsync: jest.fn(),
}));

const library = jest.mocked(Contacts);

test.each(permissionCases)('the permission is $state when $description', async ({ response, state }) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  expect(await contacts.getPermission()).toBe(state);
});

test('a refused prompt answers denied even if the system can ask again', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ ...deniedResponse, canAskAgain: true });
  expect(await contacts.requestPermission()).toBe('denied');
});

test("the picker gives the contact's name and numbers", async () => {
  library.presentContactPickerAsync.mockResolvedValue({
    id: '1',
    contactType: 'person',
    name: '김영희',
    phoneNumbers: [{ label: 'mobile', number: '010-5550-0101' }, { label: 'home' }],
  });
  expect(await contacts.pickContact()).toEqual({ name: '김영희', phoneNumbers: ['010-5550-0101'] });
});

test('a cancelled picker gives null', async () => {
  library.presentContactPickerAsync.mockResolvedValue(null);
  expect(await contacts.pickContact()).toBeNull();
});

test('a picker failure reaches the caller', async () => {
  library.presentContactPickerAsync.mockRejectedValue(new Error('Picker already open'));
  await expect(contacts.pickContact()).rejects.toThrow('Picker already open');
});
