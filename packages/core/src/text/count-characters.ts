import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as a reader does: an emoji or a decomposed Hangul syllable is one, and outer whitespace is none. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}
