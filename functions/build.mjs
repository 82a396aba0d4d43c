import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

// Cloud Build installs only this package's dependencies, so core and its libraries are inlined.
await build({
  entryPoints: ['src/index.ts'],
  outfile: packageJson.main,
  bundle: true,
  platform: 'node',
  target: 'node24',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies),
  logLevel: 'info',
});
