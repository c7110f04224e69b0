import type {Page} from 'playwright-core';
import {startPreview, type Preview} from './support/preview';
import {waitForValue} from './support/waitForValue';

let preview: Preview;

function getPhone(page: Page, name: string) {
  const region = page.getByRole('region', {name});
  return {
    screen: region.frameLocator('iframe'),
    watch: region.getByTestId('watch'),
    clickTool: (label: string) =>
      region.getByRole('button', {name: label, exact: true}).click(),
  };
}

/** Pairs the two phones by pointing one's camera at the other's screen. */
async function openPairedPhones() {
  const page = await preview.openPage({viewport: {width: 1600, height: 1050}});
  await page.goto(preview.url);
  const display = getPhone(page, 'Phone 1');
  const controller = getPhone(page, 'Phone 2');
  await display.screen.getByText('Be a display').click();
  await display.screen.getByText('Individual indoor').last().click();
  await controller.screen.getByText('Remote control').click();
  await controller.screen.getByText('Scan QR').click();
  await controller.screen.getByText('Point at Phone 1').click();

  const getBadge = () =>
    display.screen.getByTestId('connection-badge').textContent();
  await waitForValue(getBadge, 'Connected');
  return {display, controller, getBadge};
}

beforeAll(async () => {
  preview = await startPreview();
}, 120_000);
afterEach(() => preview.closePages());
afterAll(() => preview.close());

test('a watch starts a display through its controller', async () => {
  const {display, controller} = await openPairedPhones();

  await controller.clickTool('Watch');
  await controller.watch.getByRole('button', {name: 'Start'}).click();

  await waitForValue(
    () => display.screen.getByTestId('phase-label').textContent(),
    expect.stringMatching(/^(WALK UP|SHOOT)$/),
  );
});

test.each(['Wi-Fi off', 'Drop packets'])(
  '"%s" interrupts the link until it is switched back',
  async label => {
    const {controller, getBadge} = await openPairedPhones();

    await controller.clickTool(label);
    await waitForValue(getBadge, 'Reconnecting');
    await controller.clickTool(label);

    await waitForValue(getBadge, 'Connected');
  },
);
