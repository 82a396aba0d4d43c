import { listenOnLoopback } from '../server/listenOnLoopback';

/** `ports` maps a service name to its port. Rejects with an error that names the first one in use. */
export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    const stopServer = await listenOnLoopback(
      (_request, response) => response.destroy(),
      port,
    ).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} (${serviceName}) is in use. Stop the program that listens on it, or set DAYFERN_PORT to another port for the app; the other services take the ports after it.`,
      );
    });
    await stopServer();
  }
}
