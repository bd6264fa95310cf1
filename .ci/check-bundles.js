// Exports the web, iOS and Android bundles, and fails if one of them or the server bundle contains unshipped code.
const { execSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist/bundles';
const UNSHIPPED_SOURCE = /^(\.\.\/|\/)*(dev|test|bench)\//;
const CORE_SOURCE = /^(\.\.\/|\/)*core\//;

execSync(`npx expo export --platform all --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
});
execSync('npm run build:server', { stdio: 'inherit' });

function listSources(directory) {
  const mapFiles = readdirSync(directory).filter((file) => file.endsWith('.map'));
  return mapFiles.flatMap((file) => JSON.parse(readFileSync(path.join(directory, file), 'utf8')).sources);
}

const appDirectories = ['web', 'ios', 'android'].map((platform) => `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`);
for (const directory of [...appDirectories, 'dist/server']) {
  const sources = listSources(directory);
  // Guards against a change of path format that would make the next check pass vacuously.
  if (!sources.some((source) => CORE_SOURCE.test(source))) throw new Error(`${directory} lists no source from core/`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0) throw new Error(`${directory} contains ${unshippedSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} sources, none from dev/, test/ or bench/`);
}
