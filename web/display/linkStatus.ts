import {LINK_FAILURE_MESSAGES, type LinkState} from '../../src/network/client';
import {getElement} from '../dom';

const STATUS_LABELS: Record<LinkState['status'], string> = {
  connecting: 'Connecting',
  connected: 'Connected',
  reconnecting: 'Reconnecting',
  lost: 'Lost',
};

const LOSS_MESSAGES = {
  ...LINK_FAILURE_MESSAGES,
  // The code was right when the page linked, so the app has restarted since.
  'Wrong code': 'The phone has a new code. Open its pairing screen to see it.',
};

/** Shows the connection badge, the arena remotes and the reason for a loss. */
export function showLinkStatus({status, failure, peers}: LinkState): void {
  getElement('badge').className = `badge is-${status}`;
  getElement('badge-label').textContent = STATUS_LABELS[status];

  const sides = peers.flatMap(peer =>
    peer.status === 'connected' ? (peer.arenaSide ?? []) : [],
  );
  const remotes = getElement('remotes');
  remotes.hidden = sides.length === 0;
  remotes.textContent = `Remote ${sides.sort().join(' and ')}`;

  getElement('lost').hidden = failure === null;
  getElement('lost-reason').textContent = failure && LOSS_MESSAGES[failure];
  getElement('reconnect').hidden = failure === 'Wrong code';
}
