import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {ROOT_DIRECTORY} from './iosFiles';

export const GRADLE_MODULES = ['app', 'common', 'wear'];

/** Attribute values and, by tag name, lists of child elements. */
type XmlElement = Record<string, unknown>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Every path in this module is relative to android/. */
export function readAndroidText(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'android', filePath), 'utf8');
}

export function listSourceFiles(module: string, extension: string): string[] {
  const directory = `${module}/src`;
  return readdirSync(path.join(ROOT_DIRECTORY, 'android', directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => `${directory}/${filePath.replaceAll(path.sep, '/')}`);
}

export function readXml(filePath: string): XmlElement {
  return xmlParser.parse(readAndroidText(filePath));
}

/** `tagPath` is a list of nested tag names, such as "queries/intent". */
export function findElements(root: XmlElement, tagPath: string): XmlElement[] {
  return tagPath
    .split('/')
    .reduce(
      (elements, tagName) =>
        elements.flatMap(element => (element[tagName] ?? []) as XmlElement[]),
      [root],
    );
}

export function findInManifest(module: string, tagPath: string): XmlElement[] {
  const document = readXml(`${module}/src/main/AndroidManifest.xml`);
  return findElements(document, `manifest/${tagPath}`);
}

/** The permissions that the manifest requests, and those that it removes. */
export function listPermissions(module: string) {
  const elements = findInManifest(module, 'uses-permission');
  const listNames = (mergeRule: string | undefined) =>
    elements
      .filter(element => element['tools:node'] === mergeRule)
      .map(element =>
        String(element['android:name']).replace('android.permission.', ''),
      );
  return {requested: listNames(undefined), removed: listNames('remove')};
}
