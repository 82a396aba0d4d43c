import { memoizeAsync } from '@dayfern/core/logic/memoize';
import type { StopService } from '../server/backendOptions';

const INTERRUPTED_EXIT_CODE = 130;

export interface Shutdown {
  register(stop: StopService): void;
  /** Stops every registered service, then exits the process. */
  exit(exitCode: number): Promise<never>;
}

/** Also runs on Ctrl-C, on termination and when the terminal closes. */
export function createShutdown(): Shutdown {
  const stopCallbacks: StopService[] = [];
  const stopServices = memoizeAsync(() => Promise.allSettled(stopCallbacks.map((stop) => stop())));

  async function exit(exitCode: number): Promise<never> {
    await stopServices();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exit(INTERRUPTED_EXIT_CODE));
  }
  return { register: (stop) => void stopCallbacks.push(stop), exit };
}
