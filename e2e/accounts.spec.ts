import {
  createUserWithPassword,
  readResetLink,
  readVerificationCode,
  TEST_PASSWORD,
} from '@mall/dev-server/fixtures/accounts';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { revokeSessions } from '@mall/server/platform/sessions/sessions';
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  setPermissions,
  signIn,
  test,
} from './support/index.ts';

const NEW_PHONE = '01012345678';

async function verifyPhone(page, server, phone) {
  await getField(page, 'Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await getField(page, 'Verification code').waitFor();
  await getField(page, 'Verification code').fill(readVerificationCode(server.outbox, phone));
}

async function submitSignIn(page, email) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
}

test('acceptance 1: signing up with a new number puts the welcome coupons in the wallet', async ({
  page,
  server,
}) => {
  await createCoupon(server.context, { name: 'First order coupon', source: 'welcome', validDays: 30 });
  await createCoupon(server.context, { name: 'Second order coupon', source: 'welcome', validDays: 30 });

  await page.goto('/my');
  await getButton(page, 'Sign up').click();
  await verifyPhone(page, server, NEW_PHONE);
  await getField(page, 'Name').fill('김온샵');
  await getField(page, 'Email').fill('Kim@Example.com ');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await expectAccessible(page);
  await getButton(page, 'Create account').click();

  await getButton(page, '2 coupons').click();
  await expect(page.getByText('First order coupon')).toBeVisible();
  await expect(page.getByText('Second order coupon')).toBeVisible();
});

test('sign-in reports an unreachable server, then returns to the requested screen', async ({
  page,
  server,
}) => {
  const member = await createUserWithPassword(server.context);
  await page.goto('/account');
  await getField(page, 'Email').waitFor();

  await page.route('**/api/**', (route) => route.abort());
  await submitSignIn(page, member.email);
  await expect(page.getByText('Sign-in unavailable, try again')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
});

test('a member who forgot their email and password recovers both', async ({ page, server }) => {
  const member = await createUserWithPassword(server.context, { email: 'minjun@example.com' });
  await page.goto('/find-email');
  await verifyPhone(page, server, member.phone);
  await expect(page.getByText('You signed up as min***@example.com.')).toBeVisible();

  await getButton(page, 'Email me a reset link').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await server.runQueuedJobs();

  await page.goto(readResetLink(server.outbox, member.email).href);
  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Save and sign in').click();
  await page.getByRole('tab', { name: 'My' }).click();
  await expect(page.getByText(member.name)).toBeVisible();
});

test('the email typed at sign-in gets a reset link', async ({ page, server }) => {
  const { email } = await createUserWithPassword(server.context);
  await page.goto('/sign-in');
  await getField(page, 'Email').fill(email);

  await getButton(page, 'Reset password').click();
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await server.runQueuedJobs();

  expect(readResetLink(server.outbox, email).pathname).toBe('/reset-password');
});

test('a member changes their name and number, then signs out', async ({ page, server }) => {
  await signIn(page, await createUserWithPassword(server.context));
  await page.goto('/account');

  await page.getByRole('button', { name: /^Name/ }).click();
  await getField(page, 'Name').fill('이새봄');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Name 이새봄')).toBeVisible();

  await page.getByRole('button', { name: /^Mobile number/ }).click();
  await verifyPhone(page, server, NEW_PHONE);
  await expect(getButton(page, 'Mobile number 010-1234-5678')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByText('Sign up for welcome coupons')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

// The dev app's biometric prompt is the browser's confirm dialog, which Playwright dismisses by default.
test.describe('biometric login', () => {
  function acceptNextPrompt(page) {
    page.once('dialog', (dialog) => dialog.accept());
  }

  async function signInWithBiometricsOn(page, server) {
    const member = await createUserWithPassword(server.context);
    await submitSignIn(page, member.email);
    acceptNextPrompt(page);
    await getButton(page, 'Turn on').click();
    await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
    return member;
  }

  test.beforeEach(async ({ page }) => {
    await setPermissions(page, { biometrics: 'granted' });
    await page.goto('/account');
  });

  test('it unlocks the session until that is revoked, then falls back to the password', async ({
    page,
    server,
  }) => {
    const member = await signInWithBiometricsOn(page, server);

    await page.reload();
    await getButton(page, 'Use fingerprint or face').waitFor();
    acceptNextPrompt(page);
    await getButton(page, 'Use fingerprint or face').click();
    await expect(page.getByText(member.email)).toBeVisible();

    await page.reload();
    await getButton(page, 'Use fingerprint or face').waitFor();
    await revokeSessions(server.context, member.id);
    acceptNextPrompt(page);
    await getButton(page, 'Use fingerprint or face').click();
    await expect(page.getByText('Please sign in with your password.')).toBeVisible();
  });

  test('a newly enrolled fingerprint falls back to the password', async ({ page, server }) => {
    await signInWithBiometricsOn(page, server);
    await page.evaluate(() => {
      const { state } = JSON.parse(localStorage.getItem('dev-device'));
      localStorage.setItem('dev-device', JSON.stringify({ state: { ...state, protectedToken: null } }));
    });

    await page.reload();
    await expect(getField(page, 'Password')).toBeVisible();
    await expect(getButton(page, 'Use fingerprint or face')).toBeHidden();
  });

  test('a declined offer is not repeated', async ({ page, server }) => {
    const member = await createUserWithPassword(server.context);
    await submitSignIn(page, member.email);
    await getButton(page, 'No thanks').click();
    await revokeSessions(server.context, member.id);

    await page.goto('/account');
    await submitSignIn(page, member.email);
    await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
  });
});

test('a merchandiser grants a role and publishes a policy', async ({ page, server }) => {
  const member = await createUser(server.context, { name: '최은지' });
  await signIn(page, await createUser(server.context, { role: 'merchandiser' }));

  await page.goto(`/staff/members?search=${member.phone.slice(-4)}`);
  await page.getByText('최은지').click();
  await getButton(page, 'Change role').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Role/ }).click();
  await page.getByRole('radio', { name: /^Consultant/ }).click();
  await getButton(page.getByRole('dialog'), 'Change role').click();
  await expect(page.getByRole('main').getByText('Consultant')).toBeVisible();

  await page.goto('/staff/policies/returns');
  await getField(page, 'English text').fill('## Free returns\n- Within 30 days');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved')).toBeVisible();
  await getButton(page, 'View as a shopper').click();
  await expect(page.getByRole('heading', { name: 'Free returns' })).toBeVisible();
});
