import {createDisplayHost, createSessionRunner} from '../../../src/network';
import type {HostStatus, PairingTarget} from '../../../src/network';
import {createSession, replaceSession} from '../../../src/timer';
import type {Command, Format, Session} from '../../../src/timer';
import {INDOOR} from '../../timer/testTimer';
import type {FakeNetwork} from './fakeNetwork';
import {TestDevice} from './testDevice';
import type {DeviceOptions} from './testDevice';

export interface DisplayOptions extends DeviceOptions {
  format?: Format;
}

/** A device in the role "Be a display". Its first code is 1001. */
export class TestDisplay extends TestDevice {
  status: HostStatus = {clients: [], arenaSides: []};
  onStatusChange: () => void = () => {};
  private code = '1000';
  private role;

  constructor(network: FakeNetwork, options: DisplayOptions = {}) {
    super(network, options);
    this.role = this.openRole(this.createSession(options.format ?? INDOOR));
  }

  get host() {
    return this.role.host;
  }

  get target(): PairingTarget {
    return {hosts: [this.address], port: 8420, code: this.code};
  }

  get controllerStatus() {
    return this.status.clients.find(({role}) => role === 'controller')?.status;
  }

  send(command: Command) {
    return this.role.runner.applyCommand(command);
  }

  loadFormat(format: Format) {
    const nowMs = this.clock.getTimestampMs();
    this.role.runner.setSession(replaceSession(this.session, format, nowMs));
  }

  /** Resumes the saved session, with a new code. */
  restart(systemTimeChangeMs = 0) {
    const session = this.relaunch(systemTimeChangeMs);
    this.role = this.openRole(session ?? this.createSession(INDOOR));
  }

  /** Chooses "Be a display" again instead of resuming. */
  restartWithNewSession() {
    this.relaunch(0);
    this.clock.setOffsetMs(0);
    this.role = this.openRole(this.createSession(INDOOR));
  }

  private createSession(format: Format): Session {
    return createSession(format, this.clock.getTimestampMs());
  }

  private openRole(session: Session) {
    this.code = `${Number(this.code) + 1}`;
    this.status = {clients: [], arenaSides: []};
    const runner = createSessionRunner(this.clock, session);
    runner.subscribe(changed => this.showSession(changed));
    this.showSession(runner.getSession());
    const host = createDisplayHost({
      runner,
      deviceClock: this.deviceClock,
      deviceId: this.deviceId,
      name: this.name,
      code: this.code,
      onStatusChange: status => {
        this.status = status;
        this.onStatusChange();
      },
    });
    this.launch.host.accept = host.accept;
    return {runner, host};
  }
}
