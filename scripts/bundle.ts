/**
 * Builds both release bundles into build/, compiles them with hermesc, and
 * fails if either of them, or the served page, names an unlisted host.
 */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {ALLOWED_HOSTS} from './allowedHosts';
import {findUnlistedHosts} from './hostCheck';
import {getPackageSizes} from './packageSizes';

const PLATFORMS = ['ios', 'android'];
const PAGE_PATH = 'build/page/index.html';
const LISTED_PACKAGE_COUNT = 10;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(programPath: string, programArguments: string[]) {
  execFileSync(programPath, programArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the path of the JS bundle. Its source map has the suffix ".map". */
function buildBundle(platform: string): string {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Minifying removes comments, whose links are not in the bytecode either.
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

/** Returns the path of the bytecode. */
function compileBundle(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no binary for "${process.platform}".`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  // As in a release build, debug information goes to a separate source map.
  runProgram(path.join('node_modules/hermes-compiler/hermesc', hermescPath), [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return bytecodePath;
}

function formatSize(byteCount: number): string {
  return `${Math.round(byteCount / 1000)} kB`;
}

function printLargestPackages(bundlePath: string) {
  const sizes = getPackageSizes(
    readFileSync(bundlePath, 'utf8'),
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  for (const [name, byteCount] of sizes.slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`${formatSize(byteCount).padStart(10)}  ${name}`);
  }
}

function checkHosts(filePath: string) {
  const hosts = findUnlistedHosts(
    readFileSync(filePath, 'utf8'),
    ALLOWED_HOSTS,
  );
  if (hosts.length === 0) {
    console.log(`${filePath} names no unlisted host.\n`);
    return;
  }
  console.error(
    `${filePath} names hosts that scripts/allowedHosts.ts does not list: ${hosts.join(
      ', ',
    )}\n`,
  );
  process.exitCode = 1;
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const bytecodeSize = formatSize(statSync(compileBundle(bundlePath)).size);
  console.log(`${platform}: ${bytecodeSize} of bytecode. Largest, minified:`);
  printLargestPackages(bundlePath);
  checkHosts(bundlePath);
}
checkHosts(PAGE_PATH);
