import type {Notice} from '../notices';
import type {RecordKey} from './recordStorage';

const RECORD_NAMES: Record<RecordKey, string> = {
  settings: 'your settings',
  identity: 'this device’s name',
  formats: 'your custom formats',
  devices: 'the remembered devices',
  resume: 'the round in progress',
};

export function createReadFailureNotice(
  keys: readonly RecordKey[],
  hasProtectedRecord: boolean,
): Notice {
  const names = keys
    .map(key => RECORD_NAMES[key])
    .join(', ')
    .replace(/, (?=[^,]*$)/, ' and ');
  const advice = hasProtectedRecord
    ? ' Restart the app before you change it, or the change is not saved.'
    : '';
  return {
    tone: 'error',
    title: 'Some saved data could not be read',
    message: `This affects ${names}.${advice} Nothing was deleted, and everything else has loaded.`,
  };
}

export function createWriteFailureNotice(key: RecordKey): Notice {
  return {
    tone: 'error',
    title: `Could not save ${RECORD_NAMES[key]}`,
    message: 'The device’s storage may be full. The timer still works.',
  };
}
