import {useEffect, useState} from 'react';
import {selectLanAddresses} from '../../core';
import {useActions, useAppSelector, useServices} from '../../hooks';
import {usePermission} from './usePermission';

/** After this long an empty list reads "none found". The search continues. */
const SEARCH_TIMEOUT_MS = 6000;

/** Why the list of nearby displays is empty, if it is. */
export type SearchStatus = 'searching' | 'none found' | 'no network' | 'denied';

/** Keeps the store's nearby displays and LAN addresses current while mounted. */
export function useDisplaySearch() {
  const {clock} = useServices();
  const {setSearching} = useActions();
  const permission = usePermission('requestLocalNetwork');
  const isDenied = permission.status === 'denied';
  const isOffline = useAppSelector(selectLanAddresses)?.length === 0;
  const [searchCount, setSearchCount] = useState(0);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  // A browse that began without the permission has failed, so it is restarted.
  useEffect(() => {
    setSearching(true);
    return () => setSearching(false);
  }, [setSearching, isDenied, searchCount]);

  useEffect(() => {
    setHasTimedOut(false);
    return clock.startTimer(SEARCH_TIMEOUT_MS, () => setHasTimedOut(true));
  }, [clock, isDenied, isOffline, searchCount]);

  function getStatus(): SearchStatus {
    if (isOffline) {
      return 'no network';
    }
    if (isDenied) {
      return 'denied';
    }
    return hasTimedOut ? 'none found' : 'searching';
  }

  return {
    status: getStatus(),
    openSettings: permission.openSettings,
    searchAgain() {
      permission.requestPermission();
      setSearchCount(count => count + 1);
    },
  };
}

export type DisplaySearch = ReturnType<typeof useDisplaySearch>;
