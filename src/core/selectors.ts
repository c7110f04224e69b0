import {createSelector} from '@reduxjs/toolkit';
import {formatPairingUrl} from '../network';
import type {HostClient} from '../network';
import {findFormat, getTimerView} from '../timer';
import type {RootState} from './store';

export const selectSettings = (state: RootState) => state.settings;
export const selectDeviceName = (state: RootState) => state.identity.name;
export const selectCustomFormats = (state: RootState) =>
  state.formats.customFormats;
export const selectRememberedDevices = (state: RootState) =>
  state.devices.remembered;
/** Its session is already restored: paused or idle, never running. */
export const selectSavedTimer = (state: RootState) => state.resume.saved;

export const selectLastFormat = createSelector(
  [(state: RootState) => state.settings.lastFormatId, selectCustomFormats],
  findFormat,
);

export const selectRole = (state: RootState) => state.timer.role;
/** Null only while no timer is open, which includes a screen's last render. */
export const selectSession = (state: RootState) => state.timer.session;
export const selectOwnSide = (state: RootState) => state.timer.ownSide;
/** A controller's displays, or the one display of an arena remote. */
export const selectDisplays = (state: RootState) => state.timer.displays;
/** The devices that are linked to this device's server. */
export const selectClients = (state: RootState) => state.timer.clients;
/** The arena remotes that are present, on this display or in its group. */
export const selectArenaSides = (state: RootState) => state.timer.arenaSides;
export const selectIsPairingVisible = (state: RootState) =>
  state.timer.isPairingVisible;

export const selectTimerView = createSelector(
  [selectSession],
  session => session && getTimerView(session),
);

export const selectLanAddresses = (state: RootState) =>
  state.system.lanAddresses;
export const selectNearbyDisplays = (state: RootState) =>
  state.system.nearbyDisplays;
export const selectWatchStatus = (state: RootState) => state.system.watchStatus;
/** True if the timer screens should warn that the volume is at zero. */
export const selectIsMuted = (state: RootState) => state.system.isMuted;

/** For the connection badge. Null if nothing is linked to this display. */
export function selectConnectionStatus(
  state: RootState,
): HostClient['status'] | null {
  const {clients} = state.timer;
  const client =
    clients.find(({role}) => role === 'controller') ??
    clients.find(({status}) => status !== 'connected') ??
    clients[0];
  return client?.status ?? null;
}

/** False on a remote that has no connected display. */
export function selectIsSessionLive(state: RootState): boolean {
  const {role, displays} = state.timer;
  return (
    role === 'simple' ||
    role === 'display' ||
    displays.some(display => display.status === 'connected')
  );
}

export type Pairing =
  | {status: 'starting' | 'failed' | 'no network'}
  | {status: 'ready'; code: string; address: string; url: string};

/** What the pairing screen shows. `address` is `host:port`; `url` is the QR code. */
export const selectPairing = createSelector(
  [(state: RootState) => state.timer.server, selectLanAddresses],
  (server, lanAddresses): Pairing => {
    if (server.status !== 'listening' || lanAddresses === null) {
      return {status: server.status === 'failed' ? 'failed' : 'starting'};
    }
    const hosts = lanAddresses.map(({address}) => address);
    if (hosts.length === 0) {
      return {status: 'no network'};
    }
    const {port, code} = server;
    const url = formatPairingUrl({hosts, port, code});
    return {status: 'ready', code, address: `${hosts[0]}:${port}`, url};
  },
);
