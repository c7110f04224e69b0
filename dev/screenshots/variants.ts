import type {ViewportSize} from 'playwright-core';
import {MAX_NAME_LENGTH} from '../../src/timer';
import type {DeviceOptions} from '../device/options';

const SMALL_PHONE = {width: 320, height: 568};
const PHONE = {width: 390, height: 844};
const ROTATED_PHONE = {width: 844, height: 390};
const TABLET = {width: 1180, height: 820};

const NAME_PADDING = ' of the Northern Counties Winter Championship';

export interface Variant {
  name: string;
  viewports: ViewportSize[];
  deviceOptions: Partial<DeviceOptions>;
  /** Returns the name that a device or a format has in this variant. */
  adaptName(name: string): string;
}

function padName(name: string): string {
  return (name + NAME_PADDING).slice(0, MAX_NAME_LENGTH).trim();
}

export const VARIANTS: Variant[] = [
  {
    name: 'standard',
    viewports: [SMALL_PHONE, PHONE, ROTATED_PHONE, TABLET],
    deviceOptions: {},
    adaptName: name => name,
  },
  {
    name: 'notch-long-names',
    viewports: [PHONE, ROTATED_PHONE],
    deviceOptions: {insets: 'notch'},
    adaptName: padName,
  },
  {
    name: 'large-text-long-names',
    viewports: [SMALL_PHONE, PHONE, ROTATED_PHONE, TABLET],
    deviceOptions: {fontScale: 2},
    adaptName: padName,
  },
];
