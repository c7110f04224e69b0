import {readdirSync} from 'node:fs';
import path from 'node:path';
import requestFixture from '../fixtures/watch/request.json';
import stateFixture from '../fixtures/watch/state.json';
import {
  findElements,
  findInManifest,
  listPermissions,
  readAndroidText,
  readXml,
} from './androidFiles';
import {ROOT_DIRECTORY} from './iosFiles';
import {parseKotlin} from './parsers';

const WEAR_PACKAGE = 'wear/src/main/java/app/linelight/wear';

const JSON_TYPES: Record<string, string> = {
  Boolean: 'boolean',
  ClockStyle: 'string',
  Double: 'number',
  Long: 'number',
  RequestType: 'string',
  String: 'string',
};

const messages = parseKotlin(readAndroidText(`${WEAR_PACKAGE}/Messages.kt`));

function getClassSource(className: string): string {
  const declaration = messages.find({
    rule: {
      kind: 'class_declaration',
      has: {kind: 'type_identifier', regex: `^${className}$`},
    },
  });
  return declaration?.text() ?? '';
}

test.each([
  ['WatchState', stateFixture],
  ['WatchRequest', requestFixture],
])('%s has the fields and types of its fixture', (className, fixture) => {
  const expectedFields = Object.entries(fixture).map(([name, value]) => [
    name,
    typeof value,
  ]);

  const fields = [
    ...getClassSource(className).matchAll(/val (\w+): (\w+)/g),
  ].map(([, name, type = '']) => [name, JSON_TYPES[type]]);

  expect(fields).toEqual(expectedFields);
});

test.each([
  ['ClockStyle', 'clockStyle'],
  ['RequestType', 'type'],
])('%s has the values of the TypeScript field %s', (className, fieldName) => {
  const expectedValues = readAndroidText('../src/core/watch/messages.ts')
    .split('\n')
    .find(line => line.startsWith(`  ${fieldName}: `))
    ?.match(/(?<=')\w+/g);

  const values = getClassSource(className).match(/(?<=@SerialName\(")\w+/g);

  expect(values).not.toBeNull();
  expect(values).toEqual(expectedValues);
});

test('the watch cannot open a socket', () => {
  expect(listPermissions('wear')).toEqual({
    requested: ['VIBRATE', 'WAKE_LOCK'],
    removed: ['INTERNET'],
  });
});

test('the release build keeps the ambient callbacks', () => {
  expect(readAndroidText('wear/build.gradle')).toContain(
    'minifyEnabled = false',
  );
});

test('the app installs on watches only', () => {
  expect(findInManifest('wear', 'uses-feature')).toEqual([
    {'android:name': 'android.hardware.type.watch'},
  ]);
});

test('the app declares that it needs the phone', () => {
  expect(findInManifest('wear', 'application/meta-data')).toEqual([
    {
      'android:name': 'com.google.android.wearable.standalone',
      'android:value': 'false',
    },
  ]);
});

test.each(['app', 'wear'])(
  ':%s takes its applicationId and signing key from application.gradle',
  module => {
    const script = readAndroidText(`${module}/build.gradle`);

    expect(script).toContain('apply from: "../application.gradle"');
    expect(script).not.toMatch(/applicationId|signingConfig/);
  },
);

test.each([
  ['app', 'PHONE_CAPABILITY'],
  ['wear', 'WATCH_CAPABILITY'],
])(':%s advertises %s', (module, constantName) => {
  const [capability] = findElements(
    readXml(`${module}/src/main/res/values/wear.xml`),
    'resources/string-array/item',
  );

  expect(
    readAndroidText('common/src/main/java/app/linelight/common/NearbyLink.kt'),
  ).toContain(`${constantName} = "${capability}"`);
});

test('every font of the watch is in assets/fonts', () => {
  const fontNames = readAndroidText(`${WEAR_PACKAGE}/ui/Theme.kt`).match(
    /(?<="fonts\/)[^"]+/g,
  );

  expect(fontNames).toContain('BarlowCondensed-Bold.ttf');
  expect(readdirSync(path.join(ROOT_DIRECTORY, 'assets/fonts'))).toEqual(
    expect.arrayContaining(fontNames ?? []),
  );
});
