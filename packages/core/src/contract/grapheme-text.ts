import { z } from 'zod';
import { countCharacters } from '../text/count-characters.ts';

// The longest emoji has 15 UTF-16 code units. Without a cap, combining marks make one grapheme of any size.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** Typed text whose limits are in graphemes. */
export function createGraphemeTextSchema(maximum: number, minimum = 1) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .check(({ value: input, issues }) => {
      const count = countCharacters(input);
      if (count < minimum)
        issues.push({ code: 'too_small', origin: 'string', inclusive: true, minimum, input });
      if (count > maximum)
        issues.push({ code: 'too_big', origin: 'string', inclusive: true, maximum, input });
    })
    .max(maximum * MAX_CODE_UNITS_PER_GRAPHEME);
}
