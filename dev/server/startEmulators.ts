import { execa } from 'execa';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { PROJECT_ID } from '../addresses';
import { OFFLINE_ENVIRONMENT } from '../scripts/offlineEnvironment';
import { requireEmulatorPrerequisites } from '../scripts/prerequisites';
import { acceptEarlierIdTokens } from './acceptEarlierIdTokens';
import type { BackendOptions, StopService } from './backendOptions';
import {
  CLI_CONFIG_DIRECTORY,
  watchFunctionsBundle,
  writeEmulatorProject,
} from './emulatorProject';

const EXPORT_DIRECTORY = 'emulator-export';
const FUNCTIONS_LOADING_LINE = 'functions: Watching';
const READY_LINE = 'All emulators ready';
/** The CLI's own errors, and what a function writes to its console. */
const FORWARDED_LINE = /^(Error:|⬢ +functions|⚠ +Automatic export|> (?!.*"severity":"DEBUG"))/;

type Emulators = { ready: Promise<unknown>; exited: Promise<unknown>; stop: StopService };

function forwardLine(coloredLine: string): void {
  const line = stripVTControlCharacters(coloredLine);
  if (FORWARDED_LINE.test(line)) console.log(`[emulators] ${line}`);
}

function listPersistenceArguments({ dataDirectory, persistsData }: BackendOptions): string[] {
  if (!persistsData) return [];
  const hasExport = existsSync(path.join(dataDirectory, EXPORT_DIRECTORY));
  return [
    '--export-on-exit',
    EXPORT_DIRECTORY,
    ...(hasExport ? ['--import', EXPORT_DIRECTORY] : []),
  ];
}

/** Resolves once the process is spawned. Await `ready` before sending it requests. */
export async function startEmulators(options: BackendOptions): Promise<Emulators> {
  const { dataDirectory, ports } = options;
  requireEmulatorPrerequisites();
  await writeEmulatorProject(options);
  const stopBundler = await watchFunctionsBundle(options);
  // The CLI finds the emulators to export through a file in the temporary directory, which it names
  // by project alone. A shared one would make `npm run dev` lose its data when tests run beside it.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'dayfern-'));

  const subprocess = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...listPersistenceArguments(options),
    ],
    {
      cwd: dataDirectory,
      env: {
        ...OFFLINE_ENVIRONMENT,
        XDG_CONFIG_HOME: path.join(dataDirectory, CLI_CONFIG_DIRECTORY),
        TMPDIR: temporaryDirectory,
        TEMP: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        DAYFERN_PORT: String(ports.app),
        DAYFERN_DATA_DIRECTORY: dataDirectory,
      },
      // In its own process group it gets exactly one SIGINT. A second one would skip the export.
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );

  const logPath = path.join(dataDirectory, 'emulators.log');
  subprocess.all.pipe(createWriteStream(logPath));

  const output = createInterface(subprocess.all).on('line', forwardLine);

  function waitForOutput(text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      output.on('line', (line) => {
        if (stripVTControlCharacters(line).includes(text)) resolve();
      });
      void subprocess.then(() =>
        reject(new Error(`The emulators exited during start-up; see ${logPath}`)),
      );
    });
  }

  const allReady = waitForOutput(READY_LINE);
  // Auth answers the app while the functions still load, which takes several seconds.
  const authReady = Promise.race([waitForOutput(FUNCTIONS_LOADING_LINE), allReady]).then(() =>
    acceptEarlierIdTokens(ports.auth),
  );

  return {
    ready: Promise.all([authReady, allReady]),
    exited: subprocess,
    async stop() {
      subprocess.kill('SIGINT');
      await subprocess;
      await stopBundler();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
