import type {Persistor} from 'redux-persist';
import uuid from 'react-native-uuid';
import type {RandomSource} from '../services';
import type {Format} from '../timer';
import type {CoreContext} from './context';
import type {RecordStorage} from './persistence/recordStorage';
import {selectCustomFormats} from './selectors';
import {deviceForgotten} from './slices/devices.slice';
import {customFormatsChanged} from './slices/formats.slice';
import {identityChanged} from './slices/identity.slice';
import {settingsChanged} from './slices/settings.slice';
import type {Settings} from './slices/settings.slice';
import {systemChanged} from './slices/system.slice';

const UUID_BYTE_COUNT = 16;

export function createUuid(random: RandomSource): string {
  return uuid.v4({random: Array.from(random.getBytes(UUID_BYTE_COUNT))});
}

export function createDataActions(
  {services, store}: CoreContext,
  persistor: Persistor,
  records: RecordStorage,
) {
  /** Undoes the change if it cannot be stored, so that the list shows the truth. */
  async function storeFormats(formats: Format[]): Promise<boolean> {
    const previousFormats = selectCustomFormats(store.getState());
    store.dispatch(customFormatsChanged(formats));
    await persistor.flush();
    const isSaved = records.isSaved('formats');
    if (!isSaved) {
      store.dispatch(customFormatsChanged(previousFormats));
    }
    return isSaved;
  }

  return {
    createFormatId: () => createUuid(services.random),

    /** Adds or replaces a validated format. Resolves with false if the write failed. */
    saveFormat(format: Format): Promise<boolean> {
      const formats = selectCustomFormats(store.getState());
      return storeFormats(
        formats.some(({id}) => id === format.id)
          ? formats.map(other => (other.id === format.id ? format : other))
          : [...formats, format],
      );
    },

    /** Resolves with false if the write failed. */
    deleteFormat(formatId: string): Promise<boolean> {
      const formats = selectCustomFormats(store.getState());
      return storeFormats(formats.filter(({id}) => id !== formatId));
    },

    updateSettings(changes: Partial<Settings>) {
      store.dispatch(settingsChanged(changes));
    },

    /** `name` has to satisfy nameSchema. */
    setDeviceName(name: string) {
      store.dispatch(identityChanged({name}));
    },

    forgetDevice(deviceId: string) {
      store.dispatch(deviceForgotten(deviceId));
    },

    /** While true, the nearby displays and the LAN addresses are kept current. */
    setSearching(isSearching: boolean) {
      store.dispatch(systemChanged({isSearching}));
    },
  };
}
