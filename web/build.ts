import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const HTML_PATH = path.join(ROOT_DIRECTORY, 'build/page/index.html');
const MODULE_PATH = path.join(
  ROOT_DIRECTORY,
  'src/network/server/generated/pageHtml.ts',
);

async function writeOutput(filePath: string, content: string): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, content);
}

async function buildPage(): Promise<void> {
  const html = '<!doctype html><meta charset="utf-8"><title>Linelight</title>';
  await writeOutput(HTML_PATH, html);
  await writeOutput(
    MODULE_PATH,
    `export const PAGE_HTML: string = ${JSON.stringify(html)};\n`,
  );
}

void buildPage();
