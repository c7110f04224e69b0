import {openSessionMirror} from '../../../src/network';
import type {LinkState, PairingTarget} from '../../../src/network';
import type {ClientRole} from '../../../src/network/protocol';
import type {Command, Side} from '../../../src/timer';
import type {FakeNetwork} from './fakeNetwork';
import {TestDevice} from './testDevice';
import type {DeviceOptions} from './testDevice';
import {advanceTime} from './virtualTime';

interface MirrorOptions extends DeviceOptions {
  role?: ClientRole;
  arenaSide?: Side;
}

/** A served page or, given a side, an arena remote. */
class TestMirror extends TestDevice {
  link: LinkState | null = null;
  readonly mirror;

  constructor(
    network: FakeNetwork,
    target: PairingTarget,
    options: MirrorOptions,
  ) {
    super(network, options);
    const {arenaSide = null, role = arenaSide ? 'arena_remote' : 'display'} =
      options;
    this.mirror = openSessionMirror({
      target,
      identity: {deviceId: this.deviceId, name: this.name, role, arenaSide},
      deviceClock: this.deviceClock,
      clock: this.clock,
      connectChannel: this.launch.connectChannel,
      onSession: session => this.showSession(session),
      onLinkChange: link => (this.link = link),
      onCommandFailure: failure => this.failures.push(failure),
    });
  }

  send(command: Command) {
    this.mirror.send(command);
  }
}

export async function linkMirror(
  network: FakeNetwork,
  display: {target: PairingTarget},
  options: MirrorOptions = {},
) {
  const mirror = new TestMirror(network, display.target, options);
  await advanceTime(1000);
  return mirror;
}
