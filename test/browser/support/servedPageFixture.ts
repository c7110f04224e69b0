import type {Browser, BrowserContext, Page} from 'playwright-core';
import {BUILT_IN_FORMATS, type Format} from '../../../src/timer';
import {launchChromium} from './chromium';
import {PAIR_CODE, startHostPhone, type HostPhone} from './hostPhone';
import {waitForValue} from './waitForValue';

export function waitForText(page: Page, testId: string, expected: string) {
  return waitForValue(() => page.getByTestId(testId).textContent(), expected);
}

/** Moves the mouse first, which reveals the toolbar. */
export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByTestId('display-screen').hover({position: {x: 9, y: 9}});
  await page.getByTestId('display-screen').hover();
  await page.getByRole('button', {name, exact: true}).click();
}

export async function linkPage(page: Page, phone: HostPhone): Promise<void> {
  await page.goto(`${phone.url}#${PAIR_CODE}`);
  await waitForText(page, 'connection-badge', 'Connected');
}

export async function takeControl(page: Page): Promise<void> {
  await clickButton(page, 'Take control');
  await page.getByText('Give back control').waitFor({state: 'attached'});
}

/** Registers Jest hooks. A test fails if one of its pages throws. */
export function setUpServedPageTests() {
  let browser: Browser;
  let context: BrowserContext;
  let phones: HostPhone[];
  let errors: Error[];

  beforeAll(async () => {
    browser = await launchChromium();
  }, 60_000);
  afterAll(() => browser.close());

  beforeEach(async () => {
    phones = [];
    errors = [];
    context = await browser.newContext({viewport: {width: 844, height: 390}});
    context.on('weberror', event => errors.push(event.error()));
  });
  afterEach(async () => {
    await context.close();
    await Promise.all(phones.map(phone => phone.close()));
    expect(errors).toEqual([]);
  });

  async function startPhone(
    format: Format = BUILT_IN_FORMATS.individual_indoor,
    name?: string,
  ) {
    const phone = await startHostPhone(format, name);
    phones.push(phone);
    return {phone, page: await context.newPage()};
  }

  return {
    /** Returns the phone and a blank page. */
    startPhone,
    async startLinkedPage(format?: Format, name?: string) {
      const {phone, page} = await startPhone(format, name);
      await linkPage(page, phone);
      return {phone, page};
    },
  };
}
