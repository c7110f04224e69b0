import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'plist';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');

/** Every path in this module is relative to ios/. */
export function readIosBytes(filePath: string): Buffer {
  return readFileSync(path.join(IOS_DIRECTORY, filePath));
}

export function readIosText(filePath: string): string {
  return readIosBytes(filePath).toString();
}

export function readIosPlist(filePath: string): Record<string, unknown> {
  return parse(readIosText(filePath)) as Record<string, unknown>;
}

/** Sorted, and without hidden files such as .DS_Store. */
export function listIosFiles(directory: string, pattern = /./): string[] {
  return readdirSync(path.join(IOS_DIRECTORY, directory))
    .filter(name => !name.startsWith('.') && pattern.test(name))
    .map(name => `${directory}/${name}`)
    .sort();
}
