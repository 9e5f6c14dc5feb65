import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { documents } from './documents';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function saveOrders() {
  await documents.saveDocument({
    name: 'orders.csv',
    mimeType: 'text/csv',
    content: new TextEncoder().encode('a,b').buffer,
  });
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

test('a picked document keeps its original name', async () => {
  const assets = [{ name: '상품.csv', uri: 'file:///cache/1234.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect((await documents.pickDocument(['text/csv']))?.name).toBe('상품.csv');
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pickDocument(['text/csv'])).toBeNull();
});

test('saving shares a file with the content', async () => {
  const file = await saveOrders();
  expect(await file.text()).toBe('a,b');
});

test('a sharing failure reaches the caller', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is in progress'));
  await expect(saveOrders()).rejects.toThrow('in progress');
});

test('removeCopies deletes saved files', async () => {
  const file = await saveOrders();
  documents.removeCopies();
  expect(file.exists).toBe(false);
});

test('removeCopies deletes picked photos', () => {
  const file = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  file.create({ intermediates: true });
  documents.removeCopies();
  expect(file.exists).toBe(false);
});
