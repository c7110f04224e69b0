import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {createViteConfig, loadVite, ROOT_DIRECTORY} from './viteConfig';

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');
const SOURCE_DIRECTORIES = ['src', 'dev', 'web', 'assets', 'test/fakes'];
const MAX_UNUSED_MS = 60 * 60 * 1000;

function hashSources(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap(name =>
    fs.readdirSync(path.join(ROOT_DIRECTORY, name), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .concat(path.join(ROOT_DIRECTORY, 'package-lock.json'));

  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths.sort()) {
    hash.update(sourcePath).update(fs.readFileSync(sourcePath));
  }
  return hash.digest('hex').slice(0, 16);
}

function removeUnusedBuilds(): void {
  for (const name of fs.readdirSync(CACHE_DIRECTORY)) {
    const directory = path.join(CACHE_DIRECTORY, name);
    const stats = fs.statSync(directory, {throwIfNoEntry: false});
    if (stats && Date.now() - stats.mtimeMs > MAX_UNUSED_MS) {
      fs.rmSync(directory, {recursive: true, force: true});
    }
  }
}

/** The rename is atomic, so a parallel process never serves a partial build. */
async function buildAtomically(outputDirectory: string): Promise<void> {
  const {build} = await loadVite();
  const temporaryDirectory = `${outputDirectory}-${process.pid}`;
  try {
    await build({
      ...createViteConfig('production'),
      logLevel: 'error',
      build: {outDir: temporaryDirectory, emptyOutDir: true},
    });
    fs.renameSync(temporaryDirectory, outputDirectory);
  } catch (error) {
    fs.rmSync(temporaryDirectory, {recursive: true, force: true});
    // A parallel process may have completed the same build first.
    if (!fs.existsSync(outputDirectory)) {
      throw error;
    }
  }
}

/** Returns the directory of a production build of the current sources. */
export async function ensureProductionBuild(): Promise<string> {
  const outputDirectory = path.join(CACHE_DIRECTORY, hashSources());
  if (!fs.existsSync(outputDirectory)) {
    await buildAtomically(outputDirectory);
  }
  fs.utimesSync(outputDirectory, new Date(), new Date());
  removeUnusedBuilds();
  return outputDirectory;
}
