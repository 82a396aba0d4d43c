import { exportWebBuild } from '@dayfern/dev/scripts/expo';
import { CACHE_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from '@dayfern/dev/scripts/paths';
import {
  requireChromiumPath,
  requireEmulatorPrerequisites,
} from '@dayfern/dev/scripts/prerequisites';
import { createShutdown } from '@dayfern/dev/scripts/shutdown';
import { listenOnLoopback } from '@dayfern/dev/server/listenOnLoopback';
import { startEmulators } from '@dayfern/dev/server/startEmulators';
import { startToolsServer } from '@dayfern/dev/server/startToolsServer';
import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { execa } from 'execa';
import express from 'express';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { EMULATOR_ENVIRONMENT, ports } from './support/testAddresses';

const shutdown = createShutdown();

const startBackend = memoizeAsync(async () => {
  const options = {
    ports,
    dataDirectory: path.join(CACHE_DIRECTORY, 'test-backend'),
    persistsData: false,
  };
  await rm(options.dataDirectory, { recursive: true, force: true });
  shutdown.register(await startToolsServer(options, () => 'Ready.'));
  const emulators = await startEmulators(options);
  shutdown.register(emulators.stop);
  await emulators.ready;
});

async function serveApp() {
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist');
  await exportWebBuild(DEV_DIRECTORY, outputDirectory);
  shutdown.register(
    await listenOnLoopback(express().use(express.static(outputDirectory)), ports.app),
  );
}

const SUITES = {
  unit: { command: ['vitest', 'run', '--project', 'unit'], services: [] },
  emulator: { command: ['vitest', 'run', '--project', 'emulator'], services: [startBackend] },
  browser: {
    command: ['playwright', 'test', '--config', 'test/playwright.config.ts'],
    services: [startBackend, serveApp],
  },
};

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

/** Usage: `npm test`, or `npm test -- <suite> [arguments for its runner]`. */
async function runTests([suiteName, ...runnerArguments]) {
  if (suiteName) return runSuite(suiteName, runnerArguments);

  requireEmulatorPrerequisites();
  requireChromiumPath();
  for (const name of Object.keys(SUITES)) await runSuite(name, []);
}

runTests(process.argv.slice(2)).then(
  () => shutdown.exit(0),
  (error) => {
    console.error(error.shortMessage ?? error.message);
    return shutdown.exit(1);
  },
);
