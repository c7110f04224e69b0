/**
 * The messages between the phone and its watch, sent as JSON. No field is
 * optional or null. test/fixtures/watch/ holds an example of each, which the
 * tests compare with the Swift and Kotlin declarations.
 */

/** Sent on every change, and in answer to every request. */
export interface WatchState {
  /** False while no timer is open on the phone. Ignore the other fields then. */
  hasSession: boolean;
  /** Changes when the phase does. The watch plays a haptic on each change. */
  phaseKey: string;
  /** "SHOOT", "WALK UP", "COLLECT", "STOP" and so on. */
  phaseLabel: string;
  /** "AB", "CD", "A", "B" or empty. */
  detailLabel: string;
  /** "End 3 of 20", "Practice 1", "Set 2 · arrow 3" and so on. */
  progressLabel: string;
  /** "#RRGGBB". */
  backgroundColor: string;
  textColor: string;
  /** "seconds" shows 87, "minutes" shows 14:05, and "none" shows no clock. */
  clockStyle: 'seconds' | 'minutes' | 'none';
  /** At the moment of sending. Shown in whole seconds, rounded up. */
  remainingMs: number;
  /** If true, the watch counts `remainingMs` down locally and holds at 0. */
  isCounting: boolean;
  /** "Start" or "Next". */
  mainLabel: string;
  mainCommand: 'start' | 'next';
  isMainEnabled: boolean;
  isPauseEnabled: boolean;
  isStopEnabled: boolean;
  /** Why the last request changed nothing, to show briefly; otherwise empty. */
  notice: string;
  /** Returned in requests, so that one based on an outdated state is ignored. */
  seq: number;
  /** The phone's clock at the moment of sending. */
  sentAtMs: number;
}

export interface WatchRequest {
  /** "refresh" only asks for a WatchState. */
  type: 'refresh' | 'start' | 'next' | 'pause' | 'stop' | 'emergency';
  /** `seq` of the last WatchState received, or 0. */
  seq: number;
  /**
   * `sentAtMs` of the last WatchState plus the time since its sending, or 0.
   * The phone uses it to reject a request that the platform delivered late.
   */
  issuedAtMs: number;
}
