import {
  createDisplayGroup,
  createDisplayHost,
  createLocalConnector,
  createSessionClock,
  createSessionRunner,
} from '../../../src/network';
import type {
  AddFailure,
  DisplayGroup,
  DisplayInfo,
  PairingTarget,
} from '../../../src/network';
import {createSession, restoreSession} from '../../../src/timer';
import type {Command, Format, Session} from '../../../src/timer';
import type {FakeNetwork} from './fakeNetwork';
import {TestDevice} from './testDevice';
import type {DeviceOptions} from './testDevice';
import {advanceTime} from './virtualTime';

interface ControllerOptions extends DeviceOptions {
  /** Begins with a session of its own, as "Use a computer or TV" does. */
  format?: Format;
}

export class TestController extends TestDevice {
  displays: DisplayInfo[] = [];
  group: DisplayGroup;
  onDisplaysChange: () => void = () => {};

  constructor(network: FakeNetwork, options: ControllerOptions = {}) {
    super(network, options);
    const {format} = options;
    this.group = this.openGroup(
      format ? createSession(format, this.clock.getTimestampMs()) : null,
    );
  }

  get statuses() {
    return this.displays.map(display => display.status);
  }

  send(command: Command) {
    this.group.send(command);
  }

  loadFormat(format: Format) {
    this.group.loadFormat(format);
  }

  /** Advances time until the attempt has ended, and then by one more round trip. */
  async pair(display: {target: PairingTarget}): Promise<AddFailure | null> {
    let result: AddFailure | null | undefined;
    void this.group.addDisplay(display.target).then(value => (result = value));
    while (result === undefined) {
      await advanceTime(100);
    }
    await advanceTime(200);
    return result;
  }

  /** Runs a display's server on this device, as src/core does. */
  servePages(): {target: PairingTarget} {
    const {deviceClock, deviceId, name} = this;
    const target = {hosts: [this.address], port: 8420, code: '2001'};
    const clock = createSessionClock(deviceClock);
    clock.setOffsetMs(this.clock.getOffsetMs());
    const session = restoreSession(this.session, clock.getTimestampMs());
    const {accept} = createDisplayHost({
      runner: createSessionRunner(clock, session),
      deviceClock,
      deviceId,
      name,
      code: target.code,
      onStatusChange() {},
    });
    this.launch.host.accept = accept;
    void this.group.addDisplay(target, {
      connectHeadless: createLocalConnector(accept),
    });
    return {target};
  }

  /** Resumes the saved session and relinks the saved displays. */
  restart(systemTimeChangeMs = 0) {
    const knownDisplays = this.displays;
    this.group = this.openGroup(this.relaunch(systemTimeChangeMs));
    knownDisplays.forEach(known =>
      this.group.addDisplay(known.target, {known}),
    );
  }

  private openGroup(session: Session | null): DisplayGroup {
    return createDisplayGroup({
      deviceId: this.deviceId,
      name: this.name,
      deviceClock: this.deviceClock,
      clock: this.clock,
      connectChannel: this.launch.connectChannel,
      session,
      onSession: changed => this.showSession(changed),
      onDisplaysChange: displays => {
        this.displays = displays;
        this.onDisplaysChange();
      },
      onCommandFailure: failure => this.failures.push(failure),
    });
  }
}
