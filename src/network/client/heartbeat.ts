import type {Clock} from '../../services';
import {parseWithSchema} from '../../timer';
import {pongSchema} from '../protocol';
import type {Ping} from '../protocol';
import {createRestartableTimer} from '../restartableTimer';
import type {Channel} from '../transport/channel';
import {createOffsetEstimator} from './clockOffset';

const FAST_PERIOD_MS = 2000;
const FAST_INTERVAL_MS = 100;
const INTERVAL_MS = 1000;
/** Bounds the memory that a server which never answers can cost. */
const MAX_PENDING_COUNT = 50;

export type PingFields = Omit<Ping, 'sentAtMs'>;

interface HeartbeatOptions {
  channel: Channel;
  deviceClock: Clock;
  /** `offsetMs` is null until the first offset is known. */
  getPingFields(offsetMs: number | null): PingFields;
  /**
   * `offsetMs` is the display's clock, as it was at `hello`, minus `deviceClock`.
   * `isApplied` is true if the display has since applied a `clockOffsetMs`.
   */
  onOffset(offsetMs: number, isApplied: boolean): void;
}

/** Pings three times in turn, and then at intervals, to measure the offset. */
export function startHeartbeat(options: HeartbeatOptions) {
  const {channel, deviceClock} = options;
  const estimator = createOffsetEstimator();
  const pingTimer = createRestartableTimer(deviceClock);
  const pendingPings: Array<Ping & {sentAtMs: number}> = [];
  let offsetMs: number | null = null;
  let fastUntilMs = 0;

  function sendPing() {
    const fields = options.getPingFields(offsetMs);
    const ping = {...fields, sentAtMs: deviceClock.getNowMs()};
    pendingPings.push(ping);
    if (pendingPings.length > MAX_PENDING_COUNT) {
      channel.close();
      return;
    }
    channel.emit('ping', ping);
    if (offsetMs !== null) {
      const isFast = ping.sentAtMs < fastUntilMs;
      pingTimer.start(isFast ? FAST_INTERVAL_MS : INTERVAL_MS, sendPing);
    }
  }

  function handlePong(payload: unknown) {
    const returnedAtMs = deviceClock.getNowMs();
    const pong = parseWithSchema(pongSchema, payload);
    const ping = pendingPings[0];
    if (!pong || pong.sentAtMs !== ping?.sentAtMs) {
      return;
    }
    pendingPings.shift();
    const isMeasuring = offsetMs === null;
    offsetMs = estimator.addSample({
      sentAtMs: ping.sentAtMs,
      // The display applied this ping's offset before it answered.
      receivedAtMs: pong.receivedAtMs - (ping.clockOffsetMs ?? 0),
      returnedAtMs,
    });
    if (offsetMs === null) {
      sendPing();
      return;
    }
    if (isMeasuring) {
      fastUntilMs = returnedAtMs + FAST_PERIOD_MS;
      pingTimer.start(FAST_INTERVAL_MS, sendPing);
    }
    options.onOffset(offsetMs, ping.clockOffsetMs !== undefined);
  }

  sendPing();
  return {sendPing, handlePong, stop: pingTimer.cancel};
}
