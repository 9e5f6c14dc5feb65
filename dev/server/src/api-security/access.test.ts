import { topicKinds } from '@mall/core/contract/socket';
import { toMerged } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { createProduct } from '../fixtures/catalog.ts';
import { createLiveStream } from '../fixtures/live.ts';
import { createUser } from '../fixtures/users.ts';
import { startTestServer } from '../testing/test-server.ts';
import { connectTestSocket } from '../testing/test-socket.ts';
import { callOperation } from './call-operation.ts';
import { createRecordFactory } from './member-records.ts';
import { listOperations } from '../testing/operations.ts';
import { listOwnedFields, ownershipRules, STAFF_READABLE_FIELDS } from './ownership-rules.ts';
import { buildSampleInput } from './sample-input.ts';

const STAFF = ['consultant', 'merchandiser'];
const MEMBERS = ['owner', 'member', ...STAFF];
const EVERYONE = ['guest', ...MEMBERS];
const CALLERS_BY_ACCESS = {
  public: EVERYONE,
  member: MEMBERS,
  staff: STAFF,
  merchandiser: ['merchandiser'],
  signed: [],
};

const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '5' } });
afterAll(server.close);

const product = await createProduct(server.context, { stock: 10_000 });
const operations = listOperations(server);
const shopperOperations = operations.filter(({ access }) => access === 'public' || access === 'member');

async function createFactory(role = 'member') {
  return createRecordFactory(server, await createUser(server.context, { role }), product.id);
}

/** Asks `isAdmitted` about each kind of caller, with a new owner each time. A guest has records but no `session`. */
async function listAdmittedCallers(isAdmitted) {
  const results = await Promise.all(
    EVERYONE.map(async (name) => {
      const owner = await createFactory();
      const caller = name === 'owner' || name === 'guest' ? owner : await createFactory(name);
      return isAdmitted({ owner, caller, session: name === 'guest' ? undefined : caller.user });
    }),
  );
  return EVERYONE.filter((_name, index) => results[index]);
}

describe('roles', () => {
  test.each(operations)('$method $path admits only $access callers', async (operation) => {
    const admittedCallers = await listAdmittedCallers(async ({ session }) => {
      const response = await callOperation(server, operation, session, buildSampleInput(operation));
      return response.statusCode < 400 || !['unauthenticated', 'forbidden'].includes(response.json().code);
    });

    expect(admittedCallers).toEqual(CALLERS_BY_ACCESS[operation.access]);
  });

  test('no route under /api/staff is open to shoppers', () => {
    expect(shopperOperations.filter(({ path }) => path.startsWith('/api/staff/'))).toEqual([]);
  });
});

describe('ownership', () => {
  test("every id in a shopper's route has a rule", () => {
    expect(new Set(shopperOperations.flatMap(listOwnedFields))).toEqual(new Set(Object.keys(ownershipRules)));
  });

  test.each(Object.entries(ownershipRules))('%s is refused to other members', async (key, arrangeInput) => {
    const operation = operations.find(({ id }) => key.startsWith(`${id} `));

    const admittedCallers = await listAdmittedCallers(async ({ owner, caller, session }) => {
      const { hasReachedRecord = () => true, ...references } = await arrangeInput(owner, caller);
      const input = toMerged(buildSampleInput(operation), references);
      const response = await callOperation(server, operation, session, input);
      expect(response.statusCode, response.body).toBeLessThan(session === owner.user ? 400 : 500);
      return response.statusCode < 400 && hasReachedRecord(response.body);
    });

    expect(admittedCallers).toEqual(STAFF_READABLE_FIELDS.has(key) ? ['owner', ...STAFF] : ['owner']);
  });

  test("no list shows another member's private records or contact details", async () => {
    const [owner, otherMember] = [await createFactory(), await createFactory()];
    await owner.createReview();
    await owner.createComment();
    const privateRecords = [
      await owner.findSession(),
      await owner.createAddress(),
      await owner.createOrder(),
      await owner.createGiftOrder(),
      await owner.createDeliveredLine(),
      await owner.createCoupon(),
      await owner.createThread(),
    ];
    const secrets = [owner.user.email, owner.user.phone, ...privateRecords.map(({ id }) => id)];

    for (const operation of shopperOperations.filter(({ method }) => method === 'get')) {
      const input = buildSampleInput(operation, { id: product.id });
      const { body } = await callOperation(server, operation, otherMember.user, input);
      expect(
        secrets.filter((secret) => body.includes(secret)),
        operation.id,
      ).toEqual([]);
    }
  });
});

describe('socket topics', () => {
  const topicRules = {
    user: { expectedCallers: ['owner'], createRecord: (owner) => owner.user },
    thread: { expectedCallers: ['owner', ...STAFF], createRecord: (owner) => owner.createThread() },
    live: { expectedCallers: EVERYONE, createRecord: () => createLiveStream(server.context) },
    staff: { expectedCallers: STAFF, createRecord: () => ({ id: 'queues' }) },
  };

  test.each(topicKinds)('a %s topic admits only the callers of its rule', async (kind) => {
    const { expectedCallers, createRecord } = topicRules[kind];

    const admittedCallers = await listAdmittedCallers(async ({ owner, session }) => {
      const { subscribe } = await connectTestSocket(server.url, session);
      return (await subscribe(`${kind}:${(await createRecord(owner)).id}`)) === 'subscribed';
    });

    expect(admittedCallers).toEqual(expectedCallers);
  });
});

describe('rate limits', () => {
  const unlimitedWrites = operations.filter(
    ({ method, isRateLimited }) => method === 'post' && !isRateLimited,
  );
  const listUnlimitedIds = (isIncluded) => unlimitedWrites.filter(isIncluded).map(({ id }) => id);

  test("a guest's only unlimited POST is the cart quote, which stores nothing", () => {
    expect(listUnlimitedIds(({ access }) => access === 'public')).toEqual(['quoteGuestCart']);
  });

  test("every route that posts a text is limited, apart from the consultants' own templates", () => {
    const hasText = ({ schemas }) =>
      ['text', 'body', 'comment'].some((name) => schemas.body?.properties?.[name]);

    expect(listUnlimitedIds(hasText)).toEqual(['createSavedReply']);
  });

  test.each(['getGiftByCode', 'uploadPhoto', 'uploadPicture', 'previewImport'])('%s is limited', (id) => {
    expect(operations.find((operation) => operation.id === id).isRateLimited).toBe(true);
  });
});
