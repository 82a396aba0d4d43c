import { useEffect, useState } from 'react';
import { toolsUrl } from '../devAddresses';

const POLL_INTERVAL_MS = 2000;

/** Polls a JSON route of the tools server. Yields undefined while the server does not answer. */
export function useToolsResource<Resource>(routePath: string): Resource | undefined {
  const [resource, setResource] = useState<Resource>();

  useEffect(() => {
    function refreshResource(): void {
      fetch(toolsUrl + routePath)
        .then((response) => response.json())
        .then(setResource, () => setResource(undefined));
    }
    refreshResource();
    const timer = setInterval(refreshResource, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [routePath]);

  return resource;
}
