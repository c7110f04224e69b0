import {
  COMMAND_FAILURE_MESSAGES,
  LINK_FAILURE_MESSAGES,
  openSessionMirror,
  type LinkState,
  type SessionClock,
  type SessionMirror,
} from '../src/network/client';
import {openChannel} from '../src/network/transport/openChannel';
import type {Clock} from '../src/services';
import type {Command, Session} from '../src/timer';
import {browserRandom} from './services/browserRandom';

type PageRole = 'display' | 'controller';

export interface PageState {
  role: PageRole;
  link: LinkState;
  /** Null until the first link. */
  session: Session | null;
  displayName: string;
}

interface PageLinkOptions {
  code: string;
  deviceClock: Clock;
  clock: SessionClock;
  onChange(state: PageState): void;
  /** `message` says why a command or a change of role had no effect. */
  onFailure(message: string): void;
}

export interface PageLink {
  send(command: Command): void;
  switchRole(role: PageRole): void;
  retryNow(): void;
  reconnect(): void;
  close(): void;
}

const HTTP_PORT = 80;

const pageId = Array.from(browserRandom.getBytes(16), byte =>
  byte.toString(16).padStart(2, '0'),
).join('');

/** How the phone lists this page. */
export const PAGE_NAME = `Browser ${pageId.slice(0, 4).toUpperCase()}`;

const network = {openWebSocket: (url: string) => new WebSocket(url)};

/**
 * Links to the phone that served the page. A change of role opens a second
 * mirror and closes the first only once that has linked, so the timer is never
 * without a source, and a refusal changes nothing.
 */
export function openPageLink(options: PageLinkOptions): PageLink {
  const target = {
    hosts: [location.hostname],
    port: Number(location.port) || HTTP_PORT,
    code: options.code,
  };
  let state: PageState = {
    role: 'display',
    link: {status: 'connecting', failure: null, target, peers: []},
    session: null,
    displayName: '',
  };
  let pendingMirror: SessionMirror | null = null;
  let activeMirror = openMirror('display');

  function setState(changes: Partial<PageState>): void {
    state = {...state, ...changes};
    options.onChange(state);
  }

  function openMirror(role: PageRole): SessionMirror {
    const mirror: SessionMirror = openSessionMirror({
      target,
      identity: {
        deviceId: `${pageId}-${role}`,
        name: PAGE_NAME,
        role,
        arenaSide: null,
      },
      deviceClock: options.deviceClock,
      clock: options.clock,
      connectChannel: (url, onOpen) => openChannel({url, network, onOpen}),
      onSession(session) {
        if (mirror === pendingMirror) {
          activeMirror.close();
          activeMirror = mirror;
          pendingMirror = null;
        }
        setState({session, role});
      },
      onLinkChange(link, display) {
        if (mirror === activeMirror) {
          setState({link, displayName: display?.name ?? ''});
        } else if (link.failure) {
          mirror.close();
          pendingMirror = null;
          options.onFailure(LINK_FAILURE_MESSAGES[link.failure]);
        }
      },
      onCommandFailure: failure =>
        options.onFailure(COMMAND_FAILURE_MESSAGES[failure]),
    });
    return mirror;
  }

  function switchRole(role: PageRole): void {
    if (role !== state.role) {
      pendingMirror ??= openMirror(role);
    }
  }

  options.onChange(state);
  return {
    send: command => activeMirror.send(command),
    switchRole,
    retryNow: () => activeMirror.retryNow(),
    reconnect() {
      if (state.link.failure === 'already controlled') {
        switchRole('display');
      } else {
        activeMirror.reconnect();
      }
    },
    close() {
      activeMirror.close();
      pendingMirror?.close();
    },
  };
}
