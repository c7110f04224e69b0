import {createCuePlayer} from '../../../src/audio';
import type {CuePlayer} from '../../../src/audio';
import {createSessionClock} from '../../../src/network';
import type {CommandFailure, ConnectChannel} from '../../../src/network';
import type {SessionClock} from '../../../src/network';
import {
  advanceSession,
  getRemainingMs,
  restoreSession,
} from '../../../src/timer';
import type {Session} from '../../../src/timer';
import {createFakeAudio} from '../../fakes/fakeAudio';
import {createFakeProcess} from '../../fakes/fakeProcess';
import type {FakeNetwork, NetworkHost} from './fakeNetwork';

export interface DeviceOptions {
  /** How far the device's clock is from the test's. */
  clockOffsetMs?: number;
  /** Plays cues through the app's cue player. Off by default, for speed. */
  hasSound?: boolean;
}

interface Launch {
  host: NetworkHost;
  clock: SessionClock;
  connectChannel: ConnectChannel;
  player: CuePlayer | null;
}

/** What every role shares: an address, clocks, a speaker and a saved session. */
export class TestDevice {
  readonly address: string;
  readonly deviceId: string;
  readonly name: string;
  readonly failures: CommandFailure[] = [];
  /** Every session shown, in order. */
  readonly history: Session[] = [];
  onSession: (session: Session) => void = () => {};
  protected launch: Launch;
  private readonly speaker = createFakeAudio(() => {});
  private savedOffsetMs = 0;
  private clockOffsetMs: number;

  constructor(
    private readonly network: FakeNetwork,
    private readonly options: DeviceOptions,
  ) {
    this.address = network.createAddress();
    this.deviceId = `id-${this.address}`;
    this.name = `Device ${this.address.split('.')[3]}`;
    this.clockOffsetMs = options.clockOffsetMs ?? 0;
    this.launch = this.launchProcess();
  }

  get clock(): SessionClock {
    return this.launch.clock;
  }

  get session(): Session {
    const session = this.history.at(-1);
    if (!session) {
      throw new Error(`${this.name} has no session`);
    }
    return advanceSession(session, this.clock.getNowMs());
  }

  get remainingSec(): number {
    const remainingMs = getRemainingMs(this.session, this.clock.getNowMs());
    return Math.round(remainingMs / 1000);
  }

  get audio() {
    return this.speaker.controls;
  }

  kill() {
    this.launch.host.process.setState('killed');
  }

  protected get deviceClock() {
    return this.launch.host.process.clock;
  }

  protected showSession(session: Session) {
    this.history.push(session);
    this.savedOffsetMs = this.clock.getOffsetMs();
    this.launch.player?.update(session);
    this.onSession(session);
  }

  /** Launches again, as src/core resumes, and returns the restored session. */
  protected relaunch(systemTimeChangeMs: number): Session | null {
    this.kill();
    this.clockOffsetMs += systemTimeChangeMs;
    this.launch = this.launchProcess();
    const saved = this.history.at(-1);
    const nowMs = this.clock.getTimestampMs();
    const session = saved ? restoreSession(saved, nowMs) : null;
    this.launch.player?.update(session, {isRestored: true});
    return session;
  }

  private launchProcess(): Launch {
    const process = createFakeProcess(this.clockOffsetMs);
    const host: NetworkHost = {address: this.address, process, accept: null};
    const clock = createSessionClock(process.clock);
    clock.setOffsetMs(this.savedOffsetMs);
    const player = this.options.hasSound
      ? createCuePlayer({
          audio: this.speaker.createService(process),
          clock: process.clock,
          getSessionNowMs: clock.getNowMs,
        })
      : null;
    void player?.open();
    clock.subscribeToOffset(() => player?.update(this.history.at(-1) ?? null));
    return {host, clock, player, connectChannel: this.network.addHost(host)};
  }
}
