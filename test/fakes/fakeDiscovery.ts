import type {
  Advertisement,
  DiscoveredDisplay,
  Discovery,
} from '../../src/services';
import {createEmitter} from './emitter';
import type {FakeHost} from './fakeHost';
import type {FakeProcess} from './fakeProcess';

interface Publication {
  display: DiscoveredDisplay;
  isVisible(): boolean;
}

const PROPAGATION_DELAY_MS = 20;

/** The multicast DNS records of one LAN. */
export function createFakeDirectory() {
  const publications = new Set<Publication>();
  const changes = createEmitter();
  let isEnabled = true;

  function notifyBrowsers() {
    setTimeout(changes.emit, PROPAGATION_DELAY_MS);
  }

  function addPublication(publication: Publication) {
    publications.add(publication);
    notifyBrowsers();
    return () => {
      publications.delete(publication);
      notifyBrowsers();
    };
  }

  function getPublishedDisplays(): DiscoveredDisplay[] {
    return [...publications]
      .filter(publication => publication.isVisible())
      .map(({display}) => ({...display}));
  }

  function createDiscovery(host: FakeHost, process: FakeProcess): Discovery {
    return {
      publish: (advertisement: Advertisement) =>
        addPublication({
          display: {...advertisement, hosts: [host.address]},
          isVisible: () => process.isAlive() && host.isWifiOn(),
        }),
      browse(listener) {
        let lastJson = '[]';
        notifyBrowsers();
        return process.listen(changes, () => {
          if (host.isWifiOn() && !host.isReachable()) {
            return;
          }
          const displays =
            isEnabled && host.isWifiOn() ? getPublishedDisplays() : [];
          if (JSON.stringify(displays) !== lastJson) {
            lastJson = JSON.stringify(displays);
            listener(displays);
          }
        });
      },
    };
  }

  return {
    createDiscovery,
    notifyBrowsers,
    controls: {
      getPublishedDisplays,
      /** If false, browsing finds nothing, as where multicast is blocked. */
      setEnabled(isDiscoveryEnabled: boolean) {
        isEnabled = isDiscoveryEnabled;
        notifyBrowsers();
      },
      /** Publishes any record, as a foreign device can. Returns its removal. */
      publish: (display: DiscoveredDisplay) =>
        addPublication({display, isVisible: () => true}),
    },
  };
}
