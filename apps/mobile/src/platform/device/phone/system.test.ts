import { expect, jest, test } from '@jest/globals';
import { Linking, Share } from 'react-native';
import { system } from './system';

test('dialing opens a tel: URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await system.dialNumber('1588 0000');
  expect(openUrl).toHaveBeenCalledWith('tel:15880000');
});

test('dialing reports a device with no dialer', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  expect(await system.dialNumber('1588-0000')).toBe(false);
});

test('a shared message contains the link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await system.shareLink({ message: 'Vacuum', url: 'https://mall.test/products/1' });
  expect(share).toHaveBeenCalledWith({ message: 'Vacuum\nhttps://mall.test/products/1' });
});
