export interface WordList {
  bannedWords: string[];
  allowedWords: string[];
}

/** Digits and punctuation, which may disguise a word ("시1발") but, unlike a space, do not end it. */
const FILLER = String.raw`[^\p{L}\s]*`;
/** The space between two letters that each stand alone ("시 발"). */
const SPELLED_OUT_SPACE = /(?<=(?:^|\s)\p{L})\s+(?=\p{L}(?![\p{L}\p{N}]))/gu;

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(SPELLED_OUT_SPACE, '');
}

function buildWordPattern(word: string): RegExp {
  const letters = Array.from(word, (character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')).join(
    FILLER,
  );
  // Latin words match whole, so "class" passes. Korean words take particles and match anywhere, except as a unit ("3시발송").
  return new RegExp(/^[a-z ]+$/.test(word) ? `(?<![a-z])${letters}(?![a-z])` : `(?<![0-9])${letters}`, 'u');
}

/** Returns the test for whether a text contains a banned word. A match never spans two ordinary words. */
export function createWordFilter({ bannedWords, allowedWords }: WordList): (text: string) => boolean {
  const patterns = bannedWords.map(normalizeText).map(buildWordPattern);
  const exceptions = allowedWords.map(normalizeText);
  return (text) => {
    let checkedText = normalizeText(text);
    for (const exception of exceptions) checkedText = checkedText.replaceAll(exception, ' ');
    return patterns.some((pattern) => pattern.test(checkedText));
  };
}
