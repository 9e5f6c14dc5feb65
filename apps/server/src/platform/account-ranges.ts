import { z } from 'zod';

const MAX_RANGE_SIZE = 1_000_000;
const RANGE_PATTERN = /^\d{8,16}(\.\.\d{8,16})?$/;

/** Reads `562-0000-0001` or the inclusive `56200000001..56200000500`. `first` stays text for its leading zeros. */
export const accountRangeSchema = z
  .string()
  .overwrite((text) => text.replaceAll('-', ''))
  .regex(RANGE_PATTERN, 'must be a number of 8 to 16 digits, or a range written first..last')
  .transform((text) => {
    const [first = '', last = first] = text.split('..');
    return { first, size: Number(BigInt(last) - BigInt(first)) + 1 };
  })
  .refine(
    ({ size }) => size >= 1 && size <= MAX_RANGE_SIZE,
    `must be an ascending range of at most ${MAX_RANGE_SIZE} numbers`,
  );
