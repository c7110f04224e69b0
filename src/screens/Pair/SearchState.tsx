import {
  Button,
  EmptyState,
  RefreshCwIcon,
  SearchIcon,
  SettingsIcon,
  WifiOffIcon,
} from '../../components';
import type {DisplaySearch} from './useDisplaySearch';

export const NO_NETWORK_STATE = {
  title: 'Join the same Wi-Fi or a hotspot',
  message:
    'No Wi-Fi at the range? Turn on one phone’s hotspot and join it from the others. No internet is needed.',
  icon: WifiOffIcon,
  tone: 'warning',
} as const;

const STATES = {
  searching: {
    title: 'Looking for displays',
    message: 'On the other device, choose Be a display.',
    isBusy: true,
  },
  'none found': {
    title: 'No displays found',
    message:
      'Check that both devices are on the same Wi-Fi or hotspot. Some networks hide displays: scan the QR code or enter the code instead.',
    icon: SearchIcon,
  },
  'no network': NO_NETWORK_STATE,
  denied: {
    title: 'Local network access is off',
    message:
      'Linelight needs it to reach displays. Allow Local Network in Settings.',
    icon: WifiOffIcon,
    tone: 'warning',
  },
} as const;

/** Explains an empty list of nearby displays. */
export function SearchState({search}: {search: DisplaySearch}) {
  const {status, openSettings, searchAgain} = search;
  return (
    <EmptyState {...STATES[status]}>
      {status === 'denied' && (
        <Button
          label="Open Settings"
          icon={SettingsIcon}
          onPress={openSettings}
        />
      )}
      {(status === 'denied' || status === 'none found') && (
        <Button
          label="Search again"
          icon={RefreshCwIcon}
          variant="outline"
          onPress={searchAgain}
        />
      )}
    </EmptyState>
  );
}
