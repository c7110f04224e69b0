/** What a user does on a phone of the preview, in a page or in a frame. */
import type {Frame, Page} from 'playwright-core';
import {waitForValue} from './waitForValue';

export type Phone = Page | Frame;

/** Presses each button in turn, waiting until it is enabled and uncovered. */
export async function pressButtons(phone: Phone, ...names: string[]) {
  for (const name of names) {
    await phone.getByRole('button', {name, exact: true}).click();
  }
}

export function readText(phone: Phone, testId: string): Promise<string> {
  return phone.getByTestId(testId).innerText();
}

export function waitForTexts(phone: Phone, expected: Record<string, string>) {
  const readTexts = () =>
    Promise.all(Object.keys(expected).map(id => readText(phone, id)));
  return waitForValue(readTexts, Object.values(expected));
}

/** Returns what the display's pairing screen shows. */
export async function becomeDisplay(phone: Phone, formatName: string) {
  await pressButtons(phone, 'Be a display', formatName);
  return {
    code: await readText(phone, 'pair-code'),
    address: await readText(phone, 'pair-address'),
  };
}

export async function pairByTyping(
  phone: Phone,
  {code, address}: {code: string; address: string},
  roleName = 'Director',
) {
  await pressButtons(phone, 'Remote control');
  await phone.getByRole('radio', {name: roleName}).click();
  await pressButtons(phone, 'Enter code + address');
  await phone.getByRole('textbox', {name: 'Code'}).fill(code);
  await phone.getByRole('textbox', {name: 'Address'}).fill(address);
  await pressButtons(phone, 'Connect');
}
