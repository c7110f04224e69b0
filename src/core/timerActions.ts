import {
  LINK_FAILURE_MESSAGES,
  MAX_DISPLAY_COUNT,
  NOT_LOCAL_MESSAGE,
  selectLocalHosts,
} from '../network';
import type {AddFailure, PairingTarget} from '../network';
import {BUILT_IN_FORMATS, createSession} from '../timer';
import type {Command, Format, Side} from '../timer';
import type {CoreContext} from './context';
import type {ActiveRole} from './roles/activeRole';
import {openArenaRole} from './roles/arenaRole';
import {openControllerRole} from './roles/controllerRole';
import {openLocalRole} from './roles/localRole';
import {selectLastFormat} from './selectors';
import {savedTimerChanged} from './slices/resume.slice';
import {settingsChanged} from './slices/settings.slice';
import {
  pairingVisibilityChanged,
  timerClosed,
  timerOpened,
} from './slices/timer.slice';

/** A device pairs as the director, or as the archer of one side. */
export type PairRole = 'director' | Side;

export type PairFailure = AddFailure | 'not local';

export const PAIR_FAILURE_MESSAGES: Record<
  Exclude<PairFailure, 'cancelled'>,
  string
> = {
  ...LINK_FAILURE_MESSAGES,
  'too many displays': `One remote drives up to ${MAX_DISPLAY_COUNT} displays. Remove one to add another.`,
  'not local': NOT_LOCAL_MESSAGE,
};

/** Opening or closing a role changes the navigator's screens by itself. */
export function createTimerActions(context: CoreContext) {
  const {services, store, clock} = context;
  let activeRole: ActiveRole | null = null;
  /** Changes on cancellation, so that a pairing in progress can notice it. */
  let pairingCount = 0;

  const getTimerState = () => store.getState().timer;
  const createNewSession = (format: Format) =>
    createSession(format, clock.getTimestampMs());

  function releaseRole() {
    activeRole?.close();
    activeRole = null;
    services.network.unbindFromWifi();
    store.dispatch(timerClosed());
    clock.setOffsetMs(0);
  }

  /** Not awaited: a link that has been paired before retries by itself. */
  function bindToTarget(target: PairingTarget | undefined) {
    const host = target?.hosts[0];
    if (host) {
      void services.network.bindToWifi(host);
    }
  }

  function showPairing() {
    activeRole?.openHosting?.().unblockClients();
    store.dispatch(pairingVisibilityChanged(true));
  }

  function cancelPairing() {
    pairingCount += 1;
    if (getTimerState().role) {
      activeRole?.cancelPairing?.();
    } else {
      releaseRole();
    }
  }

  async function pair(
    target: PairingTarget,
    pairRole: PairRole,
  ): Promise<PairFailure | null> {
    cancelPairing();
    const pairingIndex = pairingCount;
    const isCancelled = () => pairingIndex !== pairingCount;
    const lanAddresses = await services.network.getLanAddresses();
    const hosts = selectLocalHosts(target.hosts, lanAddresses);
    if (hosts[0] === undefined) {
      return 'not local';
    }
    if (!isCancelled()) {
      await services.network.bindToWifi(hosts[0]);
    }
    if (isCancelled()) {
      return 'cancelled';
    }
    activeRole ??=
      pairRole === 'director'
        ? openControllerRole(context, null, [])
        : openArenaRole(context, pairRole);
    const failure = (await activeRole.addDisplay?.({...target, hosts})) ?? null;
    if (isCancelled()) {
      return 'cancelled';
    }
    if (failure) {
      cancelPairing();
    } else if (pairRole === 'director') {
      store.dispatch(timerOpened({role: 'controller'}));
    } else {
      store.dispatch(timerOpened({role: 'arena_remote', ownSide: pairRole}));
    }
    return failure;
  }

  const actions = {
    openTimer(role: 'simple' | 'display', format: Format) {
      releaseRole();
      activeRole = openLocalRole(context, createNewSession(format));
      store.dispatch(settingsChanged({lastFormatId: format.id}));
      store.dispatch(timerOpened({role}));
      if (role === 'display') {
        showPairing();
      }
    },

    resumeSavedTimer() {
      const {saved} = store.getState().resume;
      if (!saved || getTimerState().role) {
        return;
      }
      const {role, session, displays} = saved;
      releaseRole();
      clock.setOffsetMs(saved.clockOffsetMs);
      bindToTarget(displays[0]?.target);
      activeRole =
        role === 'controller'
          ? openControllerRole(context, session, displays)
          : openLocalRole(context, session);
      store.dispatch(timerOpened({role, isRestored: true}));
      if (role === 'display' || saved.isServingPages) {
        activeRole.openHosting?.();
        store.dispatch(pairingVisibilityChanged(!session.isEmergency));
      }
    },

    discardSavedTimer() {
      store.dispatch(savedTimerChanged(null));
    },

    /** Leaves the session for good, and returns to Home. */
    closeTimer() {
      releaseRole();
      store.dispatch(savedTimerChanged(null));
    },

    /** A refusal is reported as a notice. */
    sendCommand(command: Command) {
      activeRole?.send(command);
    },

    /** Replaces the session, on every linked display. */
    changeFormat(format: Format) {
      activeRole?.changeFormat?.(format);
      store.dispatch(settingsChanged({lastFormatId: format.id}));
    },

    /** Opens the port if need be; call it again to retry after a failure. */
    showPairing,

    hidePairing() {
      store.dispatch(pairingVisibilityChanged(false));
    },

    /** Removes a device that is linked to this device's server. */
    removeClient(deviceId: string) {
      activeRole?.openHosting?.().removeClient(deviceId);
    },

    /** Resolves with null once linked. A controller adds the display. */
    pair,

    cancelPairing,

    /** "Use a computer or TV": makes this a controller that serves pages itself. */
    servePages() {
      cancelPairing();
      if (!activeRole) {
        const format =
          selectLastFormat(store.getState()) ??
          BUILT_IN_FORMATS.individual_indoor;
        activeRole = openControllerRole(context, createNewSession(format), []);
        store.dispatch(timerOpened({role: 'controller'}));
      }
      showPairing();
    },

    /** Removing the headless display stops serving pages. */
    removeDisplay(deviceId: string) {
      activeRole?.removeDisplay?.(deviceId);
    },

    reconnectDisplay(deviceId: string, target?: PairingTarget) {
      bindToTarget(target);
      activeRole?.reconnect?.(deviceId, target);
    },
  };

  return {
    actions,
    retryLinks: () => activeRole?.retryNow?.(),
    /** Unlike closeTimer, this keeps the saved timer for the next launch. */
    releaseRole,
  };
}
