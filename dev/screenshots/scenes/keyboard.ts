import type {Page} from 'playwright-core';
import {pressButtons} from '../../../test/browser/support/phoneSteps';
import type {Scenes} from '../stage';

/** About what a phone's keyboard leaves of the window's height. */
const VISIBLE_FRACTION = 0.55;

/** A browser shows no keyboard, so the window shrinks by the height of one. */
async function simulateKeyboard(page: Page, fieldName: string) {
  const {width, height} = page.viewportSize() ?? {width: 0, height: 0};
  await page.setViewportSize({
    width,
    height: Math.round(height * VISIBLE_FRACTION),
  });
  const field = page.getByRole('textbox', {name: fieldName});
  await field.focus();
  await field.scrollIntoViewIfNeeded();
}

const FORMS = [
  {name: 'format', buttons: ['Simple mode', 'Add custom'], field: 'Ends'},
  {
    name: 'enter-code',
    buttons: ['Remote control', 'Enter code + address'],
    field: 'Address',
  },
  {name: 'settings', buttons: ['Settings'], field: 'Device name'},
];

export const KEYBOARD_SCENES: Scenes = {
  async keyboard(stage) {
    const {page, restart} = await stage.openDevice('Phone');
    for (const {name, buttons, field} of FORMS) {
      await restart();
      await pressButtons(page, ...buttons);
      await stage.capture(page, name, () => simulateKeyboard(page, field));
    }
  },
};
