import type {KeyValueStorage} from '../../src/services';
import type {FakeProcess} from './fakeProcess';

type Operation = 'read' | 'write';

export function createFakeStorage(initialItems: Record<string, string>) {
  const items = new Map(Object.entries(initialItems));
  const failingKeyPatterns = new Map<Operation, RegExp>();
  let writeCount = 0;

  function checkOperation(operation: Operation, key: string) {
    if (failingKeyPatterns.get(operation)?.test(key)) {
      throw new Error(`The storage failed to ${operation} key "${key}"`);
    }
  }

  function createService(process: FakeProcess): KeyValueStorage {
    async function write(key: string, applyChange: () => void) {
      checkOperation('write', key);
      if (process.isAlive()) {
        writeCount += 1;
        applyChange();
      }
    }
    return {
      async getItem(key) {
        checkOperation('read', key);
        return items.get(key) ?? null;
      },
      setItem: (key, value) => write(key, () => items.set(key, value)),
      removeItem: key => write(key, () => items.delete(key)),
    };
  }

  return {
    createService,
    controls: {
      /** The stored strings. Change one to corrupt it. */
      items,
      getWriteCount: () => writeCount,
      /** Rejects `operation` for the keys that match, by default for all. */
      startFailing(operation: Operation, keyPattern = /^/) {
        failingKeyPatterns.set(operation, keyPattern);
      },
      stopFailing: () => failingKeyPatterns.clear(),
    },
  };
}
