import {AppState} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import {createAudioOutput} from './audio';

const mockEventListeners = new Map<string, (event: object) => void>();
const mockResume = jest.fn();
/** The context that was created last. */
let mockContext = mockCreateContext(0);

function mockCreateContext(sampleRate: number) {
  return {
    sampleRate,
    state: 'suspended',
    currentTime: 0,
    async resume() {
      await mockResume();
      this.state = 'running';
    },
    async close() {
      this.state = 'closed';
    },
  };
}

jest.mock('react-native-audio-api', () => ({
  AudioContext: function ({sampleRate = 48_000} = {}) {
    mockContext = mockCreateContext(sampleRate);
    return mockContext;
  },
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: (name: string, listener: () => void) =>
      mockEventListeners.set(name, listener),
  },
}));

const audioManager = jest.mocked(AudioManager);

async function emitEvent(name: string, event: object = {}) {
  mockEventListeners.get(name)?.(event);
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns the context's state at each restart notification. */
async function openOutput() {
  const audio = createAudioOutput();
  const notifiedStates: string[] = [];
  audio.subscribeToRestart(() => notifiedStates.push(mockContext.state));
  const context = await audio.open();
  return {audio, context, notifiedStates};
}

async function beginInterruption() {
  mockContext.state = 'suspended';
  await emitEvent('interruption', {type: 'began'});
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  AppState.currentState = 'background';
  mockResume.mockReset();
});

test('open gives a running context in a playback session', async () => {
  await openOutput();

  expect(mockContext.state).toBe('running');
  expect(audioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
  });
  expect(audioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
});

test('a context that cannot start is released, and open rejects', async () => {
  mockResume.mockRejectedValue(new Error('Failed to resume'));

  await expect(createAudioOutput().open()).rejects.toThrow('Failed to resume');

  expect(mockContext.state).toBe('closed');
  expect(audioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('close during open releases the context and the focus', async () => {
  const audio = createAudioOutput();

  await Promise.all([audio.open(), audio.close()]);

  expect(mockContext.state).toBe('closed');
  expect(audioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(
    false,
  );
});

test('listeners run before and after an interrupted context resumes', async () => {
  const {notifiedStates} = await openOutput();
  await beginInterruption();

  await emitEvent('interruption', {type: 'ended', shouldResume: false});

  expect(notifiedStates).toEqual(['suspended', 'running']);
});

test('a refused reactivation is tried again', async () => {
  await openOutput();
  await beginInterruption();
  audioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('Busy'));
  await emitEvent('interruption', {type: 'ended'});
  expect(mockContext.state).toBe('suspended');

  await jest.advanceTimersByTimeAsync(1000);

  expect(mockContext.state).toBe('running');
});

test('foregrounding ends an interruption that had no end event', async () => {
  await openOutput();
  await beginInterruption();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(mockContext.state).toBe('running');
});

test('a visible app takes the session back', async () => {
  AppState.currentState = 'active';
  await openOutput();

  await beginInterruption();
  await jest.advanceTimersByTimeAsync(1000);

  expect(mockContext.state).toBe('running');
});

test('a route change notifies listeners', async () => {
  const {notifiedStates} = await openOutput();

  await emitEvent('routeChange');

  expect(notifiedStates).toEqual(['running']);
});

test('a route change during a call does not resume', async () => {
  await openOutput();
  await beginInterruption();

  await emitEvent('routeChange');

  expect(mockContext.state).toBe('suspended');
});

test('the end of an interruption leaves a closed output closed', async () => {
  const {audio} = await openOutput();
  await beginInterruption();
  await audio.close();

  await emitEvent('interruption', {type: 'ended'});

  expect(mockContext.state).toBe('closed');
});

test('a context that stops without an event is resumed', async () => {
  await openOutput();
  mockContext.state = 'suspended';

  await jest.advanceTimersByTimeAsync(1000);

  expect(mockContext.state).toBe('running');
});

test('a context that cannot resume is replaced', async () => {
  const {context} = await openOutput();
  const failedContext = mockContext;
  failedContext.state = 'suspended';
  mockResume.mockRejectedValueOnce(new Error('Failed to resume'));

  await jest.advanceTimersByTimeAsync(1000);
  mockContext.currentTime = 7;

  expect(failedContext.state).toBe('closed');
  expect(mockContext.state).toBe('running');
  expect(context.currentTime).toBe(7);
});

test('an app in the background leaves the session to a call', async () => {
  await openOutput();

  await beginInterruption();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(mockContext.state).toBe('suspended');
});

test('a closed output has no timer', async () => {
  const {audio} = await openOutput();

  await audio.close();

  expect(jest.getTimerCount()).toBe(0);
});
