/** Returns a trigger for `run`. Runs never overlap, and a failed run does not block the next. */
export function createSerialJob(jobName: string, run: () => Promise<void>): () => void {
  let lastRun = Promise.resolve();
  return () => {
    lastRun = lastRun
      .then(run)
      .catch((error: unknown) => console.warn(`Job "${jobName}" failed`, error));
  };
}
