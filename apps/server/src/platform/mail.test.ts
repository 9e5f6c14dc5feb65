import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { createSmtpMailSender } from './mail.ts';

const PASSWORD = 'p@ss/word';
const MESSAGE = { to: 'kim@example.com', subject: '비밀번호 재설정', text: '새 비밀번호를 정해 주세요' };

const deliveries = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === PASSWORD ? null : new Error('Wrong password'), { user: username });
  },
  async onData(stream, { envelope }, callback) {
    deliveries.push({ envelope, source: await text(stream) });
    callback();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

function createSender(password) {
  const smtpUrl = `smtp://mall:${encodeURIComponent(password)}@127.0.0.1:${listener.address().port}`;
  return createSmtpMailSender(smtpUrl, '온샵 <no-reply@example.com>');
}

test('a mail reaches the SMTP server with its Hangul intact', async () => {
  await createSender(PASSWORD).send(MESSAGE);

  const [{ envelope, source }] = deliveries;
  expect(envelope).toMatchObject({
    mailFrom: { address: 'no-reply@example.com' },
    rcptTo: [{ address: MESSAGE.to }],
  });
  expect(source).toContain(`=?UTF-8?B?${Buffer.from(MESSAGE.subject).toString('base64')}?=`);
  expect(source).toContain(Buffer.from(MESSAGE.text).toString('base64'));
});

test('a refused login rejects', async () => {
  await expect(createSender('wrong').send(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});
