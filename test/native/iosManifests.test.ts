import {readIosPlist, readIosText} from './iosFiles';

const info = readIosPlist('Linelight/Info.plist');
const podfile = readIosText('Podfile');

test('signals continue on a locked screen', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('discovery may browse for the Linelight service', () => {
  expect(info.NSBonjourServices).toEqual(['_linelight._tcp']);
});

test('unencrypted connections are allowed on the local network only', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

// App Store Connect requires an entry for each API that a library links:
// recording in react-native-audio-api, and location in react-native-device-info.
test('only the used and the linked APIs have usage descriptions', () => {
  const descriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('QR code'),
    NSLocalNetworkUsageDescription: expect.stringContaining('Wi-Fi'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('never uses'),
    NSMicrophoneUsageDescription: expect.stringContaining('never uses'),
  });
});

test.each([
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
])('%s has portrait and both landscapes', key => {
  expect(info[key]).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test("React Native's StatusBar component controls the status bar", () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(false);
});

test('the app has one scene, managed by SceneDelegate', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
      ],
    },
  });
});

test('AppDelegate starts the component that app.json names', () => {
  const {name} = JSON.parse(readIosText('../app.json'));

  expect(readIosText('Linelight/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test.each(['Linelight', 'LinelightWatch'])(
  'the privacy manifest of %s declares no collected data and no tracking',
  targetName => {
    expect(readIosPlist(`${targetName}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  },
);

test('the privacy manifest gives a reason for reading the time since boot', () => {
  expect(
    readIosPlist('Linelight/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
  ).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
    NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
  });
});

test('the Podfile compiles the camera permission handler alone', () => {
  expect(podfile).toContain("setup_permissions(['Camera'])");
});

test.each(['DISABLE_AUDIOAPI_FFMPEG', 'DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'])(
  'the Podfile sets %s',
  variableName => {
    expect(podfile).toContain(`ENV['${variableName}'] = '1'`);
  },
);
