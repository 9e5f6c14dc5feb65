import type { z } from 'zod';
import { formatNumber } from '../format';
import { useFormStrings } from './strings';

const t = useFormStrings.translate;

function translateTooSmall({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall): string {
  const values = { limit: formatNumber(Number(minimum)) };
  if (origin === 'string') return t('minLength', values);
  if (origin === 'array') return t('minItems', values);
  return t(inclusive === false ? 'aboveValue' : 'minValue', values);
}

function translateTooBig({ origin, maximum, inclusive }: z.core.$ZodIssueTooBig): string {
  const values = { limit: formatNumber(Number(maximum)) };
  if (origin === 'string') return t('maxLength', values);
  if (origin === 'array') return t('maxItems', values);
  return t(inclusive === false ? 'belowValue' : 'maxValue', values);
}

/** The message for an `issue` parsed with `reportInput`, or undefined when only the form knows its meaning. */
export function translateIssue(issue: z.core.$ZodIssue): string | undefined {
  if (issue.code === 'custom' || issue.input instanceof Date) return undefined;
  if (issue.input === undefined || issue.input === null || issue.input === '' || issue.input === false) {
    return t('required');
  }
  if (Number.isNaN(issue.input)) return t('notNumber');
  if (issue.code === 'too_small') return translateTooSmall(issue);
  if (issue.code === 'too_big') return translateTooBig(issue);
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('notInteger');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('invalidEmail');
  if (issue.code === 'invalid_format' && issue.format === 'url') return t('invalidUrl');
  return undefined;
}
