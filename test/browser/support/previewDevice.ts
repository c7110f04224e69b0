import type {Page} from 'playwright-core';
import type {DeviceActivity} from '../../../dev/device/handle';
import type {DeviceConditions} from '../../../dev/device/options';
import type {PlayedSound} from '../../../dev/services/soundRecorder';

/** A device's page, with `window.linelight` callable from Node. */
export interface PreviewDevice {
  page: Page;
  /** The page's uncaught exceptions. */
  errors: Error[];
  setConditions(changes: Partial<DeviceConditions>): Promise<void>;
  getActivity(): Promise<DeviceActivity>;
  getSounds(): Promise<PlayedSound[]>;
  showToCamera(text: string | null): Promise<void>;
  readQrCode(): Promise<string | null>;
  /** Relaunches the app with its storage and its initial options. */
  restart(): Promise<void>;
}

export async function loadDevice(
  page: Page,
  url: string,
): Promise<PreviewDevice> {
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));

  async function launchApp(): Promise<void> {
    await page.goto(url);
    try {
      await page.locator('body.device').waitFor({state: 'attached'});
    } catch (error) {
      throw errors[0] ?? error;
    }
  }

  await launchApp();
  return {
    page,
    errors,
    setConditions: changes =>
      page.evaluate(value => window.linelight.setConditions(value), changes),
    getActivity: () => page.evaluate(() => window.linelight.getActivity()),
    getSounds: () => page.evaluate(() => window.linelight.getSounds()),
    showToCamera: text =>
      page.evaluate(value => window.linelight.showToCamera(value), text),
    readQrCode: () => page.evaluate(() => window.linelight.readQrCode()),
    restart: launchApp,
  };
}
