import {PAGE_HTML} from '../../src/network';
import {BUILT_IN_FORMATS} from '../../src/timer';
import {recordPageSounds} from './support/pageSounds';
import {
  clickButton,
  linkPage,
  setUpServedPageTests,
  waitForText,
} from './support/servedPageFixture';
import {waitForValue} from './support/waitForValue';

const {individual_indoor: INDOOR, match, pyramid} = BUILT_IN_FORMATS;
const LONG_WALK_UP = {...INDOOR, walkUpSec: 600};
const SHORT_END = {
  ...BUILT_IN_FORMATS.team,
  walkUpSec: 3,
  shootSec: 3,
  warnSec: 1,
};

const {startPhone, startLinkedPage} = setUpServedPageTests();

describe('joining', () => {
  test('the page is at most 150 kB', () => {
    expect(Buffer.byteLength(PAGE_HTML)).toBeLessThanOrEqual(150_000);
  });

  test('the page requests only itself and its own socket', async () => {
    const {phone, page} = await startPhone();
    const urls: string[] = [];
    page.on('request', request => urls.push(request.url()));
    page.on('websocket', socket => urls.push(socket.url()));

    await linkPage(page, phone);

    const {host} = new URL(phone.url);
    expect(urls.filter(url => !url.startsWith('data:'))).toEqual([
      `http://${host}/`,
      `ws://${host}/socket.io/?EIO=4&transport=websocket`,
    ]);
  });

  test('a code typed with a space links, and survives a reload', async () => {
    const {phone, page} = await startPhone();
    await page.goto(phone.url);

    await page.getByLabel('Four-digit code').fill('04 27');
    await page.keyboard.press('Enter');
    await waitForText(page, 'phase-label', 'READY');
    await page.reload();

    await waitForText(page, 'phase-label', 'READY');
  });

  test('a pairing URL with further hosts links', async () => {
    const {phone, page} = await startPhone();

    await page.goto(`${phone.url}#0427,192.168.43.1`);

    await waitForText(page, 'connection-badge', 'Connected');
  });

  test.each([
    ['042', 'The code has four digits'],
    ['1111', 'Wrong code. Check the four digits on the display.'],
  ])('the code %s is refused with its cause', async (code, expectedMessage) => {
    const {phone, page} = await startPhone();
    await page.goto(phone.url);

    await page.getByLabel('Four-digit code').fill(code);
    await page.getByRole('button', {name: 'Connect'}).click();

    await waitForValue(() => page.textContent('#code-error'), expectedMessage);
  });

  test('a browser that lacks a required API says that it is too old', async () => {
    const {phone, page} = await startPhone();
    await page.addInitScript('delete window.ResizeObserver');
    // The error is expected, so it must not be reported as uncaught.
    await page.addInitScript(
      "addEventListener('error', event => event.preventDefault())",
    );

    await page.goto(phone.url);

    expect(await page.textContent('#code-error')).toContain('too old');
  });

  test('device and format names stay text', async () => {
    const format = {...INDOOR, name: '<b id=injected>Club</b>'};
    const {page} = await startLinkedPage(format, '<img id=injected src=x>');

    const source = await page.textContent('#source');

    expect(source).toContain('<b id=injected>Club</b>');
    expect(source).toContain('<img id=injected src=x>');
    expect(await page.locator('#injected').count()).toBe(0);
  });

  test('without the Wake Lock API, a video keeps the screen on', async () => {
    const {phone, page} = await startPhone();
    await page.addInitScript('delete Navigator.prototype.wakeLock');

    await linkPage(page, phone);

    await waitForValue(
      () => page.$eval('video', video => video.currentTime > 0),
      true,
    );
  });
});

describe('mirroring', () => {
  test('a walk-up shows its phase, detail and end', async () => {
    const {phone, page} = await startLinkedPage(LONG_WALK_UP);

    phone.applyCommand({type: 'skipToEnd', endIndex: 1});
    phone.applyCommand({type: 'start'});

    await waitForText(page, 'phase-label', 'WALK UP');
    await waitForText(page, 'detail-label', 'CD');
    await waitForText(page, 'end-number', '2');
  });

  test('the digits count down between states', async () => {
    const {phone, page} = await startLinkedPage(LONG_WALK_UP);

    phone.applyCommand({type: 'start'});

    await waitForValue(
      () => page.getByTestId('countdown').textContent(),
      expect.stringMatching(/^5(8\d|9[0-8])$/),
    );
  });

  test('a match shows the clocks of both sides', async () => {
    const format = {...match, walkUpSec: 1, perArrowSec: 300, shootSec: 300};
    const {phone, page} = await startLinkedPage(format);

    phone.applyCommand({type: 'start'});

    await waitForText(page, 'waiting-countdown', '300');
    await waitForText(page, 'detail-label', 'A');
    await waitForText(page, 'phase-label', 'SHOOT');
  });

  test('a drill shows the next hold', async () => {
    const {page} = await startLinkedPage(pyramid);

    expect(await page.textContent('#timer')).toContain('NEXT 5 s');
  });

  test('a break shows minutes and seconds', async () => {
    const {phone, page} = await startLinkedPage();

    phone.applyCommand({type: 'startBreak', minutes: 15});

    await waitForText(page, 'phase-label', 'BREAK');
    expect(await page.getByTestId('countdown').textContent()).toMatch(
      /^(15:00|14:\d\d)$/,
    );
  });

  test('the digits are at least 78% of the height at 844 × 390', async () => {
    const {phone, page} = await startLinkedPage(LONG_WALK_UP);
    const capHeightEm = 0.7;
    // Any key dismisses the sound prompt, and does not reveal the toolbar.
    await page.keyboard.press('x');

    phone.applyCommand({type: 'start'});

    await waitForValue(async () => {
      const box = await page.getByTestId('countdown').boundingBox();
      return ((box?.height ?? 0) * capHeightEm) / 390 >= 0.78;
    }, true);
  });
});

describe('sound', () => {
  async function startAudiblePage(format = SHORT_END) {
    const {phone, page} = await startPhone(format);
    const sounds = await recordPageSounds(page);
    await linkPage(page, phone);
    await page.getByTestId('display-screen').click();
    await page.getByText('Click to turn on sound').waitFor({state: 'hidden'});
    return {phone, page, sounds};
  }

  test('after a click, an end sounds two, one and three signals', async () => {
    const {phone, sounds} = await startAudiblePage();

    phone.applyCommand({type: 'start'});

    await waitForValue(() => sounds, [2, 1, 3]);
  });

  test('in silent mode only an emergency sounds', async () => {
    const {phone, page, sounds} = await startAudiblePage();
    await clickButton(page, 'Sound: beep');
    await clickButton(page, 'Sound: voice');

    phone.applyCommand({type: 'start'});
    await waitForText(page, 'phase-label', 'COLLECT');
    phone.applyCommand({type: 'emergency'});

    await waitForValue(() => sounds, [5]);
  });
});

describe('outages', () => {
  test('a page that is cut off in a walk-up waits, then rejoins', async () => {
    const {phone, page} = await startLinkedPage(LONG_WALK_UP);
    phone.applyCommand({type: 'start'});
    await waitForText(page, 'phase-label', 'WALK UP');

    await phone.stopListening();
    await waitForText(page, 'connection-badge', 'Reconnecting');
    await waitForText(page, 'phase-label', 'WAIT');
    await phone.resumeListening();

    await waitForText(page, 'connection-badge', 'Connected');
    await waitForText(page, 'phase-label', 'WALK UP');
  });

  test('after 60 s the link is lost, and Reconnect restores it', async () => {
    const {phone, page} = await startPhone();
    await page.clock.install();
    await linkPage(page, phone);
    await phone.stopListening();
    await waitForText(page, 'connection-badge', 'Reconnecting');

    await page.clock.fastForward(61_000);
    await waitForText(page, 'connection-badge', 'Lost');
    await phone.resumeListening();
    await clickButton(page, 'Reconnect');

    await waitForText(page, 'connection-badge', 'Connected');
  });

  test('a removed page says so, and offers the code entry', async () => {
    const {phone, page} = await startLinkedPage();

    phone.getClients().forEach(client => phone.removeClient(client.deviceId));
    await page.getByText('This device was removed').waitFor();
    await clickButton(page, 'Enter a new code');

    expect(await page.getByLabel('Four-digit code').isVisible()).toBe(true);
  });
});
