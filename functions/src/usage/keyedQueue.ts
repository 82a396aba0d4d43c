type KeyedQueue = <Result>(key: string, runJob: () => Promise<Result>) => Promise<Result>;

/** Jobs with the same key run one at a time. A key is released when its last job settles. */
export function createKeyedQueue(): KeyedQueue {
  const lastJobs = new Map<string, Promise<unknown>>();
  return async (key, runJob) => {
    const job = (lastJobs.get(key) ?? Promise.resolve()).then(runJob, runJob);
    lastJobs.set(key, job);
    try {
      return await job;
    } finally {
      if (lastJobs.get(key) === job) lastJobs.delete(key);
    }
  };
}
