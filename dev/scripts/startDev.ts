import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_APP_PORT, getPorts, LOOPBACK_HOST } from '../addresses';
import type { BackendOptions } from '../server/backendOptions';
import { startEmulators } from '../server/startEmulators';
import { startToolsServer } from '../server/startToolsServer';
import { runExpo } from './expo';
import { DEV_DIRECTORY } from './paths';
import { createShutdown } from './shutdown';

const { values: flags } = parseArgs({
  options: { 'app-only': { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
});
const ports = getPorts(Number(process.env.DAYFERN_PORT ?? DEFAULT_APP_PORT));
const shutdown = createShutdown();

function startApp(): void {
  const expo = runExpo(DEV_DIRECTORY, ['start', '--port', String(ports.app)]);
  const expoExit = expo.then(
    () => 0,
    () => 1,
  );
  shutdown.register(async () => {
    expo.kill();
    await expoExit;
  });
  void expoExit.then(shutdown.exit);
  console.log(`App        http://localhost:${ports.app}`);
}

async function startBackend(): Promise<void> {
  const options: BackendOptions = {
    ports,
    dataDirectory: path.join(DEV_DIRECTORY, '.data'),
    persistsData: true,
  };
  let emulatorStatus = 'Starting. The planner works meanwhile.';
  try {
    shutdown.register(await startToolsServer(options, () => emulatorStatus));
    const emulators = await startEmulators(options);
    shutdown.register(emulators.stop);
    console.log(`Mailbox    http://${LOOPBACK_HOST}:${ports.tools}/mailbox`);
    console.log(`Auth       http://${LOOPBACK_HOST}:${ports.auth}`);
    console.log(`Firestore  http://${LOOPBACK_HOST}:${ports.firestore}`);
    console.log(`Functions  http://${LOOPBACK_HOST}:${ports.functions}`);
    await emulators.ready;
    emulatorStatus = 'Ready.';
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    emulatorStatus = `Not running. ${reason}. The planner still works; Lisa, sync and Plus do not.`;
  }
  console.log(`Emulators: ${emulatorStatus}`);
}

if (!flags['backend-only']) startApp();
if (!flags['app-only']) void startBackend();
