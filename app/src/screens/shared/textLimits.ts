import { LIMITS } from '@hemline/domain';
import { t } from 'i18next';
import type { z } from 'zod';

/** A Zod error map that names the limit of a string that exceeds its maximum length. */
export const describeLengthIssue: z.core.$ZodErrorMap = issue =>
  issue.code === 'too_big' && issue.origin === 'string'
    ? t('tooLong', { count: Number(issue.maximum) })
    : undefined;

/** Truncates a generated name by code points, so that no surrogate pair is split. */
export function truncateName(name: string): string {
  return Array.from(name).slice(0, LIMITS.nameCharacters).join('');
}
