import { CallError, type Callable } from '@dayfern/core/ports/callable';
import { getDotPath, safeParse } from 'valibot';

const MAX_REPORTED_PATH_LENGTH = 100;

/** The error names the offending field but never its value, which may be user text. */
export function parseRequest<Request>(
  callable: Callable<Request, unknown>,
  data: unknown,
  byteCount: number,
): Request {
  if (byteCount > callable.maxRequestBytes) {
    throw new CallError(
      'requestTooLarge',
      `Request has ${byteCount} bytes; ${callable.name} accepts ${callable.maxRequestBytes}`,
    );
  }

  const result = safeParse(callable.requestSchema, data, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const fieldPath = getDotPath(issue)?.slice(0, MAX_REPORTED_PATH_LENGTH) ?? 'data';
  throw new CallError('invalidRequest', `Field "${fieldPath}" failed the ${issue.type} check`);
}
