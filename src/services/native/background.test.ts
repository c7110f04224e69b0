import {AppState, PermissionsAndroid, Platform} from 'react-native';
import {PlaybackNotificationManager} from 'react-native-audio-api';
import {createBackgroundExecution} from './background';

let mockIsTaskRunning = false;
jest.mock('react-native-audio-api', () => ({
  PlaybackNotificationManager: {
    show: jest.fn(),
    hide: jest.fn(),
    enableControl: jest.fn(),
  },
}));
jest.mock('./specs/NativeLinelightAndroid', () => ({
  startBackgroundTask: () => (mockIsTaskRunning = true),
  stopBackgroundTask: () => (mockIsTaskRunning = false),
}));

const STATUS = {title: 'SHOOT', text: 'End 1 of 20'};
const notifications = jest.mocked(PlaybackNotificationManager);
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

beforeEach(() => {
  jest.clearAllMocks();
  mockIsTaskRunning = false;
  AppState.currentState = 'active';
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
  requestPermission.mockReturnValue(new Promise(() => {}));
});

test('start shows the phase and runs the headless task', async () => {
  await createBackgroundExecution().start(STATUS);

  expect(notifications.show).toHaveBeenCalledWith({
    title: 'SHOOT',
    artist: 'End 1 of 20',
    state: 'playing',
  });
  expect(mockIsTaskRunning).toBe(true);
});

test('the notification permission is requested once, and not awaited', async () => {
  const background = createBackgroundExecution();

  await background.start(STATUS);
  await background.stop();
  await background.start(STATUS);

  expect(requestPermission.mock.calls).toEqual([
    ['android.permission.POST_NOTIFICATIONS'],
  ]);
});

test('start rejects in the background on Android', async () => {
  AppState.currentState = 'background';

  await expect(createBackgroundExecution().start(STATUS)).rejects.toThrow(
    'in the background',
  );
  expect(notifications.show).not.toHaveBeenCalled();
});

test('a failed notification leaves no wake lock', async () => {
  notifications.show.mockRejectedValueOnce(new Error('No context'));

  await expect(createBackgroundExecution().start(STATUS)).rejects.toThrow();

  expect(mockIsTaskRunning).toBe(false);
});

test('stop during start releases the service and the task', async () => {
  const background = createBackgroundExecution();

  await Promise.all([background.start(STATUS), background.stop()]);

  expect(notifications.hide).toHaveBeenCalledTimes(1);
  expect(mockIsTaskRunning).toBe(false);
});

test('an update is shown only while started', async () => {
  const background = createBackgroundExecution();

  background.update({title: 'READY', text: ''});
  await background.start(STATUS);
  background.update({title: 'COLLECT', text: ''});
  await background.stop();

  expect(notifications.show.mock.calls.map(([{title}]) => title)).toEqual([
    'SHOOT',
    'COLLECT',
  ]);
});

test('the iOS lock screen gets no playback control', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createBackgroundExecution().start(STATUS);

  expect(notifications.enableControl).toHaveBeenCalledWith('play', false);
  expect(notifications.enableControl).not.toHaveBeenCalledWith(
    expect.anything(),
    true,
  );
});
