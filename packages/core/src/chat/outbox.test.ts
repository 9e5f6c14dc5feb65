import { expect, test } from 'vitest';
import { createOutbox, type OutboxEntry } from './outbox.ts';

/** Of the entries `a` and `b`, the first request for `a` fails. */
function createFailingOutbox(refusal: string | null) {
  let entries: OutboxEntry[] = ['a', 'b'].map((key) => ({ key, refusal: null }));
  const sentKeys: string[] = [];
  const outbox = createOutbox({
    readEntries: () => entries,
    writeEntries: (nextEntries) => {
      entries = nextEntries;
    },
    sendEntry: ({ key }) => {
      sentKeys.push(key);
      return sentKeys.length === 1 ? Promise.reject(new Error('Request failed')) : Promise.resolve();
    },
    getRefusal: () => refusal,
  });
  return { ...outbox, sentKeys, readEntries: () => entries };
}

test('an entry with an unknown outcome is repeated before the next one is sent', async () => {
  const outbox = createFailingOutbox(null);
  await outbox.flushEntries();
  await outbox.flushEntries();
  expect(outbox.sentKeys).toEqual(['a', 'a', 'b']);
});

test('a refused entry is kept without blocking the next one', async () => {
  const outbox = createFailingOutbox('refused');
  await outbox.flushEntries();
  expect(outbox.readEntries()).toEqual([{ key: 'a', refusal: 'refused' }]);
});

test('a refused entry can be resent', async () => {
  const outbox = createFailingOutbox('refused');
  await outbox.flushEntries();
  await outbox.resendEntry('a');
  expect(outbox.readEntries()).toEqual([]);
});
