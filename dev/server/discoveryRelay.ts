import type {WebSocket} from 'ws';
import type {DiscoveryMessage} from '../relayProtocol';

/** Replaces multicast DNS: sends every device's records to every device. */
export function createDiscoveryRelay() {
  const recordsByDevice = new Map<WebSocket, DiscoveryMessage>();

  function broadcastRecords(): void {
    const message = JSON.stringify([...recordsByDevice.values()].flat());
    for (const webSocket of recordsByDevice.keys()) {
      webSocket.send(message);
    }
  }

  return (webSocket: WebSocket) => {
    webSocket.on('message', message => {
      recordsByDevice.set(webSocket, JSON.parse(String(message)));
      broadcastRecords();
    });
    webSocket.on('close', () => {
      recordsByDevice.delete(webSocket);
      broadcastRecords();
    });
  };
}
