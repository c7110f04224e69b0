import type {DiscoveredDisplay, Discovery} from '../../src/services/network';
import {createObservable} from '../observable';
import {
  DISCOVERY_PATH,
  LOOPBACK_HOST,
  type DiscoveryMessage,
} from '../relayProtocol';
import type {Device} from './device';
import {isLinkUp} from './wifiLink';

/** As with multicast DNS, a device also finds its own records. */
export function createDiscovery({conditions}: Device): Discovery {
  const ownRecords = new Set<DiscoveredDisplay>();
  const visible = createObservable({records: [] as DiscoveryMessage});
  const relay = new WebSocket(`ws://${location.host}${DISCOVERY_PATH}`);

  function isMulticastWorking(): boolean {
    const state = conditions.getState();
    return isLinkUp(state) && !state.isDiscoveryBlocked;
  }

  function sendOwnRecords(): void {
    if (relay.readyState === WebSocket.OPEN) {
      relay.send(JSON.stringify(isMulticastWorking() ? [...ownRecords] : []));
    }
  }

  relay.onopen = sendOwnRecords;
  relay.onmessage = ({data}) => {
    const message: string = isMulticastWorking() ? data : '[]';
    if (message !== JSON.stringify(visible.getState().records)) {
      visible.update({records: JSON.parse(message)});
    }
  };
  conditions.subscribe(sendOwnRecords);

  return {
    publish(advertisement) {
      const record = {...advertisement, hosts: [LOOPBACK_HOST]};
      ownRecords.add(record);
      sendOwnRecords();
      return () => {
        ownRecords.delete(record);
        sendOwnRecords();
      };
    },
    browse(listener) {
      const unsubscribe = visible.subscribe(({records}) => listener(records));
      // The first answer arrives asynchronously, and only if there is a record.
      const timerId = setTimeout(() => {
        const {records} = visible.getState();
        if (records.length > 0) {
          listener(records);
        }
      });
      return () => {
        clearTimeout(timerId);
        unsubscribe();
      };
    },
  };
}
