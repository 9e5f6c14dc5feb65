import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const consultant = await createUser(server.context, { role: 'consultant' });

async function sendRequest(method: 'GET' | 'POST' | 'PUT', path: string, body?: object) {
  return (await server.request(method, `/api/staff/chat/${path}`, { as: consultant, body })).json();
}

describe('opening hours', () => {
  test('a message after the new closing time gets the new after-hours reply', async () => {
    const hours = await sendRequest('GET', 'hours');
    await sendRequest('PUT', 'hours', {
      ...hours,
      closingMinute: 13 * 60,
      afterHoursMessage: '내일 답할게요',
    });

    const member = await createUser(server.context);
    const sent = await server.request('POST', '/api/chat/messages', {
      as: member,
      body: { text: '계세요?' },
    });
    const page = await server.request('GET', `/api/chat/threads/${sent.json().threadId}/messages`, {
      as: member,
    });
    expect(page.json().messages.at(-1)).toMatchObject({ kind: 'afterHours', text: '내일 답할게요' });
  });

  test('a stale version is refused', async () => {
    const hours = await sendRequest('GET', 'hours');
    await sendRequest('PUT', 'hours', hours);
    expect((await sendRequest('PUT', 'hours', hours)).code).toBe('versionConflict');
  });
});

describe('a saved reply', () => {
  test('is found by its edited text', async () => {
    const reply = await sendRequest('POST', 'saved-replies', { title: '인사', text: '안녕하세요' });
    await sendRequest('PUT', `saved-replies/${reply.id}`, { ...reply, text: 'Welcome back' });
    expect((await sendRequest('GET', 'saved-replies?search=welcome')).items).toMatchObject([
      { id: reply.id },
    ]);
  });

  test('refuses a stale version', async () => {
    const reply = await sendRequest('POST', 'saved-replies', { title: '배송', text: '곧 도착해요' });
    await sendRequest('PUT', `saved-replies/${reply.id}`, reply);
    expect((await sendRequest('PUT', `saved-replies/${reply.id}`, reply)).code).toBe('versionConflict');
  });
});
