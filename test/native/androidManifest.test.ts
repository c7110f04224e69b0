import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {
  findElements,
  findInManifest,
  listPermissions,
  readAndroidText,
  readXml,
} from './androidFiles';
import {ROOT_DIRECTORY} from './iosFiles';

const permissions = listPermissions('app');

function listLibraryPermissions(packageName: string): string[] {
  const manifestPath = path.join(
    ROOT_DIRECTORY,
    `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
  );
  const manifest = existsSync(manifestPath)
    ? readFileSync(manifestPath, 'utf8')
    : '';
  return manifest.match(/(?<=android\.permission\.)\w+/g) ?? [];
}

test('the phone requests only the permissions that its features need', () => {
  expect(permissions.requested).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
    'VIBRATE',
  ]);
});

test('every permission of a library is either requested or removed', () => {
  const libraryPermissions = Object.keys(dependencies).flatMap(
    listLibraryPermissions,
  );

  expect(libraryPermissions).toContain('READ_EXTERNAL_STORAGE');
  expect([...permissions.requested, ...permissions.removed]).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('a device needs neither a camera nor Wi-Fi', () => {
  expect(findInManifest('app', 'uses-feature')).toEqual(
    ['camera', 'camera.autofocus', 'wifi'].map(feature => ({
      'android:name': `android.hardware.${feature}`,
      'android:required': 'false',
    })),
  );
});

test('a release build can open ws:// connections', () => {
  expect(findInManifest('app', 'application')).toMatchObject([
    {'android:usesCleartextTraffic': 'true'},
  ]);
});

test('speech engines are visible to the app', () => {
  expect(findInManifest('app', 'queries/intent/action')).toEqual([
    {'android:name': 'android.intent.action.TTS_SERVICE'},
  ]);
});

test('the audio service is a private media playback service', () => {
  expect(findInManifest('app', 'application/service')).toMatchObject([
    {
      'android:name':
        'com.swmansion.audioapi.system.CentralizedForegroundService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback',
    },
  ]);
});

test.each([
  'orientation',
  'screenSize',
  'smallestScreenSize',
  'screenLayout',
  'density',
  'fontScale',
  'keyboard',
  'navigation',
  'uiMode',
])('a change of %s does not restart the activity', configChange => {
  const [activity] = findInManifest('app', 'application/activity');

  expect(String(activity?.['android:configChanges']).split('|')).toContain(
    configChange,
  );
});

describe.each(['app', 'wear'])('no data leaves :%s', module => {
  test('backup is off', () => {
    expect(findInManifest(module, 'application')).toMatchObject([
      {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      },
    ]);
  });

  test('no emoji font is downloaded', () => {
    expect(findInManifest(module, 'application/provider/meta-data')).toEqual([
      {
        'android:name': 'androidx.emoji2.text.EmojiCompatInitializer',
        'tools:node': 'remove',
      },
    ]);
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  section => {
    const exclusions = findElements(
      readXml('common/src/main/res/xml/data_extraction_rules.xml'),
      `data-extraction-rules/${section}/exclude`,
    );

    expect(exclusions.map(exclusion => exclusion.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('Gradle excludes the install referrer', () => {
  expect(readAndroidText('build.gradle')).toContain(
    'exclude(group: "com.android.installreferrer")',
  );
});

test.each(['disableAudioapiFFmpeg', 'disableAudioapiStaticExternalLibs'])(
  'the audio library reads the Gradle property %s, which is set',
  property => {
    const libraryScript = readAndroidText(
      '../node_modules/react-native-audio-api/android/build.gradle',
    );

    expect(libraryScript).toContain(`getProperty("${property}")`);
    expect(readAndroidText('gradle.properties')).toContain(`${property}=true`);
  },
);
