import { cpSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import manifest from './package.json';

const OUTPUT_DIRECTORY = 'dist/server';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/main.ts'],
  outfile: `${OUTPUT_DIRECTORY}/main.mjs`,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The dependencies of core/ are bundled, because Node cannot resolve their extensionless subpaths as ES modules.
  external: Object.keys(manifest.dependencies),
});
cpSync('server/drizzle', `${OUTPUT_DIRECTORY}/drizzle`, { recursive: true });
