import { context } from 'esbuild';
import { copyFile, mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import functionsPackage from '../../functions/package.json' with { type: 'json' };
import { LOOPBACK_HOST, type Ports } from '../addresses';
import devPackage from '../package.json' with { type: 'json' };
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../scripts/paths';
import type { BackendOptions, StopService } from './backendOptions';

const FUNCTIONS_SOURCE = 'functions';
export const CLI_CONFIG_DIRECTORY = 'cli-config';

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

function buildFirebaseConfig(ports: Ports): object {
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: FUNCTIONS_SOURCE },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project for the emulators into `dataDirectory`. */
export async function writeEmulatorProject({
  ports,
  dataDirectory,
}: BackendOptions): Promise<void> {
  await writeJson(path.join(dataDirectory, 'firebase.json'), buildFirebaseConfig(ports));
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(dataDirectory, 'firestore.rules'),
  );

  const sourceDirectory = path.join(dataDirectory, FUNCTIONS_SOURCE);
  await rm(sourceDirectory, { recursive: true, force: true });
  await writeJson(path.join(sourceDirectory, 'package.json'), {
    type: 'module',
    main: 'index.js',
    engines: { node: '24' },
    dependencies: functionsPackage.dependencies,
  });
  // npm installs some of these dependencies in the workspace instead of the root.
  await symlink(
    path.join(ROOT_DIRECTORY, 'functions/node_modules'),
    path.join(sourceDirectory, 'node_modules'),
    'junction',
  );

  // The CLI downloads a daily message unless its config store records a recent one.
  await writeJson(
    path.join(dataDirectory, CLI_CONFIG_DIRECTORY, 'configstore/firebase-tools.json'),
    { motd: { fetched: Date.now() }, usage: false },
  );
}

/** Bundles the functions, and again after each change to their sources. */
export async function watchFunctionsBundle({
  dataDirectory,
  functionsEntryPath = path.join(DEV_DIRECTORY, 'functions/index.ts'),
}: BackendOptions): Promise<StopService> {
  const packageNames = Object.keys({
    ...functionsPackage.dependencies,
    ...devPackage.dependencies,
  });
  const bundler = await context({
    entryPoints: [functionsEntryPath],
    outfile: path.join(dataDirectory, FUNCTIONS_SOURCE, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: packageNames.filter((name) => !name.startsWith('@dayfern/')),
  });
  await bundler.rebuild();
  await bundler.watch();
  return () => bundler.dispose();
}
