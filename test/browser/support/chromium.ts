import fs from 'node:fs';
import path from 'node:path';
import {chromium, type Browser} from 'playwright-core';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist.`
        : `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
