import { z } from 'zod';
import type { ProblemCode } from '../contract/spreadsheets.ts';
import { createLabelLookup, type Labels } from './columns.ts';
import { parseInstant } from './parse-instant.ts';

const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u2060\ufeff]|(?![\t\n])\p{Cc}/gu;
const UNIT_PATTERN = /^(₩|\\|krw) ?| ?(원|won|krw|개|ea|일|days?)$/gi;
// A dot is never a group separator, and three zeros after one are refused: 29.000 could be 29 or 29,000.
const WHOLE_NUMBER_PATTERN = /^[+-]?(\d+|\d{1,3}([, '’]\d{3})+)([.,]00?)?$/;
const FORMATTED_IDENTIFIER_PATTERN = /^(\d{4,}|\d{1,3}(,\d{3})+)(\.00?)?$/;
const SCIENTIFIC_PATTERN = /^\d([.,]\d+e\+?|e\+)\d+$/i;

/** Removes invisible characters, and the `="…"` or `'` that keeps a value as text in Excel. */
export function cleanCell(cell: string): string {
  return cell
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replaceAll('\u00a0', ' ')
    .trim()
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/^'(?=[=+@-]|[\d-]+$)/, '')
    .normalize('NFC');
}

function addProblem(context: z.RefinementCtx, code: ProblemCode): never {
  context.addIssue({ code: 'custom', message: code });
  return z.NEVER;
}

/** Reads `29,900원`, `₩29,900` and `29900.00`. In a CP949 file, the won sign is a backslash. */
export const wholeNumberCell = z.string().transform((cell, context) => {
  const text = cell.normalize('NFKC').replace(UNIT_PATTERN, '').trim();
  // Excel's accounting format writes zero as a dash.
  if (text === '-') return 0;
  if (SCIENTIFIC_PATTERN.test(text)) return addProblem(context, 'scientificNotation');
  if (!WHOLE_NUMBER_PATTERN.test(text)) return addProblem(context, 'notWholeNumber');
  return Number(text.replace(/[.,]00?$/, '').replace(/[, '’]/g, ''));
});

/** A code or a long number. Undoes a number format, and refuses 6.12E+11, whose last digits are lost. */
export const identifierCell = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => (FORMATTED_IDENTIFIER_PATTERN.test(text) ? text.replace(/,|\.00?$/g, '') : text))
  .transform((text, context) =>
    SCIENTIFIC_PATTERN.test(text) ? addProblem(context, 'scientificNotation') : text,
  );

/** Gives an ISO 8601 string, since rows are stored as JSON. */
export const instantCell = z.string().transform((cell, context) => {
  const instant = parseInstant(cell);
  return instant instanceof Date ? instant.toISOString() : addProblem(context, instant);
});

export function createChoiceCell<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, Labels>,
) {
  const findValue = createLabelLookup(values, labels);
  return z.string().transform((cell, context) => findValue(cell) ?? addProblem(context, 'unknownChoice'));
}
