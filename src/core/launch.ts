import {
  MAX_NAME_LENGTH,
  normalizeName,
  restoreSession,
  truncateName,
} from '../timer';
import type {CoreContext} from './context';
import {createUuid} from './dataActions';
import {identityChanged} from './slices/identity.slice';
import {savedTimerChanged} from './slices/resume.slice';

const NAME_SUFFIX_LENGTH = 3;

/** The name has a suffix, since many phones report the same one. */
export async function ensureIdentity({services, store}: CoreContext) {
  if (store.getState().identity.deviceId !== '') {
    return;
  }
  const deviceId = createUuid(services.random);
  const systemName = await services.deviceInfo.getName().catch(() => '');
  const baseName = truncateName(
    normalizeName(systemName) || 'Linelight',
    MAX_NAME_LENGTH - NAME_SUFFIX_LENGTH - 1,
  );
  const suffix = deviceId.slice(0, NAME_SUFFIX_LENGTH).toUpperCase();
  store.dispatch(identityChanged({deviceId, name: `${baseName} ${suffix}`}));
}

/** Stops the saved session's clock as of this launch. */
export function restoreSavedTimer({services, store}: CoreContext) {
  const {saved} = store.getState().resume;
  if (saved) {
    const nowMs = Math.floor(services.clock.getNowMs() + saved.clockOffsetMs);
    const session = restoreSession(saved.session, nowMs);
    store.dispatch(savedTimerChanged({...saved, session}));
  }
}
