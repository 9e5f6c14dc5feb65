import { expect, test } from 'vitest';
import { mergeMessages } from './chat.ts';

const createMessages = (sequences: number[]) => sequences.map((sequence) => ({ sequence }));

test('overlapping history and events merge in sequence order', () => {
  expect(mergeMessages(createMessages([3, 4]), createMessages([1, 2, 3]))).toEqual(
    createMessages([1, 2, 3, 4]),
  );
});

test('only the last 200 messages are kept', () => {
  const messages = createMessages([...Array(500).keys()]);
  expect(mergeMessages(messages.slice(0, 150), messages.slice(150))).toEqual(messages.slice(300));
});
