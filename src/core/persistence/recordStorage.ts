import type {Reducer} from '@reduxjs/toolkit';
import {getStoredState, persistReducer} from 'redux-persist';
import type {PersistConfig, PersistedState} from 'redux-persist';
import {createRestartableTimer} from '../../network';
import type {Services} from '../../services';
import type {ParsedRecord, StoredFields} from './recordSchemas';

/** A change of any record's shape needs a new version and a migration. */
const STORAGE_VERSION = 1;

const KEY_PREFIX = 'linelight:';

const RETRY_INTERVAL_MS = 5000;

export type RecordKey =
  'settings' | 'identity' | 'formats' | 'devices' | 'resume';

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/** Stores each slice under its own key, so that a fault costs one at most. */
export function createRecordStorage(
  {storage, clock}: Pick<Services, 'storage' | 'clock'>,
  onWriteFailure: (key: RecordKey) => void,
) {
  const unreadableKeys: RecordKey[] = [];
  const unsavedKeys = new Set<RecordKey>();
  /** Records with no copy elsewhere, which a write would destroy. */
  const protectedKeys = new Set<RecordKey>();
  const storedTexts = new Map<RecordKey, string | null>();
  /** redux-persist writes a record only when it changes, so a retry needs these. */
  const latestTexts = new Map<RecordKey, string>();
  const retryTimer = createRestartableTimer(clock);

  function retryWrites() {
    latestTexts.forEach((text, key) => {
      if (unsavedKeys.has(key)) {
        void writeRecord(key, text);
      }
    });
  }

  async function writeRecord(key: RecordKey, text: string) {
    latestTexts.set(key, text);
    if (text === storedTexts.get(key)) {
      unsavedKeys.delete(key);
      return;
    }
    try {
      if (protectedKeys.has(key)) {
        throw new Error(`Record "${key}" could not be read or backed up.`);
      }
      storedTexts.set(key, text);
      await storage.setItem(KEY_PREFIX + key, text);
      unsavedKeys.delete(key);
    } catch {
      storedTexts.delete(key);
      if (!protectedKeys.has(key)) {
        retryTimer.start(RETRY_INTERVAL_MS, retryWrites);
      }
      // Reported once, and not again at every phase of a running timer.
      if (!unsavedKeys.has(key)) {
        unsavedKeys.add(key);
        onWriteFailure(key);
      }
    }
  }

  async function readFields<State>(
    config: PersistConfig<State>,
  ): Promise<StoredFields | null> {
    const fields: StoredFields = {
      ...(await getStoredState(config).catch(() => undefined)),
    };
    return Object(fields._persist).version === STORAGE_VERSION ? fields : null;
  }

  async function readRecord<State>(
    key: RecordKey,
    config: PersistConfig<State>,
    parseRecord: (fields: StoredFields) => ParsedRecord<State>,
  ): Promise<PersistedState> {
    let state: State | null = null;
    try {
      const text = await storage.getItem(KEY_PREFIX + key);
      storedTexts.set(key, text);
      const fields = await readFields(config);
      const record = fields && parseRecord(fields);
      state = record?.state ?? null;
      if (text !== null && !record?.isWhole) {
        const backupKey = `${KEY_PREFIX}backup:${key}:${Math.round(clock.getNowMs())}`;
        await storage.setItem(backupKey, text);
        unreadableKeys.push(key);
      }
    } catch {
      unreadableKeys.push(key);
      protectedKeys.add(key);
      unsavedKeys.add(key);
    }
    const _persist = {version: STORAGE_VERSION, rehydrated: false};
    return state ? {...state, _persist} : undefined;
  }

  return {
    createPersistedReducer<State>(
      key: RecordKey,
      reducer: Reducer<State>,
      parseRecord: (fields: StoredFields) => ParsedRecord<State>,
    ) {
      const config: PersistConfig<State> = {
        key,
        version: STORAGE_VERSION,
        // After a timeout the defaults would overwrite a record that is only slow.
        timeout: 0,
        storage: {
          getItem: async () => storedTexts.get(key),
          setItem: (_: string, text: string) => writeRecord(key, text),
          removeItem: () => storage.removeItem(KEY_PREFIX + key),
        },
        getStoredState: () => readRecord(key, config, parseRecord),
      };
      return persistReducer(config, reducer);
    },

    getUnreadableKeys: (): readonly RecordKey[] => unreadableKeys,

    /** True if some record cannot be written during this launch. */
    hasProtectedRecord: () => protectedKeys.size > 0,

    /** False if the last write of this record failed. */
    isSaved: (key: RecordKey) => !unsavedKeys.has(key),

    cancelRetry: retryTimer.cancel,
  };
}
