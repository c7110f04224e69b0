/** Builds the page that a phone serves, as one self-contained HTML file. */
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {deflateSync} from 'node:zlib';
import * as esbuild from 'esbuild';
import subsetFont from 'subset-font';
import {ALLOWED_HOSTS} from '../scripts/allowedHosts';
import {findUnlistedHosts} from '../scripts/hostCheck';
import {colors, toneColors} from '../src/theme/colors';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const HTML_PATH = 'build/page/index.html';
const MODULE_PATH = 'src/network/server/generated/pageHtml.ts';
const MAX_PAGE_BYTES = 150_000;

// The oldest with every built-in that the shared code uses. TVs from 2021 qualify.
const BROWSER_TARGETS = ['chrome73', 'firefox78', 'safari14.1'];

// A character outside a subset is drawn in the system's font.
const CLOCK_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZs0123456789 :/-';
const TEXT_CHARACTERS = `${CLOCK_CHARACTERS}abcdefghijklmnopqrstuvwxyz.,?'·…`;

const SUBSET_OPTIONS = {
  targetFormat: 'woff2',
  keepFeatures: ['kern', 'tnum'],
  noHinting: true,
} as const;

const THEME_VARIABLES = Object.entries({
  ...colors,
  warningFill: toneColors.warning.background,
  warningText: toneColors.warning.text,
  errorFill: toneColors.error.background,
})
  .map(([name, value]) => `--${name}:${value}`)
  .join(';');

const fontPlugin: esbuild.Plugin = {
  name: 'inline-font-subsets',
  setup(build) {
    build.onResolve(
      {filter: /\.ttf$/},
      async ({resolveDir, path: fontPath}) => {
        const font = await readFile(path.join(resolveDir, fontPath));
        const characters = fontPath.includes('Barlow')
          ? CLOCK_CHARACTERS
          : TEXT_CHARACTERS;
        const subset = await subsetFont(font, characters, SUBSET_OPTIONS);
        const url = `data:font/woff2;base64,${subset.toString('base64')}`;
        return {path: url, external: true};
      },
    );
  },
};

async function bundleEntry(
  entryName: string,
  define: Record<string, string> = {},
): Promise<string> {
  const {outputFiles} = await esbuild.build({
    entryPoints: [path.join(__dirname, entryName)],
    define,
    bundle: true,
    minify: true,
    write: false,
    legalComments: 'none',
    target: BROWSER_TARGETS,
    plugins: [fontPlugin],
  });
  return outputFiles.map(file => file.text).join('');
}

async function bundleScript(): Promise<string> {
  const script = await bundleEntry('main.ts');
  // A check of the finished page cannot read the compressed script.
  const hosts = findUnlistedHosts(script, ALLOWED_HOSTS);
  if (hosts.length > 0) {
    throw new Error(
      `The served page names unlisted hosts: ${hosts.join(', ')}`,
    );
  }
  const compressedScript = deflateSync(script).toString('base64');
  return bundleEntry('loader.ts', {
    COMPRESSED_SCRIPT: JSON.stringify(compressedScript),
  });
}

/** The rename is atomic, so a running bundler never reads a partial file. */
async function writeOutput(relativePath: string, content: string) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  const temporaryPath = path.join(ROOT_DIRECTORY, `build/${process.pid}.tmp`);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, outputPath);
}

async function buildPage(): Promise<void> {
  const [template, logo, styles, script] = await Promise.all([
    readFile(path.join(__dirname, 'index.html'), 'utf8'),
    readFile(path.join(ROOT_DIRECTORY, 'assets/icon.svg'), 'utf8'),
    bundleEntry('styles/index.css'),
    bundleScript(),
  ]);
  // Replacer functions, because a replacement string interprets "$&".
  const html = template
    // Inline SVG needs no namespace, and the page must name no outside host.
    .replace('<!-- logo -->', () => logo.replace(/ xmlns="[^"]*"/, ''))
    .replace(/\n\s*/g, '\n')
    .replace(
      '<!-- styles -->',
      () => `<style>:root{${THEME_VARIABLES}}${styles}</style>`,
    )
    .replace('<!-- script -->', () => `<script>${script}</script>`);

  const byteCount = Buffer.byteLength(html);
  if (byteCount > MAX_PAGE_BYTES) {
    throw new Error(
      `The served page has ${byteCount} bytes; the limit is ${MAX_PAGE_BYTES}.`,
    );
  }
  await writeOutput(HTML_PATH, html);
  await writeOutput(
    MODULE_PATH,
    `export const PAGE_HTML: string = ${JSON.stringify(html)};\n`,
  );
  console.log(`Built ${HTML_PATH}: ${byteCount} bytes`);
}

buildPage().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
