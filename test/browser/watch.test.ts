import type {Page} from 'playwright-core';
import {pressButtons, waitForTexts} from './support/phoneSteps';
import {startPreview, type Preview} from './support/preview';

const BUILD_TIMEOUT_MS = 240_000;
/** On a phone's viewport the watch covers the app's buttons. */
const TABLET_VIEWPORT = {width: 1100, height: 700};

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
}, BUILD_TIMEOUT_MS);
afterAll(() => preview.close());

function pressOnWatch(page: Page, name: string): Promise<void> {
  return page
    .getByTestId('watch')
    .getByRole('button', {name, exact: true})
    .click();
}

test('a watch starts, pauses, stops and halts a Simple-mode phone', async () => {
  const {page} = await preview.openDevice('Solo', {
    isWatchShown: true,
    viewport: TABLET_VIEWPORT,
  });
  const waitForPhase = (label: string) =>
    waitForTexts(page, {'phase-label': label, 'watch-phase-label': label});
  await pressButtons(page, 'Simple mode', 'Individual indoor');

  await pressOnWatch(page, 'Start');
  await waitForPhase('SHOOT');
  await pressOnWatch(page, 'Pause');
  await waitForPhase('PAUSED');
  await pressOnWatch(page, 'Stop');
  await waitForPhase('WAIT');
  await pressOnWatch(page, 'Emergency stop');
  await waitForPhase('STOP');
});
