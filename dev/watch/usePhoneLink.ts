import {useEffect, useRef, useState} from 'react';
import type {WatchRequest, WatchState} from '../../src/core/watch/messages';
import {openWatchChannel} from './watchChannel';

const REFRESH_INTERVAL_MS = 2000;
const UNREACHABLE_TIMEOUT_MS = 4500;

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

/** `received` is null while the phone is unreachable. */
export function usePhoneLink(deviceName: string) {
  const [received, setReceived] = useState<ReceivedState | null>(null);
  const sendRequestRef = useRef<(type: RequestType) => void>(null);

  useEffect(() => {
    const channel = openWatchChannel(deviceName);
    let latest: ReceivedState | null = null;
    let timeoutId: number | undefined;

    const sendRequest = (type: RequestType) =>
      channel.postMessage(JSON.stringify(createRequest(type, latest)));
    channel.onmessage = ({data}) => {
      latest = {state: JSON.parse(data), receivedAtMs: performance.now()};
      setReceived(latest);
      clearTimeout(timeoutId);
      timeoutId = window.setTimeout(
        () => setReceived(null),
        UNREACHABLE_TIMEOUT_MS,
      );
    };
    sendRequestRef.current = sendRequest;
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
    sendRequest: (type: RequestType) => sendRequestRef.current?.(type),
  };
}
