import type {DeviceActivity} from '../device/handle';
import type {DeviceConditions} from '../device/options';
import type {Observable} from '../observable';

/** The simulated hardware that the stand-in services of one device share. */
export interface Device {
  name: string;
  conditions: Observable<DeviceConditions>;
  activity: Observable<DeviceActivity>;
  /** The text of the QR code in front of the camera. */
  camera: Observable<{qrText: string | null}>;
}
