import type {Page} from 'playwright-core';
import {BUILT_IN_FORMATS, type Format} from '../../src/timer';
import type {HostPhone} from './support/hostPhone';
import {
  clickButton,
  linkPage,
  setUpServedPageTests,
  takeControl,
  waitForText,
} from './support/servedPageFixture';
import {waitForValue} from './support/waitForValue';

const LONG_WALK_UP = {...BUILT_IN_FORMATS.individual_indoor, walkUpSec: 600};

const {startLinkedPage} = setUpServedPageTests();

async function startControllingPage(format: Format = LONG_WALK_UP) {
  const linked = await startLinkedPage(format);
  await takeControl(linked.page);
  return linked;
}

function getRoles(phone: HostPhone): string[] {
  return phone.getClients().map(client => client.role);
}

function waitForMainButton(page: Page): Promise<void> {
  return waitForValue(() => page.isEnabled('#main'), true);
}

/** The emergency arrives after any earlier command, so the count is final. */
async function countCommandsBeforeEmergency(page: Page, phone: HostPhone) {
  await clickButton(page, 'Emergency stop');
  await waitForValue(() => phone.runner.getSession().isEmergency, true);
  return phone.runner.getSession().seq - 1;
}

test('a page takes control and gives it back', async () => {
  const {phone, page} = await startControllingPage();
  await waitForValue(() => getRoles(phone), ['controller']);

  await clickButton(page, 'Give back control');

  await waitForValue(() => getRoles(phone), ['display']);
});

test('a reload frees the slot of the controller', async () => {
  const {phone, page} = await startControllingPage();

  await page.reload();

  await waitForValue(() => getRoles(phone), ['display']);
});

test('a page cannot take control from a controller', async () => {
  const {phone, page} = await startControllingPage();
  const secondPage = await page.context().newPage();

  await linkPage(secondPage, phone);

  await waitForValue(() => secondPage.isDisabled('#role'), true);
  expect(await secondPage.textContent('#source')).toContain('Controlled by');
});

test('without control, keys do nothing and Emergency stop works', async () => {
  const {phone, page} = await startLinkedPage();

  await page.keyboard.press('PageDown');

  expect(await countCommandsBeforeEmergency(page, phone)).toBe(0);
});

test('the buttons start, pause and stop', async () => {
  const {page} = await startControllingPage();

  await clickButton(page, 'Start');
  await waitForText(page, 'phase-label', 'WALK UP');
  await clickButton(page, 'Pause');
  await waitForText(page, 'phase-label', 'PAUSED');
  await clickButton(page, 'Stop');
  await waitForText(page, 'phase-label', 'WAIT');
});

test.each([
  ['PageDown', 'PageUp', 'b'],
  ['ArrowRight', 'ArrowLeft', '.'],
  ['Space', 'ArrowUp', 'Shift+B'],
])('%s starts, %s pauses and %s raises an emergency', async (...keys) => {
  const {page} = await startControllingPage();
  const expectedLabels = ['WALK UP', 'PAUSED', 'STOP'];

  for (const [index, key] of keys.entries()) {
    await page.keyboard.press(key);
    await waitForText(page, 'phase-label', expectedLabels[index] ?? '');
  }
});

test('a key that is held down sends one command', async () => {
  const {phone, page} = await startControllingPage();
  await page.keyboard.down('PageDown');
  await waitForText(page, 'phase-label', 'WALK UP');
  await waitForMainButton(page);

  await page.keyboard.down('PageDown');

  expect(await countCommandsBeforeEmergency(page, phone)).toBe(1);
});

test('a clicker cannot confirm the clearing of an emergency', async () => {
  const {phone, page} = await startControllingPage();
  phone.applyCommand({type: 'emergency'});
  await waitForText(page, 'phase-label', 'STOP');

  await page.keyboard.press('PageDown');
  await page.keyboard.press('PageDown');

  expect(await page.getByText('Clear the emergency?').isVisible()).toBe(true);
  expect(phone.runner.getSession().isEmergency).toBe(true);
});

test('a confirmed clear leaves the clock paused', async () => {
  const {phone, page} = await startControllingPage();
  phone.applyCommand({type: 'start'});
  phone.applyCommand({type: 'emergency'});

  await clickButton(page, 'Clear emergency');
  await page.getByRole('dialog').getByText('Clear emergency').click();

  await waitForText(page, 'phase-label', 'PAUSED');
});

test('finishing an end first names the details still to shoot', async () => {
  const {page} = await startControllingPage();
  await clickButton(page, 'Start');
  await waitForText(page, 'phase-label', 'WALK UP');
  await waitForMainButton(page);

  await clickButton(page, 'More');
  await clickButton(page, 'Finish this end');
  expect(await page.getByRole('dialog').textContent()).toContain('AB and CD');
  await clickButton(page, 'Finish and collect');

  await waitForText(page, 'phase-label', 'COLLECT');
});

test('a dialog closes when another device changes the session', async () => {
  const {phone, page} = await startControllingPage();
  await clickButton(page, 'More');
  await page.getByRole('dialog').waitFor();

  phone.applyCommand({type: 'start'});

  await waitForValue(() => page.getByRole('dialog').isVisible(), false);
});

test('the first shooter of a match can be chosen', async () => {
  const {page} = await startControllingPage(BUILT_IN_FORMATS.match);

  await clickButton(page, 'More');
  await clickButton(page, 'B shoots first');

  await waitForText(page, 'detail-label', 'B');
});

test('Start pressed during an outage never starts the line', async () => {
  const {phone, page} = await startControllingPage();
  await phone.stopListening();
  await waitForText(page, 'connection-badge', 'Reconnecting');

  await page.keyboard.press('PageDown');
  await phone.resumeListening();
  await waitForText(page, 'connection-badge', 'Connected');

  expect(await countCommandsBeforeEmergency(page, phone)).toBe(0);
});

test('the digits do not take the clicks of the toolbar', async () => {
  const {page} = await startControllingPage();
  await page.setViewportSize({width: 1920, height: 1080});
  await clickButton(page, 'Start');
  await waitForText(page, 'phase-label', 'WALK UP');

  const coveredButtonIds = await page.$$eval('#toolbar button', buttons =>
    buttons
      .filter(button => {
        const {x, y, width} = button.getBoundingClientRect();
        const target = document.elementFromPoint(x + width / 2, y + 4);
        return width > 0 && !button.contains(target);
      })
      .map(button => button.id),
  );

  expect(coveredButtonIds).toEqual([]);
});
