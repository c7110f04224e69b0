import {useEffect, useRef, useState} from 'react';
import type {WatchRequest, WatchState} from '../../src/core/watch/messages';
import {
  getStateLifetimeMs,
  REFRESH_INTERVAL_MS,
  UNREACHABLE_DELAY_MS,
} from './linkTiming';
import {openWatchChannel} from './watchChannel';

export interface ReceivedState {
  state: WatchState;
  /** On `performance.now()`. */
  receivedAtMs: number;
}

type RequestType = WatchRequest['type'];

function createRequest(
  type: RequestType,
  received: ReceivedState | null,
): WatchRequest {
  if (!received) {
    return {type, seq: 0, issuedAtMs: 0};
  }
  const elapsedMs = performance.now() - received.receivedAtMs;
  const {seq, sentAtMs} = received.state;
  return {type, seq, issuedAtMs: Math.round(sentAtMs + elapsedMs)};
}

/** `received` is null while there is no current state. */
export function usePhoneLink(deviceName: string) {
  const [received, setReceived] = useState<ReceivedState | null>(null);
  const [isUnreachable, setIsUnreachable] = useState(false);
  const sendRequestRef = useRef<(type: RequestType) => void>(null);

  useEffect(() => {
    const channel = openWatchChannel(deviceName);
    let latest: ReceivedState | null = null;
    let timeoutId: number | undefined;

    function expireState() {
      setReceived(null);
      timeoutId = window.setTimeout(
        () => setIsUnreachable(true),
        UNREACHABLE_DELAY_MS,
      );
    }

    const sendRequest = (type: RequestType) =>
      channel.postMessage(JSON.stringify(createRequest(type, latest)));
    channel.onmessage = ({data}) => {
      latest = {state: JSON.parse(data), receivedAtMs: performance.now()};
      setReceived(latest);
      setIsUnreachable(false);
      clearTimeout(timeoutId);
      timeoutId = window.setTimeout(
        expireState,
        getStateLifetimeMs(latest.state),
      );
    };
    sendRequestRef.current = sendRequest;
    // There is no state until the first answer.
    expireState();
    sendRequest('refresh');
    const intervalId = setInterval(
      () => sendRequest('refresh'),
      REFRESH_INTERVAL_MS,
    );

    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
      channel.close();
    };
  }, [deviceName]);

  return {
    received,
    isUnreachable,
    sendRequest: (type: RequestType) => sendRequestRef.current?.(type),
  };
}
