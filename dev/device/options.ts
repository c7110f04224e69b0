import {boolean, number, object, string, type InferType} from 'yup';

/** What can change while a device runs. */
const conditionsSchema = object({
  /** `off` raises a network event. `dropping` loses packets without one. */
  wifi: string().oneOf(['on', 'off', 'dropping']).default('on'),
  /** Each packet, in each direction, is delayed by a time in this range. */
  minDelayMs: number().min(0).default(0),
  maxDelayMs: number().min(0).default(0),
  isDiscoveryBlocked: boolean().default(false),
  isCameraDenied: boolean().default(false),
  isCameraFailing: boolean().default(false),
  isLocalNetworkDenied: boolean().default(false),
  isMuted: boolean().default(false),
  /** Writes fail; reads still succeed. */
  isStorageFailing: boolean().default(false),
  watch: string()
    .oneOf(['absent', 'unreachable', 'connected'])
    .default('absent'),
});

/** Each field is a query parameter of `/?device=NAME`. */
const optionsSchema = conditionsSchema.shape({
  device: string().required(),
  clockSkewMs: number().default(0),
  /** `notch`, which follows the orientation, or `top,right,bottom,left`. */
  insets: string()
    .matches(/^(notch|\d+,\d+,\d+,\d+)$/)
    .default('0,0,0,0'),
  /** The system text size: 2 is 200%. */
  fontScale: number().positive().default(1),
  /** Draws the watch over a corner of the device. */
  isWatchShown: boolean().default(false),
});

export type DeviceConditions = InferType<typeof conditionsSchema>;
export type DeviceOptions = InferType<typeof optionsSchema>;

export const DEFAULT_CONDITIONS: DeviceConditions = conditionsSchema.cast({});

/** Throws a ValidationError that names the invalid parameter. */
export function parseDeviceOptions(query: string): DeviceOptions {
  const parameters = Object.fromEntries(new URLSearchParams(query));
  const watch = parameters.isWatchShown === 'true' ? 'connected' : undefined;
  return optionsSchema.validateSync({watch, ...parameters});
}

export function getDevicePath(
  device: string,
  options: Partial<DeviceOptions>,
): string {
  const parameters = Object.entries({device, ...options})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return `/?${new URLSearchParams(parameters)}`;
}
