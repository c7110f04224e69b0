import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ROOT_DIRECTORY, readIosText} from './iosFiles';

const CODEGEN_TIMEOUT_MS = 240000;

const moduleSource = readIosText('Linelight/LinelightDeviceModule.mm');
let outputDirectory: string;

function readGeneratedFile(fileName: string): string {
  const filePath = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).find(candidate => path.basename(candidate) === fileName);
  if (!filePath) {
    throw new Error(`Codegen wrote no file named ${fileName}.`);
  }
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

function getObjectiveCSignatures(source: string): string[] {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'linelight-codegen-'));
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${ROOT_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ],
    {cwd: ROOT_DIRECTORY, stdio: 'pipe'},
  );
}, CODEGEN_TIMEOUT_MS);

afterAll(() => {
  rmSync(outputDirectory, {recursive: true});
});

test.each(['NativeLinelightDeviceSpec', 'NativeLinelightAndroidSpec'])(
  'Android gets the abstract class %s',
  className => {
    expect(readGeneratedFile(`${className}.java`)).toContain(
      `public abstract class ${className} `,
    );
  },
);

test('iOS gets no protocol for the Android-only module', () => {
  const header = readGeneratedFile('LinelightSpec.h');

  expect(header.match(/(?<=@protocol )\w+/g)).toEqual([
    'NativeLinelightDeviceSpec',
  ]);
});

test('the iOS module implements every method of the generated protocol', () => {
  const protocol = /@protocol[^@]+@end/.exec(
    readGeneratedFile('LinelightSpec.h'),
  );
  const expectedSignatures = getObjectiveCSignatures(protocol?.[0] ?? '');

  expect(expectedSignatures).toContain('- (NSNumber *)getElapsedMs');
  expect(getObjectiveCSignatures(moduleSource)).toEqual(
    expect.arrayContaining(expectedSignatures),
  );
});

test('iOS resolves LinelightDevice to the implemented class', () => {
  const className = /@implementation (\w+)/.exec(moduleSource)?.[1];

  expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
    `@"LinelightDevice": @"${className}"`,
  );
});
