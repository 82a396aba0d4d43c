import { createRequire } from 'node:module';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    // Vite does not match this subpath against the package's exports map; Node does.
    alias: { 'chrono-node/en': createRequire(import.meta.url).resolve('chrono-node/en') },
  },
  test: {
    // The default leaves one core idle, which is half of a 2-core machine.
    maxWorkers: '100%',
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 120_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,mobile,functions,dev,bench}/**/*.test.ts', 'test/unit/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['test/{emulator,rules}/**/*.test.ts'],
          setupFiles: ['test/support/emulatorSetup.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
