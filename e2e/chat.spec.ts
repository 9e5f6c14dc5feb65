import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createJpeg } from '@mall/dev-server/fixtures/photos';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { TestServer } from '@mall/dev-server/testing/test-server';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, setPermissions, signIn, test } from './support/index.ts';

function getMessageField(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

async function sendMessage(page: Page, text: string) {
  await getMessageField(page).fill(text);
  await getMessageField(page).press('Enter');
}

async function listStoredTexts({ db }: TestServer) {
  const messages = await db.selectFrom('chatMessages').select('text').orderBy('sequence').execute();
  return messages.map((message) => message.text);
}

test('acceptance 9: with the camera denied, chat sends text and the photo button explains that access is off', async ({
  page,
  server,
}) => {
  await signIn(page, await createUser(server.context));
  await setPermissions(page, { camera: 'denied', photoLibrary: 'denied' });
  await page.goto('/my');
  await page.getByRole('button', { name: 'Chat with a consultant' }).click();

  await sendMessage(page, 'Where is my parcel?');
  await expect(page.getByText('You are number 1 in the queue')).toBeVisible();
  expect(await listStoredTexts(server)).toEqual(['Where is my parcel?']);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByText('Camera access is off.')).toBeVisible();
});

test('a member and a consultant talk from two browsers', async ({ page, server, openSecondBrowser }) => {
  const member = await createUser(server.context);
  const product = await createProduct(server.context);
  const order = await createOrder(server.context, member, [{ productId: product.id }]);
  await server.db
    .insertInto('chatSavedReplies')
    .values({ title: 'Greeting', text: 'Happy to help.' })
    .execute();
  const staffPage = await openSecondBrowser({ viewport: { width: 1440, height: 900 } });
  await signIn(staffPage, await createUser(server.context, { role: 'consultant', name: 'Sujin' }));
  await staffPage.goto('/staff/chats');
  await signIn(page, member);
  await page.goto(`/chat?productId=${product.id}`);

  await sendMessage(page, 'It arrived scratched');
  await staffPage.getByText('It arrived scratched').click();
  await expect(staffPage.getByRole('log').getByText(product.title)).toBeVisible();
  await expect(staffPage.getByText(order.number)).toBeVisible();
  await staffPage.getByRole('button', { name: 'Take chat' }).click();
  await expect(page.getByText('Sujin joined the chat')).toBeVisible();
  await expect(page.getByText(/^Read ·/)).toBeVisible();

  // Until the composer shows, the only button of this name is the side menu's.
  await expect(getMessageField(staffPage)).toBeVisible();
  await staffPage.getByRole('button', { name: 'Saved replies' }).last().click();
  await staffPage.getByRole('button', { name: /Greeting/ }).click();
  await getMessageField(staffPage).press('End');
  await getMessageField(staffPage).pressSequentially(' A photo?');
  await expect(page.getByText('The consultant is typing…')).toBeVisible();
  await getMessageField(staffPage).press('Enter');
  await expect(page.getByText('Happy to help. A photo?')).toBeVisible();

  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'scratch.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(staffPage.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await expectAccessible(staffPage);

  await staffPage.getByRole('button', { name: 'End chat' }).click();
  await staffPage.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByText('The chat has ended')).toBeInViewport();
});

test('typing Hangul and pressing Enter sends one whole message', async ({ page, server }) => {
  await signIn(page, await createUser(server.context));
  await page.goto('/chat');
  await getMessageField(page).fill('안녕하세');
  const input = await page.context().newCDPSession(page);
  await input.send('Input.imeSetComposition', { text: '요', selectionStart: 1, selectionEnd: 1 });

  // A Korean input method reports one press of Enter twice: as the key that ends the composition, then as itself.
  await input.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await input.send('Input.insertText', { text: '요' });
  await page.keyboard.press('Enter');

  await expect(getMessageField(page)).toHaveValue('');
  await sendMessage(page, '다음');
  await expect.poll(() => listStoredTexts(server)).toEqual(['안녕하세요', '다음']);
});

test('unsent messages survive a restart and go out in order from another screen', async ({
  page,
  server,
}) => {
  await signIn(page, await createUser(server.context));
  await page.route('**/api/chat/messages', (route) => route.abort());
  await page.goto('/chat');
  await sendMessage(page, 'First');
  await sendMessage(page, 'Second');
  await expect(page.getByText('Second')).toBeVisible();

  await page.goto('/health');
  await page.unrouteAll();
  await page.goto('/');
  await expect.poll(() => listStoredTexts(server)).toEqual(['First', 'Second']);
});

test('signing out wipes unsent messages', async ({ page, server }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, await createUser(server.context));
  await page.route('**/api/chat/messages', (route) =>
    route.fulfill({ status: 500, json: { code: 'internalError', message: '' } }),
  );
  await page.goto('/chat');
  await sendMessage(page, 'Confidential');
  await expect.poll(readStorage).toContain('Confidential');

  await page.goto('/my');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(readStorage).not.toContain('Confidential');
});

test('without a socket, chat polls every 15 seconds', async ({ page, server }) => {
  const member = await createUser(server.context);
  await signIn(page, member);
  await page.routeWebSocket('**/api/socket*', (socket) => socket.close());
  await page.clock.install();
  await page.goto('/chat');
  await sendMessage(page, 'Hello');
  await expect(page.getByText('You are number 1 in the queue')).toBeVisible();

  const consultant = await createUser(server.context, { role: 'consultant', name: 'Sujin' });
  const thread = await server.db.selectFrom('chatThreads').select('id').executeTakeFirstOrThrow();
  await server.request('POST', `/api/staff/chat/threads/${thread.id}/take`, { as: consultant });
  await page.clock.fastForward(15_000);
  await expect(page.getByText('Sujin joined the chat')).toBeVisible();

  await server.request('POST', `/api/staff/chat/threads/${thread.id}/messages`, {
    as: consultant,
    body: { text: 'Hi there' },
  });
  await page.clock.fastForward(15_000);
  await expect(page.getByText('Hi there')).toBeVisible();
});
