import net from 'node:net';
import {advanceTime, renderDevice} from '../app/renderDevice';
import {getText, openDisplay, openRemote, pressAll} from '../app/timerScreens';
import type {RenderedDevice} from '../app/renderDevice';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';

const CONNECTING_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'] as const;

/** Attempts by any route other than the Network service. None may succeed. */
const bypassAttempt = jest.fn(() => {
  throw new Error('A connection bypassed the Network service.');
});

beforeAll(() => {
  CONNECTING_GLOBALS.forEach(name =>
    Object.defineProperty(globalThis, name, {value: bypassAttempt}),
  );
  jest.spyOn(net.Socket.prototype, 'connect').mockImplementation(bypassAttempt);
});

/** Runs all four ends of Mixed team. */
async function runRound(phone: RenderedDevice) {
  for (let endIndex = 0; endIndex < 4; endIndex++) {
    await phone.press('Start');
    await advanceTime(95_000);
  }
}

test('a whole round in Simple mode opens no connection and no port', async () => {
  const lan = createFakeLan();
  const phone = await renderDevice(createFakeDevice(lan));
  await pressAll(phone, 'Simple mode', 'Mixed team');

  await runRound(phone);

  expect(phone.getByText('ROUND OVER')).toBeTruthy();
  expect(lan.connectionAttempts).toEqual([]);
  expect(lan.openedPorts).toEqual([]);
  expect(lan.discovery.getPublishedDisplays()).toEqual([]);
  expect(bypassAttempt).not.toHaveBeenCalled();
});

test('a whole paired round connects only to the display', async () => {
  const lan = createFakeLan();
  const display = await openDisplay(lan, 'Left tablet', 'Mixed team');
  const remote = await openRemote(lan, display);

  await runRound(remote);

  expect(getText(display, 'phase-label')).toBe('COLLECT');
  expect(lan.connectionAttempts).toEqual([
    {from: remote.device.address, host: display.device.address, port: 8420},
  ]);
  expect(bypassAttempt).not.toHaveBeenCalled();
});
