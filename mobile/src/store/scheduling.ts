type SerialRunner = <Result>(operation: () => Promise<Result>) => Promise<Result>;

interface DelayedCall {
  schedule(): void;
  cancel(): void;
}

const MIN_RETRY_DELAY_MS = 1000;

/** The runner starts each operation once every earlier one has settled. */
export function createSerialRunner(): SerialRunner {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => (lastOperation = lastOperation.then(operation, operation));
}

/** Returns a trigger for `runJob`. Runs never overlap, and a failure is logged under `jobName`. */
export function createSerialJob<Input = void>(
  jobName: string,
  runJob: (input: Input) => Promise<void>,
): (input: Input) => void {
  const runSerially = createSerialRunner();
  return (input) => {
    runSerially(() => runJob(input)).catch((error: unknown) =>
      console.warn(`Job "${jobName}" failed`, error),
    );
  };
}

/** Calls `callback` once, `delayMs` after the first of a burst of `schedule` calls. */
export function createDelayedCall(callback: () => void, delayMs: number): DelayedCall {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      timer ??= setTimeout(() => {
        timer = undefined;
        callback();
      }, delayMs);
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}

/** Each `schedule` replaces the pending call and doubles the delay. `cancel` resets the delay. */
export function createBackoffRetry(callback: () => void, maxDelayMs: number): DelayedCall {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = MIN_RETRY_DELAY_MS;
  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
      delayMs = Math.min(2 * delayMs, maxDelayMs);
    },
    cancel() {
      clearTimeout(timer);
      delayMs = MIN_RETRY_DELAY_MS;
    },
  };
}
