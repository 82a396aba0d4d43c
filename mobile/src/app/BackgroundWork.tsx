import type { Unsubscribe } from '@dayfern/core/ports/device';
import { useEffect, useState } from 'react';
import { loadDeferredModules } from '../features/deferred';
import { useRuntime } from '../store/runtime';

const MAX_START_DELAY_MS = 500;

/** Loads the deferred modules and starts the background workers once Today is on screen. */
export function BackgroundWork(): null {
  const runtime = useRuntime();
  const [startError, setStartError] = useState<unknown>();

  useEffect(() => {
    let stopWorkers: Unsubscribe | undefined;
    let isMounted = true;

    async function startWorkers(): Promise<void> {
      const { startBackgroundWorkers } = await loadDeferredModules();
      if (isMounted) stopWorkers = startBackgroundWorkers(runtime);
    }

    const idleCallbackId = requestIdleCallback(() => void startWorkers().catch(setStartError), {
      timeout: MAX_START_DELAY_MS,
    });
    return () => {
      isMounted = false;
      cancelIdleCallback(idleCallbackId);
      stopWorkers?.();
    };
  }, [runtime]);

  if (startError) throw startError;
  return null;
}
