import assert from 'node:assert/strict';
import { getKstDay } from '@mall/core/time/kst';
import { sendResetMailJob } from '@mall/server/features/accounts/reset-password';
import {
  createUserWithPassword,
  generatePhone,
  readResetLink,
  readVerificationCode,
  TEST_PASSWORD,
} from '../fixtures/accounts.ts';
import { SAMPLE_ADDRESS } from '../fixtures/addresses.ts';
import { createUser } from '../fixtures/users.ts';
import { REASON_BODY, type Walk } from './walk.ts';

async function verifyPhone({ server, asGuest }: Walk, phone: string) {
  const { verificationId } = await asGuest('POST /api/phone-verifications', { body: { phone } });
  const code = readVerificationCode(server.outbox, phone);
  await asGuest('POST /api/phone-verifications/confirm', { body: { verificationId, code } });
  return { verificationId };
}

async function walkCredentials(walk: Walk) {
  const { server, context, asGuest, createCaller } = walk;
  const signUpProof = await verifyPhone(walk, generatePhone());
  const email = `${signUpProof.verificationId}@example.com`;
  const password = TEST_PASSWORD;
  const consents = {
    age14: true,
    terms: true,
    privacy: true,
    marketing: true,
    nightMarketing: false,
  } as const;
  await asGuest('POST /api/accounts', {
    body: { ...signUpProof, name: '김가입', email, password, consents },
  });

  const lookupProof = await verifyPhone(walk, walk.member.phone);
  await asGuest('POST /api/email-lookups', { body: lookupProof });
  await asGuest('POST /api/email-lookups/password-reset', { body: lookupProof });
  await asGuest('POST /api/password-resets', { body: { email } });
  await sendResetMailJob.handle(context, { email });
  const resetToken = readResetLink(server.outbox, email).searchParams.get('token');
  assert.ok(resetToken, 'The reset link has no token');
  await asGuest('POST /api/password-resets/confirm', { body: { token: resetToken, password } });

  const { token } = await asGuest('POST /api/session', { body: { email, password } });
  assert.ok(token, 'Signing in returned no token');
  const asOwner = createCaller({ token });
  const phoneProof = await verifyPhone(walk, generatePhone());
  await asOwner('PUT /api/account/phone', { body: phoneProof });
  const { items: sessions } = await asOwner('GET /api/sessions');
  await asOwner('DELETE /api/sessions/{id}', { params: sessions.find(({ isCurrent }) => !isCurrent) });
  await asOwner('PUT /api/account/password', {
    body: { currentPassword: password, newPassword: `${password} staple` },
  });
  await asOwner('DELETE /api/sessions');
  await asOwner('DELETE /api/session');
}

async function walkProfile({ member, asMember }: Walk) {
  await asMember('GET /api/session');
  await asMember('GET /api/account');
  await asMember('PUT /api/account/name', { body: { name: member.name } });
  await asMember('PUT /api/account/marketing-consents', { body: { marketing: true, nightMarketing: false } });
  await asMember('PUT /api/account/biometric-login', { body: { biometricEnabled: false } });

  const address = await asMember('POST /api/addresses', { body: SAMPLE_ADDRESS });
  await asMember('GET /api/addresses');
  await asMember('PUT /api/addresses/{id}', { params: address, body: SAMPLE_ADDRESS });
  await asMember('DELETE /api/addresses/{id}', { params: address });
}

async function walkNotifications({ asMember }: Walk) {
  await asMember('GET /api/notifications');
  await asMember('GET /api/notifications/unread-count');
  await asMember('POST /api/notifications/read', { body: { firstSequence: 1, lastSequence: 20 } });
  await asMember('GET /api/notification-settings');
  await asMember('PUT /api/notification-settings/{kind}', {
    params: { kind: 'activity' },
    body: { isMuted: true },
  });
  await asMember('PUT /api/device-token');
  await asMember('DELETE /api/device-token');
}

async function walkMemberLookup({ context, member, asStaff }: Walk) {
  const queries = {
    newest: {},
    surname: { search: member.name.slice(0, 1) },
    email: { search: member.email },
    phone: { search: member.phone },
    'phone suffix': { search: member.phone.slice(-4) },
    role: { role: 'consultant' },
    day: { joinedOn: getKstDay(member.createdAt) },
  };
  for (const [variant, query] of Object.entries(queries))
    await asStaff('GET /api/staff/members', { variant, query });
  await asStaff('GET /api/staff/members/{id}', { params: member });

  const otherMember = await createUser(context);
  await asStaff('PUT /api/staff/members/{id}/role', { params: otherMember, body: { role: 'consultant' } });
  await asStaff('POST /api/staff/members/{id}/release-phone', { params: otherMember, body: REASON_BODY });
}

async function walkDeletion({ context, asMember, createCaller }: Walk) {
  await asMember('GET /api/account/deletion');
  const asLeavingMember = createCaller(await createUserWithPassword(context));
  await asLeavingMember('POST /api/account/deletion', { body: { currentPassword: TEST_PASSWORD } });
}

export async function walkAccounts(walk: Walk): Promise<void> {
  await walkCredentials(walk);
  await walkProfile(walk);
  await walkNotifications(walk);
  await walkMemberLookup(walk);
  await walkDeletion(walk);
}
