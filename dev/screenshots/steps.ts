import type {Page} from 'playwright-core';
import {pressButtons} from '../../test/browser/support/phoneSteps';
import type {Pairing} from './stage';

const OUTAGE_STEP_COUNT = 7;
const OUTAGE_STEP_MS = 10_000;

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).first().waitFor();
}

export function typeText(page: Page, label: string, text: string) {
  return page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', {name, exact: true}).click();
}

export function scrollToEnd(page: Page) {
  return page.evaluate(() =>
    document.querySelectorAll('div').forEach(element => {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }),
  );
}

/** Reveals the controls of the Display, or the toolbar of the served page. */
export function tapTimer(page: Page) {
  return page.mouse.click(40, 200);
}

/** Fills in the form of Enter code, and submits it. */
export async function submitPairing(page: Page, {code, address}: Pairing) {
  await typeText(page, 'Code', code);
  await typeText(page, 'Address', address);
  await pressButtons(page, 'Connect');
}

/** Needs `hasFakeClock`. Jumps past the time for which a link is retried. */
export async function skipReconnectTimeout(page: Page) {
  for (let index = 0; index < OUTAGE_STEP_COUNT; index += 1) {
    await page.clock.fastForward(OUTAGE_STEP_MS);
  }
}
