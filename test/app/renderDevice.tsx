import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {App} from '../../src/App';
import {createFakeDevice, type FakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';

// Importing this module puts every test of the file on fake timers. All devices
// of a test share the window size and react-native-toast-message's one toast:
// look for a toast with `screen`, not within a device.

interface WindowSize {
  width: number;
  height: number;
  fontScale?: number;
}

const PORTRAIT_PHONE: WindowSize = {width: 390, height: 844};
// React commits when `act` ends, so a long advance is taken in steps.
const TIME_STEP_MS = 250;
// Enough for storage, a listening port, or a link on a LAN without delay.
const SETTLE_MS = 50;

let launchCountsByDevice = new Map<FakeDevice, number>();

function applyWindowSize({width, height, fontScale = 1}: WindowSize) {
  const metrics = {width, height, fontScale, scale: 3};
  Dimensions.set({window: metrics, screen: metrics});
}

beforeEach(() => {
  jest.useFakeTimers();
  launchCountsByDevice = new Map();
  applyWindowSize(PORTRAIT_PHONE);
});

afterEach(() => {
  launchCountsByDevice.forEach((_count, device) => device.kill());
  jest.clearAllTimers();
});

// One tree holds every device, since fireEvent ignores all but the last tree.
function createTree() {
  return (
    <View>
      {[...launchCountsByDevice].map(([device, launchCount]) => (
        <View key={device.address} testID={device.address}>
          <App key={launchCount} services={device.services} />
        </View>
      ))}
    </View>
  );
}

export async function advanceTime(durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIME_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Runs `action`, such as a device control, and then advances time by 50 ms. */
export async function runAndSettle(action: () => void): Promise<void> {
  await act(async () => action());
  await advanceTime(SETTLE_MS);
}

export function setWindowSize(size: WindowSize): Promise<void> {
  return runAndSettle(() => applyWindowSize(size));
}

/**
 * Launches the real App on `device`, beside those already rendered in this
 * test. The result has the queries of Testing Library, within that device.
 */
export async function renderDevice(
  device: FakeDevice = createFakeDevice(createFakeLan()),
) {
  const isFirstDevice = launchCountsByDevice.size === 0;
  launchCountsByDevice.set(device, 1);
  if (isFirstDevice) {
    render(createTree());
  } else {
    screen.rerender(createTree());
  }
  await advanceTime(SETTLE_MS);
  const queries = within(screen.getByTestId(device.address));

  return {
    ...queries,
    device,
    /** Presses the control whose accessible name is `name`. Takes 50 ms. */
    press(name: string | RegExp, role = 'button'): Promise<void> {
      const control = queries.getByRole(role, {name});
      return runAndSettle(() => fireEvent.press(control));
    },
    /** Replaces the text of the field that `label` names. Takes 50 ms. */
    typeText(label: string | RegExp, text: string): Promise<void> {
      const field = queries.getByLabelText(label);
      return runAndSettle(() => fireEvent.changeText(field, text));
    },
    /** Kills the app, as a crash does, and launches it again. */
    restart: () =>
      runAndSettle(() => {
        device.restart();
        const launchCount = launchCountsByDevice.get(device) ?? 0;
        launchCountsByDevice.set(device, launchCount + 1);
        screen.rerender(createTree());
      }),
  };
}

export type RenderedDevice = Awaited<ReturnType<typeof renderDevice>>;
