import type {Session, Side} from '../../timer';
import {MAX_DISPLAY_COUNT} from '../protocol';
import type {DisplayLink, LinkState} from './displayLink';

/** One display of a controller. */
export interface GroupMember {
  link: DisplayLink;
  /** Null until the display has answered for the first time. */
  deviceId: string | null;
  name: string;
  /** The controller's own server, which shows the timer only on its pages. */
  isHeadless: boolean;
  /** True once archers could see the session on it. */
  hasShown: boolean;
  /** What the display last reported. */
  reportedSession: Session | null;
  /** What it will hold once the last `sync` has arrived. */
  expectedSession: Session | null;
  /** True until a newly added display has taken the group's session. */
  isJoining: boolean;
}

export interface DisplayInfo extends LinkState {
  deviceId: string;
  name: string;
  isHeadless: boolean;
  /** True if it is connected and, if headless, serves at least one page. */
  isShowing: boolean;
  /** True if the display is connected and has reported the group's last command. */
  isSynchronized: boolean;
  /** True while the display has not confirmed an emergency of the group. */
  isEmergencyUnconfirmed: boolean;
}

export function isConnected(member: GroupMember): boolean {
  return member.link.getState().status === 'connected';
}

/** True if archers can see the group's session on this member. */
export function isShowing(member: GroupMember): boolean {
  const hasPage = member.link
    .getState()
    .peers.some(peer => peer.role === 'display' && peer.status === 'connected');
  return isConnected(member) && (!member.isHeadless || hasPage);
}

/** True if the only member is the controller's own server, and its last page has gone. */
export function hasLostAllPages(members: readonly GroupMember[]): boolean {
  return (
    members.length === 1 &&
    members.every(
      member => member.isHeadless && member.hasShown && !isShowing(member),
    )
  );
}

/** The members that can confirm a command. A server without pages counts only alone. */
export function getCommandTargets(
  members: readonly GroupMember[],
): GroupMember[] {
  return members.length === 1 ? [...members] : members.filter(isShowing);
}

/** True if `members` leave no room for the display `deviceId`. */
export function isGroupFull(
  members: readonly GroupMember[],
  deviceId: string,
): boolean {
  const otherDisplays = members.filter(
    member => member.deviceId !== deviceId && !member.isHeadless,
  );
  return otherDisplays.length >= MAX_DISPLAY_COUNT;
}

export function getArenaSides(members: readonly GroupMember[]): Side[] {
  const sides = members
    .flatMap(member => member.link.getState().peers)
    .flatMap(peer =>
      peer.status === 'connected' ? (peer.arenaSide ?? []) : [],
    );
  return [...new Set(sides)];
}

/** Empty for a member that has never answered. */
export function describeMember(
  member: GroupMember,
  session: Session | null,
): DisplayInfo[] {
  const {deviceId, name, isHeadless, reportedSession} = member;
  if (deviceId === null) {
    return [];
  }
  const isSynchronized =
    isConnected(member) &&
    reportedSession?.changedAtMs === session?.changedAtMs;
  const isEmergencyUnconfirmed =
    session?.emergencyIds.some(
      id => !reportedSession?.emergencyIds.includes(id),
    ) ?? false;
  return [
    {
      ...member.link.getState(),
      deviceId,
      name,
      isHeadless,
      isShowing: isShowing(member),
      isSynchronized,
      isEmergencyUnconfirmed,
    },
  ];
}
