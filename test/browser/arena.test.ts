import {
  becomeDisplay,
  pairByTyping,
  pressButtons,
  readText,
  waitForTexts,
} from './support/phoneSteps';
import {startPreview, type Preview} from './support/preview';

const BUILD_TIMEOUT_MS = 240_000;

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
}, BUILD_TIMEOUT_MS);
afterAll(() => preview.close());

test('acceptance check 10: three devices over real sockets pass the turn only from the active side', async () => {
  const {page: display} = await preview.openDevice('Hall');
  const {page: remoteA} = await preview.openDevice('A', {clockSkewMs: 4000});
  const {page: remoteB} = await preview.openDevice('B', {clockSkewMs: -9000});
  const pairing = await becomeDisplay(display, 'Arena');
  await pairByTyping(remoteA, pairing, 'Archer A');
  await pairByTyping(remoteB, pairing, 'Archer B');
  await pressButtons(display, 'Start');
  await remoteA.getByText('Your turn').waitFor();

  await pressButtons(remoteB, 'Done');
  await remoteB.getByText('not your turn').waitFor();
  expect(await readText(display, 'detail-label')).toBe('A');

  // Recorded in the page, since "20" lasts only a second.
  const firstSecondsOfB = await display.evaluateHandle(() => {
    const read = (id: string) =>
      document.querySelector(`[data-testid="${id}"]`)?.textContent;
    const record: {seconds?: string | null} = {};
    new MutationObserver(() => {
      if (read('detail-label') === 'B' && !record.seconds) {
        record.seconds = read('countdown');
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return record;
  });
  await pressButtons(remoteA, 'Done');

  await waitForTexts(display, {'detail-label': 'B'});
  expect(await firstSecondsOfB.jsonValue()).toEqual({seconds: '20'});
  await remoteB.getByText('Your turn', {exact: true}).waitFor();
}, 120_000);
