import {execFileSync} from 'node:child_process';
import {ROOT_DIRECTORY} from './iosFiles';

type Platform = 'android' | 'ios';

interface CliConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
  project: Record<Platform, object>;
}

// A library that is not listed here fails the tests below, so that its native
// code is checked against the no-data guarantee before it ships.
const SHARED_LIBRARIES = [
  '@iternio/react-native-tts',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-camera-kit-no-google',
  'react-native-device-info',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-tcp-socket',
  'react-native-zeroconf',
];

let config: CliConfig;

function getLinkedLibraries(platform: Platform): string[] {
  return Object.entries(config.dependencies)
    .filter(([, dependency]) => dependency.platforms[platform])
    .map(([name]) => name)
    .sort();
}

beforeAll(() => {
  const output = execFileSync('npx', ['--no', 'react-native', 'config'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  config = JSON.parse(output);
});

test('Android links the shared libraries and no other', () => {
  expect(getLinkedLibraries('android')).toEqual(SHARED_LIBRARIES);
});

test('iOS also links the Apple Watch library', () => {
  expect(getLinkedLibraries('ios')).toEqual(
    [...SHARED_LIBRARIES, 'react-native-watch-connectivity'].sort(),
  );
});

test('the CLI finds the phone app of each platform', () => {
  expect(config.project).toMatchObject({
    android: {appName: 'app', applicationId: 'app.linelight'},
    // pod install adds a workspace, which the CLI then prefers.
    ios: {xcodeProject: {name: expect.stringMatching(/^Linelight\.xc/)}},
  });
});
