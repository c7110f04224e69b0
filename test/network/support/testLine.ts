import type {Command} from '../../../src/timer';
import {createFakeNetwork} from './fakeNetwork';
import type {NetworkOptions} from './fakeNetwork';
import {TestController} from './testController';
import {TestDisplay} from './testDisplay';
import type {DisplayOptions} from './testDisplay';
import {advanceTime} from './virtualTime';

const CLOCK_OFFSET_STEP_MS = 7321;

/** A controller linked to `displayCount` displays, with clocks seconds apart. */
export async function createLine(
  displayCount: number,
  options: NetworkOptions & DisplayOptions = {},
) {
  const network = createFakeNetwork(options);
  const controller = new TestController(network);
  const displays: TestDisplay[] = [];

  function createDisplay() {
    const clockOffsetMs = (displays.length + 1) * CLOCK_OFFSET_STEP_MS;
    const display = new TestDisplay(network, {clockOffsetMs, ...options});
    displays.push(display);
    return display;
  }

  function getDisplay(index: number): TestDisplay {
    const display = displays[index];
    if (!display) {
      throw new Error(`No display has index ${index}`);
    }
    return display;
  }

  while (displays.length < displayCount) {
    await controller.pair(createDisplay());
  }

  return {
    network,
    controller,
    displays,
    createDisplay,
    get first() {
      return getDisplay(0);
    },
    get second() {
      return getDisplay(1);
    },
    getStates: () => displays.map(display => display.session.state),
    getSignals: () => displays.map(display => display.audio.getSignals()),
    /** Sends each command from the controller, and waits each number of seconds. */
    async run(...steps: Array<Command | number>) {
      for (const step of steps) {
        if (typeof step === 'number') {
          await advanceTime(step * 1000);
        } else {
          controller.send(step);
        }
      }
    },
    /** Restores the network of `device`, and tells the controller of it. */
    async endOutage(device: {address: string}) {
      network.restore(device.address);
      controller.group.retryNow();
      await advanceTime(1000);
    },
  };
}

export const START: Command = {type: 'start'};
export const NEXT: Command = {type: 'next'};
export const PAUSE: Command = {type: 'pause'};
export const STOP: Command = {type: 'stop'};
export const DONE: Command = {type: 'done'};
export const EMERGENCY: Command = {type: 'emergency'};
export const CLEAR: Command = {type: 'clearEmergency'};
