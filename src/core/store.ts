import {combineReducers, configureStore} from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type {Unsubscribe} from '../services';
import {
  parseDevicesRecord,
  parseFormatsRecord,
  parseIdentityRecord,
  parseResumeRecord,
  parseSettingsRecord,
} from './persistence/recordSchemas';
import type {RecordStorage} from './persistence/recordStorage';
import {devicesSlice} from './slices/devices.slice';
import {formatsSlice} from './slices/formats.slice';
import {identitySlice} from './slices/identity.slice';
import {resumeSlice} from './slices/resume.slice';
import {settingsSlice} from './slices/settings.slice';
import {systemSlice} from './slices/system.slice';
import {timerSlice} from './slices/timer.slice';

export function createStore({createPersistedReducer: persist}: RecordStorage) {
  const reducer = combineReducers({
    settings: persist('settings', settingsSlice.reducer, parseSettingsRecord),
    identity: persist('identity', identitySlice.reducer, parseIdentityRecord),
    formats: persist('formats', formatsSlice.reducer, parseFormatsRecord),
    devices: persist('devices', devicesSlice.reducer, parseDevicesRecord),
    resume: persist('resume', resumeSlice.reducer, parseResumeRecord),
    timer: timerSlice.reducer,
    system: systemSlice.reducer,
  });
  return configureStore({
    reducer,
    // The default checks walk the whole state on each action, and reject the
    // functions in redux-persist's actions.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({serializableCheck: false, immutableCheck: false}),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;

/** Calls `listener` now, and whenever the selected value changes in content. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value, previous: Value | undefined) => void,
): Unsubscribe {
  let current = select(store.getState());
  // Redux still calls a listener that was removed during the same dispatch.
  let isSubscribed = true;
  const unsubscribe = store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (isSubscribed && !isEqual(current, previous)) {
      listener(current, previous);
    }
  });
  listener(current, undefined);
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
