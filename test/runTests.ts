import { CACHE_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from '@dayfern/dev/scripts/paths';
import {
  requireChromiumPath,
  requireEmulatorPrerequisites,
} from '@dayfern/dev/scripts/prerequisites';
import { requireFreePorts } from '@dayfern/dev/scripts/requireFreePorts';
import { createShutdown } from '@dayfern/dev/scripts/shutdown';
import { serveWebBuild } from '@dayfern/dev/server/serveWebBuild';
import { startEmulators } from '@dayfern/dev/server/startEmulators';
import { startToolsServer } from '@dayfern/dev/server/startToolsServer';
import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { execa } from 'execa';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { EMULATOR_ENVIRONMENT, ports } from './support/testAddresses';

// Tests use the offline assistant even when the shell names a model server.
delete process.env.MODEL_URL;

const shutdown = createShutdown();
const { app: appPort, ...backendPorts } = ports;

const startBackend = memoizeAsync(async () => {
  const options = {
    ports,
    dataDirectory: path.join(CACHE_DIRECTORY, 'test-backend'),
    persistsData: false,
  };
  await requireFreePorts(backendPorts);
  await rm(options.dataDirectory, { recursive: true, force: true });
  shutdown.register(await startToolsServer(options, () => 'Ready.'));
  const emulators = await startEmulators(options);
  shutdown.register(emulators.stop);
  await emulators.ready;
});

async function serveApp() {
  await requireFreePorts({ app: appPort });
  shutdown.register(await serveWebBuild(DEV_DIRECTORY, appPort));
}

const VITEST = ['vitest', 'run'];
const PLAYWRIGHT = ['playwright', 'test', '--config=test/playwright.config.ts'];

const SUITES = {
  unit: { command: [...VITEST, '--project=unit'], services: [] },
  phone: { command: ['jest', '--config=test/phone/jest.config.cjs'], services: [] },
  emulator: { command: [...VITEST, '--project=emulator'], services: [startBackend] },
  browser: { command: [...PLAYWRIGHT, '--project=browser'], services: [startBackend, serveApp] },
  speech: { command: [...PLAYWRIGHT, '--project=speech'], services: [startBackend, serveApp] },
  screenshots: {
    command: [...PLAYWRIGHT, '--project=screenshots'],
    services: [startBackend, serveApp],
  },
  release: { command: [...VITEST, '--project=release'], services: [] },
};

const DEFAULT_SUITE_NAMES = ['unit', 'phone', 'emulator', 'browser'];

async function runSuite(suiteName, runnerArguments) {
  const suite = SUITES[suiteName];
  if (!suite)
    throw new Error(`Unknown suite "${suiteName}"; expected ${Object.keys(SUITES).join(', ')}`);

  await Promise.all(suite.services.map((startService) => startService()));
  const [runner, ...suiteArguments] = suite.command;
  await execa(runner, [...suiteArguments, ...runnerArguments], {
    cwd: ROOT_DIRECTORY,
    env: EMULATOR_ENVIRONMENT,
    preferLocal: true,
    stdio: 'inherit',
  });
}

/** Resolves with whether the suite passed, so that a failure does not skip the later suites. */
async function getSuiteResult(suiteName, runnerArguments) {
  const startTime = performance.now();
  const hasPassed = await runSuite(suiteName, runnerArguments).then(
    () => true,
    (error) => {
      console.error(error.shortMessage ?? error.message);
      return false;
    },
  );
  return {
    suiteName,
    hasPassed,
    durationSeconds: Math.round((performance.now() - startTime) / 1000),
  };
}

/** Usage: `npm test`, or `npm test -- <suite> [arguments for its runner]`. */
async function runTests([selectedSuiteName, ...runnerArguments]) {
  if (!selectedSuiteName) {
    requireEmulatorPrerequisites();
    requireChromiumPath();
  }

  const results = [];
  for (const suiteName of selectedSuiteName ? [selectedSuiteName] : DEFAULT_SUITE_NAMES) {
    if (shutdown.hasStarted()) return false;
    results.push(await getSuiteResult(suiteName, runnerArguments));
  }

  for (const { suiteName, hasPassed, durationSeconds } of results)
    console.log(`${suiteName}: ${hasPassed ? 'passed' : 'FAILED'} in ${durationSeconds} s`);
  return results.every((result) => result.hasPassed);
}

runTests(process.argv.slice(2)).then(
  (hasPassed) => shutdown.exit(hasPassed ? 0 : 1),
  (error) => {
    console.error(error.message);
    return shutdown.exit(1);
  },
);
