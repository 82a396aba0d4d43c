/** Caches the result of the latest call. Arguments are compared by identity. */
export function memoizeLatest<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let latest: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!latest?.args.every((argument, index) => argument === args[index])) {
      latest = { args, result: compute(...args) };
    }
    return latest.result;
  };
}

/** Shares one call of `load` among all callers. After a rejection, the next caller retries. */
export function memoizeAsync<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let promise: Promise<Result> | undefined;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = undefined;
      throw error;
    });
    return promise;
  };
}
