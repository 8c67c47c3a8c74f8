import type { z } from 'zod';

export const REQUIRED_MESSAGE = 'Required';

/** A zod error map for text and choices. Number fields word their own messages, in display units. */
export function describeTextIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big' && issue.origin === 'string')
    return `Use at most ${issue.maximum} characters`;
  const isMissing =
    issue.input === undefined || (issue.code === 'too_small' && issue.origin === 'string');
  return isMissing ? REQUIRED_MESSAGE : 'Check this value';
}
