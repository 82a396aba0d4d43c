import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_APP_PORT, getPorts, LOOPBACK_HOST } from '../addresses';
import { getAssistantStatus } from '../assistant/assistantStatus';
import type { BackendOptions } from '../server/backendOptions';
import { startEmulators } from '../server/startEmulators';
import { startToolsServer } from '../server/startToolsServer';
import { runExpo } from './expo';
import { DEV_DIRECTORY } from './paths';
import { requireFreePorts } from './requireFreePorts';
import { createShutdown } from './shutdown';

const ports = getPorts(Number(process.env.DAYFERN_PORT ?? DEFAULT_APP_PORT));
const shutdown = createShutdown();
let emulatorStatus = '';

function setEmulatorStatus(status: string): void {
  emulatorStatus = status;
  console.log(`Emulators  ${status}`);
}

function startApp(): void {
  const expo = runExpo(DEV_DIRECTORY, ['start', '--localhost', '--port', String(ports.app)]);
  const expoExitCode = expo.then(
    () => 0,
    () => 1,
  );
  shutdown.register(async () => {
    expo.kill();
    await expoExitCode;
  });
  void expoExitCode.then(shutdown.exit);
  console.log(`App        http://localhost:${ports.app}`);
}

function printBackendSummary(): void {
  const { assistant, speech } = getAssistantStatus(process.env);
  console.log(`Mailbox    http://${LOOPBACK_HOST}:${ports.tools}/mailbox`);
  console.log(`Auth       http://${LOOPBACK_HOST}:${ports.auth}`);
  console.log(`Firestore  http://${LOOPBACK_HOST}:${ports.firestore}`);
  console.log(`Functions  http://${LOOPBACK_HOST}:${ports.functions}`);
  console.log(`Lisa       ${assistant}`);
  console.log(`Voice      ${speech}`);
}

async function runBackend(): Promise<void> {
  const options: BackendOptions = {
    ports,
    dataDirectory: path.join(DEV_DIRECTORY, '.data'),
    persistsData: true,
  };
  printBackendSummary();
  setEmulatorStatus('Starting. The planner works meanwhile.');
  shutdown.register(await startToolsServer(options, () => emulatorStatus));

  const emulators = await startEmulators(options);
  shutdown.register(() => {
    setEmulatorStatus('Saving their data and stopping.');
    return emulators.stop();
  });
  await emulators.ready;
  setEmulatorStatus('Ready.');
  await emulators.exited;
  setEmulatorStatus('Stopped.');
}

function reportBackendFailure({ message }: Error): void {
  if (shutdown.hasStarted()) return;
  setEmulatorStatus(
    `Not running. ${message}. The planner still works; Lisa, sync and Plus do not.`,
  );
}

async function startDev(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { 'app-only': { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
  });
  const includesApp = !flags['backend-only'];
  const includesBackend = !flags['app-only'];
  const { app, ...backendPorts } = ports;
  if (includesApp) await requireFreePorts({ app });
  if (includesBackend) await requireFreePorts(backendPorts);

  if (includesApp) startApp();
  if (includesBackend) await runBackend().catch(reportBackendFailure);
}

startDev().catch((error: Error) => {
  console.error(error.message);
  return shutdown.exit(1);
});
