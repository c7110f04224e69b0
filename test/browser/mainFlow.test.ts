import {setTimeout as delay} from 'node:timers/promises';
import decodeQrCode from 'jsqr';
import type {Frame, Page} from 'playwright-core';
import {PNG} from 'pngjs';
import {io, type Socket} from 'socket.io-client';
import {
  becomeDisplay,
  pairByTyping,
  pressButtons,
  waitForTexts,
} from './support/phoneSteps';
import {startPreview, type Preview} from './support/preview';
import {waitForValue} from './support/waitForValue';

const BUILD_TIMEOUT_MS = 240_000;
const TWO_ENDS_TIMEOUT_MS = 180_000;

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
}, BUILD_TIMEOUT_MS);
afterEach(() => preview.closePages());
afterAll(() => preview.close());

async function getPhoneFrame(page: Page, name: string): Promise<Frame> {
  const element = await page.waitForSelector(`iframe[title="${name}"]`);
  const frame = await element.contentFrame();
  if (!frame) {
    throw new Error(`The iframe "${name}" has no content frame.`);
  }
  return frame;
}

function getSignals(phone: Frame): Promise<number[]> {
  return phone.evaluate(() =>
    window.linelight.getSounds().map(sound => sound.burstCount),
  );
}

function waitForEvent(socket: Socket, event: string): Promise<unknown> {
  return new Promise(resolve => socket.once(event, resolve));
}

test(
  'the two phones of the preview pair and run two ends of Individual indoor',
  async () => {
    const page = await preview.openPage({
      viewport: {width: 1280, height: 1200},
    });
    await page.goto(preview.url);
    const display = await getPhoneFrame(page, 'Phone 1');
    const remote = await getPhoneFrame(page, 'Phone 2');
    const waitForPhase = (phase: string, detail: string, endNumber: string) =>
      waitForTexts(display, {
        'phase-label': phase,
        'detail-label': detail,
        'end-number': endNumber,
      });

    async function runEnd(endNumber: string, details: string[]) {
      await pressButtons(remote, 'Start');
      for (const detail of details) {
        for (const phase of ['WALK UP', 'SHOOT']) {
          await waitForPhase(phase, detail, endNumber);
          await pressButtons(remote, 'Next');
        }
      }
      await waitForTexts(display, {'phase-label': 'COLLECT'});
    }

    await pairByTyping(
      remote,
      await becomeDisplay(display, 'Individual indoor'),
    );
    await runEnd('1', ['AB', 'CD']);
    // Longer than the 2 s in which Start is refused.
    await delay(3000);
    await waitForTexts(display, {'phase-label': 'COLLECT'});
    expect(await getSignals(display)).toEqual([2, 1, 2, 1, 3]);

    await runEnd('2', ['CD', 'AB']);
    await waitForValue(
      () => getSignals(display),
      [2, 1, 2, 1, 3, 2, 1, 2, 1, 3],
    );
  },
  TWO_ENDS_TIMEOUT_MS,
);

test('a stock socket.io-client pairs with the address on the display and drives it', async () => {
  const {page} = await preview.openDevice('Hall');
  const {code, address} = await becomeDisplay(page, 'Individual indoor');
  const socket = io(`http://${address}`, {transports: ['websocket']});
  function sendCommand(event: string, seq: number) {
    socket.emit(event, {seq});
    return waitForEvent(socket, 'state');
  }

  try {
    const identity = {deviceId: 'node-client', name: 'Laptop'};
    socket.emit('hello', {...identity, role: 'controller', code});
    expect(await waitForEvent(socket, 'ok')).toMatchObject({
      session: {state: 'idle', seq: 0},
    });

    expect(await sendCommand('start', 1)).toMatchObject({
      state: 'walkup',
      currentDetail: 'AB',
      phaseEndsAt: expect.any(Number),
    });
    expect(await sendCommand('pause', 2)).toMatchObject({state: 'paused'});
    await waitForTexts(page, {'phase-label': 'PAUSED'});
    await sendCommand('emergency', 3);
    await waitForTexts(page, {'phase-label': 'STOP'});
  } finally {
    socket.close();
  }
});

test('acceptance check 6: the QR code, decoded from the pixels of the screen, pairs', async () => {
  const display = await preview.openDevice('Hall');
  const remote = await preview.openDevice('Remote', {isDiscoveryBlocked: true});
  const {code, address} = await becomeDisplay(display.page, 'Team');
  const {data, width, height} = PNG.sync.read(await display.page.screenshot());

  const qrCode = decodeQrCode(new Uint8ClampedArray(data), width, height);
  expect(qrCode?.data).toBe(`http://${address}/#${code}`);
  await pressButtons(remote.page, 'Remote control', 'Scan QR');
  await remote.page.getByText('Point at the display’s QR code').waitFor();
  await remote.showToCamera(qrCode?.data ?? null);
  await pressButtons(remote.page, 'Start');

  await waitForTexts(display.page, {'phase-label': 'WALK UP'});
  expect([...display.errors, ...remote.errors]).toEqual([]);
});
