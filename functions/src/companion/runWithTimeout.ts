import { CallError } from '@dayfern/core/ports/callable';

/** Rejects with `timeout` after `timeoutMs`, even if `runJob` ignores its abort signal. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  runJob: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new CallError('timeout', `The assistant did not answer within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });

  try {
    return await Promise.race([runJob(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
