import type {SgNode} from '@ast-grep/napi';
import {listIosFiles, readIosPlist, readIosText} from './iosFiles';
import {parseSwift} from './parsers';

// Int is absent: it has 32 bits on most watches, too few for a timestamp.
const JSON_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Double: 'number',
  Int64: 'number',
  String: 'string',
  ClockStyle: 'string',
  RequestType: 'string',
};

const info = readIosPlist('LinelightWatch/Info.plist');
const messages = parseSwift(readIosText('LinelightWatch/Messages.swift'));
const watchSource = listIosFiles('LinelightWatch', /\.swift$/)
  .map(readIosText)
  .join('\n');

function getMembers(typeName: string, memberKind: string): SgNode[] {
  const declaration = messages.find({
    rule: {
      kind: 'class_declaration',
      has: {field: 'name', regex: `^${typeName}$`},
    },
  });
  const members = declaration?.field('body')?.children() ?? [];
  return members.filter(member => member.kind() === memberKind);
}

function getSwiftFieldTypes(typeName: string) {
  return Object.fromEntries(
    getMembers(typeName, 'property_declaration').map(property => {
      const [, name, type = ''] = /(\w+): (\S+)/.exec(property.text()) ?? [];
      return [name, JSON_TYPES[type]];
    }),
  );
}

function getFixtureFieldTypes(fixtureName: string) {
  const fixture: object = JSON.parse(
    readIosText(`../test/fixtures/watch/${fixtureName}`),
  );
  return Object.fromEntries(
    Object.entries(fixture).map(([name, value]) => [name, typeof value]),
  );
}

/** A case's raw value is its last word: the explicit value, or else its name. */
function getSwiftRawValues(enumName: string) {
  return getMembers(enumName, 'enum_entry').map(entry =>
    entry.text().match(/\w+/g)?.at(-1),
  );
}

function getTypeScriptUnionValues(fieldName: string) {
  const source = readIosText('../src/core/watch/messages.ts');
  const union = new RegExp(`^  ${fieldName}:([^;]+);`, 'm').exec(source)?.[1];
  return union?.match(/\w+/g);
}

test.each([
  ['WatchState', 'state.json'],
  ['WatchRequest', 'request.json'],
])('%s has the field names and types of %s', (typeName, fixtureName) => {
  expect(getSwiftFieldTypes(typeName)).toEqual(
    getFixtureFieldTypes(fixtureName),
  );
});

test.each([
  ['ClockStyle', 'clockStyle'],
  ['RequestType', 'type'],
])('%s has the values of the TypeScript field %s', (enumName, fieldName) => {
  expect(getSwiftRawValues(enumName)).toEqual(
    getTypeScriptUnionValues(fieldName),
  );
});

test('the watch implements the delegate method for messages that expect a reply', () => {
  expect(watchSource).toMatch(
    /didReceiveMessage message: \[String: Any\],\s+replyHandler:/,
  );
});

test('the watch uses no queued transfer', () => {
  expect(watchSource).not.toMatch(
    /transferUserInfo|transferFile|updateApplicationContext/,
  );
});

test('the watch uses no networking API', () => {
  expect(watchSource).not.toMatch(/URLSession|import Network|\bsocket\(/);
});

test('the watch never reads the system time', () => {
  expect(watchSource).not.toMatch(/\bDate\b/);
});

test('the watch registers exactly the fonts that it uses', () => {
  const fontFileNames = watchSource
    .match(/(?<=Font\.custom\(")[^"]+/g)
    ?.map(name => `${name}.ttf`)
    .sort();

  expect(info.UIAppFonts).toEqual(fontFileNames);
});

test('the watch app is a companion that needs the phone app', () => {
  expect(info).toMatchObject({
    WKApplication: true,
    WKCompanionAppBundleIdentifier: 'app.linelight',
    WKRunsIndependentlyOfCompanionApp: false,
  });
});

test('the watch app may run while the wrist is down', () => {
  expect(info.WKBackgroundModes).toEqual(['physical-therapy']);
});
