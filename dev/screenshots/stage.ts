/** What a scene uses to reach its states and to capture them. */
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import type {Locator, Page} from 'playwright-core';
import {io} from 'socket.io-client';
import {BUILT_IN_FORMATS} from '../../src/timer';
import {PAIR_CODE, startHostPhone} from '../../test/browser/support/hostPhone';
import type {
  OpenDeviceOptions,
  Preview,
} from '../../test/browser/support/preview';
import {findControlFaults} from './controlFaults';
import {createSampleSession, type SessionName} from './sessions';
import type {Variant} from './variants';

const STEP_TIMEOUT_MS = 20_000;
const HEARTBEAT_INTERVAL_MS = 500;
/** Longer than a sheet's or a toast's entry. */
const ANIMATION_MS = 250;
/** Long enough for the layout passes that follow a resize. */
const LAYOUT_MS = 80;

export interface Pairing {
  code: string;
  address: string;
}

interface StageDeviceOptions extends OpenDeviceOptions {
  /** Stored records by key, each with the fields of its slice. */
  records?: Record<string, object>;
}

/** The format of redux-persist, in which each field is JSON of its own. */
function serializeRecord(record: object): string {
  const fields = {...record, _persist: {version: 1, rehydrated: true}};
  const entries = Object.entries(fields).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

export function createStage(
  preview: Preview,
  variant: Variant,
  outputDirectory: string,
) {
  const {adaptName} = variant;
  const cleanups: (() => unknown)[] = [];
  const pages: Page[] = [];
  const faults = new Set<string>();

  function adoptPage(page: Page): Page {
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    page.on('pageerror', error => faults.add(`uncaught ${error}`));
    pages.push(page);
    cleanups.push(() => page.context().close());
    return page;
  }

  return {
    adaptName,
    faults,
    openPage: async (hasFakeClock = false) =>
      adoptPage(await preview.openPage({hasFakeClock})),

    /** Discovery is off by default, since scenes run in parallel. */
    async openDevice(
      name: string,
      {records, storage, ...options}: StageDeviceOptions = {},
    ) {
      const identity = {deviceId: name, name: adaptName(name)};
      const storedItems = Object.entries({identity, ...records}).map(
        ([key, record]) => [`linelight:${key}`, serializeRecord(record)],
      );
      const device = await preview.openDevice(name, {
        isDiscoveryBlocked: true,
        ...variant.deviceOptions,
        ...options,
        storage: {...Object.fromEntries(storedItems), ...storage},
      });
      adoptPage(device.page);
      return device;
    },

    /** A display in Node, for the remotes and the served page to follow. */
    async startHost(initialName: SessionName) {
      const host = await startHostPhone(
        BUILT_IN_FORMATS.individual_indoor,
        adaptName('Left tablet'),
      );
      cleanups.push(host.close);
      function setSession(name: SessionName) {
        const {clock, getSession} = host.runner;
        const session = createSampleSession(name, clock.getNowMs(), adaptName);
        host.runner.setSession({...session, seq: getSession().seq + 1});
      }
      setSession(initialName);
      const address = new URL(host.url).host;
      return {...host, address, code: PAIR_CODE, setSession};
    },

    /** A remote in Node: the director's, or that of `arenaSide`. */
    async linkRemote({code, address}: Pairing, arenaSide?: string) {
      const socket = io(`http://${address}`, {
        transports: ['websocket'],
        reconnection: false,
      });
      const timerId = setInterval(
        () => socket.emit('ping', {sentAtMs: Date.now()}),
        HEARTBEAT_INTERVAL_MS,
      );
      cleanups.push(() => {
        clearInterval(timerId);
        socket.close();
      });
      const name = adaptName(arenaSide ? 'Archer’s phone' : 'Director’s phone');
      const role = arenaSide ? 'arena_remote' : 'controller';
      socket.emit('hello', {deviceId: name, name, role, code, arenaSide});
      await new Promise(resolve => socket.once('ok', resolve));
      return {
        setSession(sessionName: SessionName) {
          const session = createSampleSession(
            sessionName,
            Date.now(),
            adaptName,
          );
          socket.emit('sync', {session});
        },
      };
    },

    /** `refresh` runs at each size, for a state that time or a resize ends. */
    async capture(page: Page, stateName: string, refresh?: () => unknown) {
      await delay(ANIMATION_MS);
      for (const viewport of variant.viewports) {
        await page.setViewportSize(viewport);
        await delay(LAYOUT_MS);
        if (refresh) {
          await refresh();
          await delay(LAYOUT_MS);
        }
        const size = `${viewport.width}x${viewport.height}`;
        await page.screenshot({
          path: path.join(outputDirectory, `${stateName}.${size}.png`),
        });
        for (const fault of await page.evaluate(findControlFaults)) {
          faults.add(`${stateName} at ${size}: ${fault}`);
        }
      }
    },

    /** For the watch, whose size is fixed. */
    async captureElement(element: Locator, stateName: string) {
      await delay(ANIMATION_MS);
      await element.screenshot({
        path: path.join(outputDirectory, `${stateName}.png`),
      });
    },

    /** Records why the scene stopped, and what its pages showed then. */
    async reportFailure(error: unknown) {
      faults.add(String(error));
      for (const [index, page] of pages.entries()) {
        await page.screenshot({
          path: path.join(outputDirectory, `failure-${index}.png`),
        });
      }
    },

    async close() {
      for (const cleanUp of cleanups.reverse()) {
        await cleanUp();
      }
    },
  };
}

export type Stage = ReturnType<typeof createStage>;

/** Keyed by the name of the directory that receives the scene's files. */
export type Scenes = Record<string, (stage: Stage) => Promise<void>>;
