import type {ZodError} from 'zod';

/** Returns one line with the path and the message of every issue. */
export function formatIssues(error: ZodError, pathPrefix: string[] = []): string {
  return error.issues.map(issue => `${[...pathPrefix, ...issue.path].join('.')}: ${issue.message}`).join('; ');
}
