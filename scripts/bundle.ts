// Builds both release bundles into build/, and fails if one holds stand-ins or
// tests, or has outgrown its budget.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '..');
const MAX_MEGABYTES = 4.5;
const NEVER_SHIPPED = /^(dev|test)[\\/]/;

/** Gives the bundle's path. Its source map lies beside it. */
function build(platform: string): string {
  const folder = path.join(ROOT, 'build', platform);
  const bundle = path.join(folder, 'main.jsbundle');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  execFileSync(
    process.execPath,
    [
      path.join(ROOT, 'node_modules', 'react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${folder}`,
    ],
    { cwd: ROOT, stdio: 'inherit' }
  );
  return bundle;
}

function straySources(bundle: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources
    .map(source => path.relative(ROOT, path.resolve(ROOT, source)))
    .filter(source => NEVER_SHIPPED.test(source));
}

function fail(message: string): void {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

for (const platform of ['ios', 'android']) {
  const bundle = build(platform);
  const megabytes = statSync(bundle).size / 1e6;
  console.log(`${path.relative(ROOT, bundle)}: ${megabytes.toFixed(2)} MB`);

  if (megabytes > MAX_MEGABYTES) {
    fail(`The ${platform} bundle is over ${MAX_MEGABYTES} MB.`);
  }
  for (const source of straySources(bundle)) {
    fail(`The ${platform} bundle holds ${source}.`);
  }
}
