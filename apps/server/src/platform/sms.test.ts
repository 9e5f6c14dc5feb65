import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createSolapiSmsSender } from './sms.ts';

// SOLAPI's own SDK runs, and sends through the global fetch.
const fetchMock = vi.fn();
beforeEach(() => {
  vi.stubGlobal('fetch', fetchMock);
});
afterAll(() => vi.unstubAllGlobals());

const MESSAGE = { to: '01000000001', text: '[온샵] 인증번호는 123456입니다.' };

const sender = createSolapiSmsSender('api-key', 'api-secret', '1588-0000');

function mockReply(failedMessageList) {
  const count = { total: 1, registeredFailed: failedMessageList.length };
  fetchMock.mockResolvedValueOnce(Response.json({ groupInfo: { count }, failedMessageList }));
}

test('a text is sent signed, from the sender number', async () => {
  mockReply([]);
  await sender.send(MESSAGE);

  const [, { headers, body }] = fetchMock.mock.lastCall;
  expect(headers.Authorization).toMatch(/^HMAC-SHA256 apiKey=api-key,/);
  expect(JSON.parse(body).messages).toMatchObject([{ from: '15880000', ...MESSAGE }]);
});

test('a refused API key rejects', async () => {
  fetchMock.mockResolvedValueOnce(
    Response.json({ errorCode: 'InvalidApiKey', errorMessage: 'Invalid key' }, { status: 403 }),
  );
  await expect(sender.send(MESSAGE)).rejects.toThrow('Invalid key');
});

test('a message that SOLAPI does not register rejects, although the status is 200', async () => {
  mockReply([{ to: MESSAGE.to, statusMessage: 'Unregistered sender' }]);
  await expect(sender.send(MESSAGE)).rejects.toMatchObject({ name: 'MessageNotReceivedError' });
});
