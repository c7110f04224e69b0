import type {Unsubscribe} from '../../services';
import type {CoreContext} from '../context';
import {savedTimerChanged} from '../slices/resume.slice';
import {observeStore} from '../store';
import type {RootState} from '../store';
import {toKnownDisplays} from './links';

function selectResumableTimer({timer}: RootState) {
  const {role, session, displays} = timer;
  if (!role || !session || role === 'arena_remote') {
    return null;
  }
  return {
    role,
    session,
    displays: toKnownDisplays(displays),
    isServingPages: displays.some(display => display.isHeadless),
  };
}

/** Mirrors the open timer to storage, for a restart. */
export function startSavedTimerEffect({
  store,
  clock,
}: CoreContext): Unsubscribe {
  return observeStore(store, selectResumableTimer, timer => {
    if (!timer) {
      return;
    }
    const {role, session} = timer;
    const isUntouched =
      role === 'simple' && !session.hasStarted && session.seq === 0;
    const saved = {...timer, clockOffsetMs: clock.getOffsetMs()};
    store.dispatch(savedTimerChanged(isUntouched ? null : saved));
  });
}
