import type { StopService } from '../server/backendOptions';

const INTERRUPTED_EXIT_CODE = 130;

export interface Shutdown {
  register(stop: StopService): void;
  hasStarted(): boolean;
  /** Stops every registered service, then exits the process with the `exitCode` of the first call. */
  exit(exitCode: number): Promise<never>;
}

/** Also runs on Ctrl-C, on termination and when the terminal closes. */
export function createShutdown(): Shutdown {
  const stopCallbacks: StopService[] = [];
  let pendingExit: Promise<never> | undefined;

  async function stopAndExit(exitCode: number): Promise<never> {
    // A service that was still starting registers while the others stop.
    while (stopCallbacks.length > 0)
      await Promise.allSettled(stopCallbacks.splice(0).map((stop) => stop()));
    process.exit(exitCode);
  }

  function exit(exitCode: number): Promise<never> {
    pendingExit ??= stopAndExit(exitCode);
    return pendingExit;
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exit(INTERRUPTED_EXIT_CODE));
  }
  return {
    register: (stop) => void stopCallbacks.push(stop),
    hasStarted: () => pendingExit !== undefined,
    exit,
  };
}
