import { runExpo } from '@dayfern/dev/scripts/expo';
import { OFFLINE_ENVIRONMENT } from '@dayfern/dev/scripts/offlineEnvironment';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '@dayfern/dev/scripts/paths';
import { accountHandlers } from '@dayfern/functions/src/account/accountHandlers';
import { companionHandlers } from '@dayfern/functions/src/companion/companionHandlers';
import { execa } from 'execa';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH_PATTERN = /^(dev|test|bench)\/|@dayfern\/(dev|test|bench)\/|\.test\.tsx?$/;

async function readJson(...pathSegments) {
  return JSON.parse(await readFile(path.join(...pathSegments), 'utf8'));
}

/** Platform to the bundled source files, relative to the repository root. */
async function exportPhoneBundles(workspaceName) {
  const outputDirectory = path.join(CACHE_DIRECTORY, 'export', workspaceName);
  await runExpo(path.join(ROOT_DIRECTORY, workspaceName), [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  const { fileMetadata } = await readJson(outputDirectory, 'metadata.json');
  const sourcesByPlatform = {};
  for (const platform of PLATFORMS) {
    const { sources } = await readJson(outputDirectory, `${fileMetadata[platform].bundle}.map`);
    sourcesByPlatform[platform] = sources.map((source) => source.replace(/^\//, ''));
  }
  return sourcesByPlatform;
}

describe('the release entry', () => {
  let sources;
  beforeAll(async () => {
    sources = await exportPhoneBundles('mobile');
  });

  test.each(PLATFORMS)('the %s bundle holds no tooling', (platform) => {
    expect(sources[platform]).toContain('mobile/index.ts');
    expect(sources[platform].filter((source) => TOOLING_PATH_PATTERN.test(source))).toEqual([]);
  });

  test('only the iOS bundle holds the widget', () => {
    expect(sources.ios).toContain('mobile/widgets/NextTaskWidget.tsx');
    expect(sources.android.filter((source) => /widgets\/|@expo\/ui/.test(source))).toEqual([]);
  });
});

describe('the dev entry', () => {
  let sources;
  beforeAll(async () => {
    sources = await exportPhoneBundles('dev');
  });

  test.each(PLATFORMS)('the %s bundle holds the phone half only', (platform) => {
    expect(sources[platform]).toContain('dev/app/phone/registerPhoneApp.tsx');
    expect(sources[platform]).not.toContain('dev/app/registerBrowserApp.tsx');
  });
});

describe('the functions', () => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'functions/dist');
  beforeAll(async () => {
    await execa('npm', ['run', 'build', '--workspace', 'functions'], { cwd: ROOT_DIRECTORY });
  });

  test('the bundle holds core and no tooling', async () => {
    const sourceMap = await readJson(outputDirectory, 'index.js.map');
    const sources = sourceMap.sources.map((source) => path.posix.join('functions/dist', source));
    expect(sources).toContain('core/src/ports/callable.ts');
    expect(sources.filter((source) => TOOLING_PATH_PATTERN.test(source))).toEqual([]);
  });

  test('the bundle loads in Node without any setting and exports every function', async () => {
    const script = `
      const { account, companion, ...ungrouped } = await import('./index.js');
      console.log(JSON.stringify(Object.keys({ ...account, ...companion, ...ungrouped })));`;
    const { stdout } = await execa(process.execPath, ['--input-type=module', '--eval', script], {
      cwd: outputDirectory,
      env: OFFLINE_ENVIRONMENT,
      extendEnv: false,
    });
    const handlers = [...accountHandlers, ...companionHandlers];
    expect(JSON.parse(stdout)).toEqual([
      ...handlers.map(({ callable }) => callable.name),
      'appStoreNotifications',
      'checkGooglePlayRefunds',
      'ping',
      'purgeDeletedAccounts',
    ]);
  });
});
