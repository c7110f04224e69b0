import type {Page, ViewportSize} from 'playwright-core';
import {getDevicePath, type DeviceOptions} from '../../../dev/device/options';
import {getStorageKey} from '../../../dev/services/storage';
import {launchChromium} from './chromium';
import {loadDevice, type PreviewDevice} from './previewDevice';
import {startPreviewServer} from './previewServer';

const PHONE_VIEWPORT = {width: 390, height: 844};

interface PageOptions {
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  /** Installs Playwright's clock, which `page.clock` then drives. */
  hasFakeClock?: boolean;
}

export interface OpenDeviceOptions extends PageOptions, Partial<DeviceOptions> {
  /** The device's storage before its first launch. */
  storage?: Record<string, string>;
}

export interface Preview {
  url: string;
  /** Opens a blank page in a browser context of its own. */
  openPage(options?: PageOptions): Promise<Page>;
  openDevice(name: string, options?: OpenDeviceOptions): Promise<PreviewDevice>;
  /** Closes every page and device, which also erases their storage. */
  closePages(): Promise<void>;
  close(): Promise<void>;
}

/** Starts Chromium and a preview server that no other process shares. */
export async function startPreview(): Promise<Preview> {
  const server = await startPreviewServer();
  const browser = await launchChromium().catch(error => {
    server.close();
    throw error;
  });

  async function openPage(
    options: PageOptions = {},
    localStorage: {name: string; value: string}[] = [],
  ): Promise<Page> {
    const origins = [{origin: new URL(server.url).origin, localStorage}];
    const context = await browser.newContext({
      viewport: options.viewport ?? PHONE_VIEWPORT,
      deviceScaleFactor: options.deviceScaleFactor,
      storageState: localStorage.length ? {cookies: [], origins} : undefined,
    });
    if (options.hasFakeClock) {
      await context.clock.install();
    }
    return context.newPage();
  }

  return {
    url: server.url,
    openPage,
    async openDevice(name, options = {}) {
      const {viewport, deviceScaleFactor, hasFakeClock, storage, ...query} =
        options;
      const page = await openPage(
        {viewport, deviceScaleFactor, hasFakeClock},
        Object.entries(storage ?? {}).map(([key, value]) => ({
          name: getStorageKey(name, key),
          value,
        })),
      );
      const url = new URL(getDevicePath(name, query), server.url);
      return loadDevice(page, url.href);
    },
    async closePages() {
      await Promise.all(browser.contexts().map(context => context.close()));
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
