// Commas may be anywhere, because editing "29,900" in place passes through "29,9000".
const NUMBER_PATTERN = /^[+-]?\d[\d,]*(\.\d{0,2})?$/;
const IGNORED_PATTERN = /\s|^₩|(원|won|%|개)$/gi;

/** Reads a number as people type it, such as "29,900원". Returns null for blank text and NaN for other text. */
export function parseNumber(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return null;
  const numberText = normalizedText.replace(IGNORED_PATTERN, '');
  return NUMBER_PATTERN.test(numberText) ? Number(numberText.replaceAll(',', '')) : NaN;
}
