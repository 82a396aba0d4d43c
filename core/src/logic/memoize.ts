/** Caches the result of the latest call. Arguments are compared by identity. */
export function memoizeLatest<Arguments extends unknown[], Result>(
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let latest: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!latest?.args.every((argument, index) => argument === args[index])) {
      latest = { args, result: computeResult(...args) };
    }
    return latest.result;
  };
}

/** Shares one call of `loadResult` among all callers. After a rejection, the next caller retries. */
export function memoizeAsync<Result>(loadResult: () => Promise<Result>): () => Promise<Result> {
  let promise: Promise<Result> | undefined;
  return () => {
    promise ??= loadResult().catch((error: unknown) => {
      promise = undefined;
      throw error;
    });
    return promise;
  };
}
