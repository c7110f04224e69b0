import type {Unsubscribe} from './subscription';

export interface SampleBuffer {
  getChannelData(channelIndex: number): Float32Array;
}

export interface SampleSource {
  buffer: SampleBuffer | null;
  connect(destination: object): unknown;
  start(whenSec: number): void;
  stop(whenSec: number): void;
}

/** The subset of Web Audio that browsers and the phone library share. */
export interface SampleContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: object;
  createBuffer(
    channelCount: number,
    sampleCount: number,
    sampleRate: number,
  ): SampleBuffer;
  createBufferSource(): SampleSource;
}

export interface AudioOutput {
  /** Activates the audio session and resolves with a running context. */
  open(): Promise<SampleContext>;
  close(): Promise<void>;
  /**
   * Calls `listener` when the open context runs again after an interruption
   * or a route change. Its `currentTime` may have stood still until then, or
   * restarted from 0. The phone adapter also calls `listener` just before it
   * resumes, so that overdue sources can be stopped before they are rendered.
   */
  subscribeToRestart(listener: () => void): Unsubscribe;
}

export interface Speech {
  /**
   * Selects and warms up an offline voice for the BCP 47 tag `language`.
   * Resolves with false, and `speak` stays silent, if the device has none.
   */
  prepare(language: string): Promise<boolean>;
  /** Queues `text` behind any phrase in progress. */
  speak(text: string): void;
  /** Ends the phrase in progress and empties the queue. */
  stop(): void;
}

export interface Volume {
  /** The media volume, from 0 to 1. */
  getLevel(): Promise<number>;
}
