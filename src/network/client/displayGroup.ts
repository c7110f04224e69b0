import isEqual from 'fast-deep-equal';
import type {Clock} from '../../services';
import {addEmergencyIds, createEmergencyId} from '../../timer';
import type {Command, Session} from '../../timer';
import type {PairingTarget} from '../pairing';
import type {SessionClock} from '../sessionClock';
import {createCommandSender} from './commandSender';
import type {CommandFailure} from './commandSender';
import type {ConnectChannel, Handshake} from './connection';
import {openDisplayLink} from './displayLink';
import type {LinkFailure, LinkState} from './displayLink';
import {
  describeMember,
  getArenaSides,
  getCommandTargets,
  hasLostAllPages,
  isGroupFull,
} from './groupMember';
import type {DisplayInfo, GroupMember} from './groupMember';
import {createGroupSession} from './groupSession';

export type AddFailure = LinkFailure | 'too many displays' | 'cancelled';

export interface DisplayGroupOptions {
  deviceId: string;
  name: string;
  deviceClock: Clock;
  /** Taken from the first display, and then given to all of them. */
  clock: SessionClock;
  connectChannel: ConnectChannel;
  /** From before a restart. Without one, the first display supplies it. */
  session: Session | null;
  onSession(session: Session): void;
  onDisplaysChange(displays: DisplayInfo[]): void;
  onCommandFailure(failure: CommandFailure): void;
}

export interface AddOptions {
  /** For a display that was in the group before a restart. */
  known?: {deviceId: string; name: string};
  /** Reaches the controller's own server, without a socket. */
  connectHeadless?: ConnectChannel;
}

export type DisplayGroup = ReturnType<typeof createDisplayGroup>;

/** The controller's side of the protocol: keeps its displays synchronized. */
export function createDisplayGroup(options: DisplayGroupOptions) {
  const {clock, deviceClock} = options;
  /** Members, and pairing attempts that have no `deviceId` yet. */
  const entries = new Map<GroupMember, (failure: AddFailure | null) => void>();
  let displays: DisplayInfo[] = [];
  let announcedGroup = {};

  const getMembers = () =>
    [...entries.keys()].filter(member => member.deviceId !== null);
  const findMember = (deviceId: string) =>
    getMembers().find(member => member.deviceId === deviceId);

  const groupSession = createGroupSession({...options, getMembers});
  const sender = createCommandSender({
    clock,
    getSession: groupSession.getSession,
    getLinks: () => getCommandTargets(getMembers()).map(member => member.link),
    hasLostAllPages: () => hasLostAllPages(getMembers()),
    onFailure: options.onCommandFailure,
  });

  function reconcileGroup() {
    const members = getMembers();
    groupSession.updateIsolation();
    const group = {count: entries.size, arenaSides: getArenaSides(members)};
    if (!isEqual(group, announcedGroup)) {
      announcedGroup = group;
      members.forEach(member => member.link.sendPing());
    }
    groupSession.synchronize();

    const session = groupSession.getSession();
    const next = members.flatMap(member => describeMember(member, session));
    if (!isEqual(next, displays)) {
      displays = next;
      options.onDisplaysChange(displays);
    }
  }

  function deleteMember(member: GroupMember, failure: AddFailure) {
    entries.get(member)?.(failure);
    entries.delete(member);
    member.link.close();
  }

  /** Deletes `member` and returns true if display `deviceId` would be a ninth. */
  function refuseIfFull(member: GroupMember, deviceId: string): boolean {
    const isFull = !member.isHeadless && isGroupFull(getMembers(), deviceId);
    if (isFull) {
      deleteMember(member, 'too many displays');
      reconcileGroup();
    }
    return isFull;
  }

  function handleAccept(member: GroupMember, deviceId: string) {
    const previous = findMember(deviceId);
    // Two links to one display would keep replacing each other's connection.
    if (!refuseIfFull(member, deviceId) && previous !== member) {
      previous?.link.close();
    }
  }

  function handleReady(member: GroupMember, handshake: Handshake) {
    if (refuseIfFull(member, handshake.deviceId)) {
      return;
    }
    const previous = findMember(handshake.deviceId);
    if (previous && previous !== member) {
      deleteMember(previous, 'cancelled');
    }
    member.deviceId = handshake.deviceId;
    member.name = handshake.name;
    groupSession.handleHandshake(member, handshake, previous !== undefined);
    // The display needs its clock corrected before it gets the group's session.
    member.link.sendPing();
    reconcileGroup();
    entries.get(member)?.(null);
  }

  function handleLinkChange(member: GroupMember, {failure}: LinkState) {
    if (failure && member.deviceId === null) {
      deleteMember(member, failure);
    }
    reconcileGroup();
  }

  function getPingFields(member: GroupMember, offsetMs: number | null) {
    const others = getMembers().filter(other => other !== member);
    return {
      clockOffsetMs:
        offsetMs === null ? undefined : clock.getOffsetMs() - offsetMs,
      // Attempts count, so that a display knows of the group before it forms.
      displayCount: entries.size,
      arenaSides: getArenaSides(others),
    };
  }

  function createMember(target: PairingTarget, addOptions: AddOptions) {
    const {known, connectHeadless} = addOptions;
    const {deviceId, name} = options;
    const member: GroupMember = {
      deviceId: known?.deviceId ?? null,
      name: known?.name ?? '',
      isHeadless: connectHeadless !== undefined,
      hasShown: false,
      reportedSession: null,
      expectedSession: null,
      isJoining: false,
      link: openDisplayLink({
        target,
        identity: {deviceId, name, role: 'controller', arenaSide: null},
        deviceClock,
        connectChannel: connectHeadless ?? options.connectChannel,
        isKnown: known !== undefined,
        listener: {
          onState(session) {
            groupSession.handleState(member, session);
            reconcileGroup();
          },
          onError: error => sender.handleError(member.link, error),
          onAccept: displayId => handleAccept(member, displayId),
          getPingFields: offsetMs => getPingFields(member, offsetMs),
          isOtherClock: groupSession.isOtherClock,
        },
        onReady: handshake => handleReady(member, handshake),
        onChange: state => handleLinkChange(member, state),
      }),
    };
    return member;
  }

  /** Shown here at once. A display that misses it gets it with a `sync`. */
  function raiseEmergency(session: Session) {
    const nowMs = clock.getTimestampMs();
    const emergencyId = createEmergencyId(session, nowMs);
    const added = {emergencyIds: [emergencyId], clearedEmergencyIds: []};
    sender.send({type: 'emergency', emergencyId});
    groupSession.setSession(addEmergencyIds(session, added, nowMs));
    reconcileGroup();
  }

  if (options.session) {
    groupSession.setSession(options.session);
  }

  return {
    /** Resolves with null once the display is linked. */
    addDisplay(target: PairingTarget, addOptions: AddOptions = {}) {
      return new Promise<AddFailure | null>(resolve => {
        entries.set(createMember(target, addOptions), resolve);
        reconcileGroup();
      });
    },

    cancelPairing() {
      [...entries.keys()]
        .filter(member => member.deviceId === null)
        .forEach(member => deleteMember(member, 'cancelled'));
      reconcileGroup();
    },

    removeDisplay(deviceId: string) {
      const member = findMember(deviceId);
      if (member) {
        deleteMember(member, 'cancelled');
        reconcileGroup();
      }
    },

    reconnect(deviceId: string, target?: PairingTarget) {
      findMember(deviceId)?.link.reconnect(target);
    },

    retryNow() {
      getMembers().forEach(member => member.link.retryNow());
    },

    send(command: Command) {
      const session = groupSession.getSession();
      if (command.type === 'emergency' && session) {
        raiseEmergency(session);
      } else {
        sender.send(command);
      }
    },

    loadFormat: sender.sendFormat,

    close() {
      [...entries.keys()].forEach(member => deleteMember(member, 'cancelled'));
      sender.close();
      groupSession.close();
    },
  };
}
