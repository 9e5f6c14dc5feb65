import { policyKindSchema } from '@mall/core/contract/policies';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { insertDefaultPolicies } from './default-policies.ts';

const server = await startTestServer({
  environment: { MALL_PHONE: '1588-0000', MALL_REPRESENTATIVE: '김대표' },
});
afterAll(server.close);

const merchandiser = await createUser(server.context, { role: 'merchandiser' });

async function getPolicy(kind, query) {
  return (await server.request('GET', `/api/policies/${kind}`, { query })).json();
}

function publishPolicy(policy, koreanText) {
  return server.request('PUT', `/api/staff/policies/${policy.kind}`, {
    as: merchandiser,
    body: { ...policy, koreanText },
  });
}

test.each(policyKindSchema.options)('a guest reads the default %s policy in both languages', async (kind) => {
  const { koreanText, englishText } = await getPolicy(kind, { version: 1 });
  expect(koreanText).toMatch(/^## .*[가-힣]/);
  expect(englishText.split('\n')).toHaveLength(koreanText.split('\n').length);
});

test('publishing keeps the earlier version readable', async () => {
  const original = await getPolicy('terms');
  await publishPolicy(original, '새 약관');
  expect(await getPolicy('terms')).toMatchObject({ version: 2, koreanText: '새 약관' });
  expect(await getPolicy('terms', { version: 1 })).toEqual(original);
});

test('the second of two concurrent edits is refused', async () => {
  const policy = await getPolicy('returns');
  const responses = await Promise.all([publishPolicy(policy, '첫째'), publishPolicy(policy, '둘째')]);
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

test('saving an unchanged text publishes no version', async () => {
  const policy = await getPolicy('marketing');
  expect((await publishPolicy(policy, policy.koreanText)).json()).toEqual(policy);
});

test('a restart keeps an edited policy', async () => {
  await publishPolicy(await getPolicy('reviews'), '우리 몰의 리뷰 정책');
  await insertDefaultPolicies(server.context);
  expect(await getPolicy('reviews')).toMatchObject({ koreanText: '우리 몰의 리뷰 정책' });
});

test("the mall's details come from the settings", async () => {
  const response = await server.request('GET', '/api/mall');
  expect(response.json()).toMatchObject({
    phone: '1588-0000',
    representative: '김대표',
    privacyOfficer: '김대표',
  });
});
