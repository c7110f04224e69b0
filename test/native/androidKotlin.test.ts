import {name as appName} from '../../app.json';
import {GRADLE_MODULES, listSourceFiles, readAndroidText} from './androidFiles';
import {parseKotlin} from './parsers';

const APP_PACKAGE = 'app/src/main/java/app/linelight';

/** The Kotlin type that codegen gives each TypeScript type. */
const KOTLIN_TYPES: Record<string, string> = {
  number: 'Double',
  string: 'String',
};

const kotlinFiles = GRADLE_MODULES.flatMap(module =>
  listSourceFiles(module, '.kt'),
);

function listSyntaxErrors(source: string): string[] {
  return parseKotlin(source)
    .findAll({rule: {kind: 'ERROR'}})
    .map(node => `${node.range().start.line + 1}: ${node.text()}`);
}

function readSpec(moduleName: string): string {
  return readAndroidText(`../src/services/native/specs/Native${moduleName}.ts`);
}

function readModule(moduleName: string): string {
  return readAndroidText(`${APP_PACKAGE}/${moduleName}Module.kt`);
}

function listExpectedSignatures(spec: string): string[] {
  const methods = [...spec.matchAll(/^ {2}(\w+)\((.*)\): (\w+).*;$/gm)];
  return methods.map(([, name, parameterList = '', returnType = '']) => {
    const parameters = [
      parameterList.replace(/(?<=: )\w+/g, type => KOTLIN_TYPES[type] ?? type),
      returnType === 'Promise' ? 'promise: Promise' : '',
    ].filter(Boolean);
    const kotlinType = KOTLIN_TYPES[returnType];
    const suffix = kotlinType ? `: ${kotlinType}` : '';
    return `${name}(${parameters.join(', ')})${suffix}`;
  });
}

test('the parser detects a syntax error', () => {
  expect(listSyntaxErrors('class Timer { fun start( { }')).not.toEqual([]);
});

describe.each(kotlinFiles)('%s', filePath => {
  const source = readAndroidText(filePath);

  test('has no syntax error', () => {
    expect(listSyntaxErrors(source)).toEqual([]);
  });

  test('declares the package of its directory', () => {
    const directory = /\/java\/(.+)\//.exec(filePath)?.[1];

    expect(/^package (.+)/.exec(source)?.[1]).toBe(
      directory?.replaceAll('/', '.'),
    );
  });
});

describe.each([
  ['LinelightDevice', 'getElapsedMs(): Double'],
  ['LinelightAndroid', 'bindToWifi(host: String, promise: Promise)'],
])('%s', (moduleName, exampleSignature) => {
  test('implements every method of its spec', () => {
    const expectedSignatures = listExpectedSignatures(readSpec(moduleName));

    const signatures = readModule(moduleName).match(
      /(?<=override fun ).+?(?= [{=])/g,
    );

    expect(expectedSignatures).toContain(exampleSignature);
    expect(signatures).toEqual(expect.arrayContaining(expectedSignatures));
  });

  test('is registered under the name of its spec', () => {
    expect(readAndroidText(`${APP_PACKAGE}/LinelightPackage.kt`)).toContain(
      `Native${moduleName}Spec.NAME to ::${moduleName}Module`,
    );
  });
});

test('LinelightAndroid emits every event of its spec', () => {
  const expectedEvents =
    readSpec('LinelightAndroid').match(/(?<=readonly on)\w+/g);

  const events = readModule('LinelightAndroid').match(/(?<=emitOn)\w+/g);

  expect(events).toContain('WatchMessage');
  expect(events).toEqual(expectedEvents);
});

test('the headless task has the key that index.js registers', () => {
  const taskKey = /registerHeadlessTask\(\s*'(\w+)'/.exec(
    readAndroidText('../index.js'),
  )?.[1];

  expect(readAndroidText(`${APP_PACKAGE}/BackgroundTask.kt`)).toContain(
    `TASK_KEY = "${taskKey}"`,
  );
});

test('the activity renders the component that app.json names', () => {
  expect(readAndroidText(`${APP_PACKAGE}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});
