import { SolapiMessageService } from 'solapi';
import { expect, test, vi } from 'vitest';
import { createSolapiSmsSender } from './sms.ts';

const send = vi.hoisted(() => vi.fn());
vi.mock('solapi', () => ({
  SolapiMessageService: vi.fn(
    class {
      send = send;
    },
  ),
}));

const MESSAGE = { to: '01012345678', text: '[온샵] 인증번호는 123456입니다.' };

test('a text goes to SOLAPI with the credentials and the sender number', async () => {
  await createSolapiSmsSender('api-key', 'api-secret', '15880000').send(MESSAGE);

  expect(SolapiMessageService).toHaveBeenCalledWith('api-key', 'api-secret');
  expect(send).toHaveBeenCalledWith({ from: '15880000', ...MESSAGE });
});

test("SOLAPI's refusal rejects", async () => {
  send.mockRejectedValueOnce(new Error('NotEnoughBalance'));

  await expect(createSolapiSmsSender('api-key', 'api-secret', '15880000').send(MESSAGE)).rejects.toThrow(
    'NotEnoughBalance',
  );
});
