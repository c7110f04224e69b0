import {BUILT_IN_FORMATS, type Format} from '../../src/timer';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';
import {renderDevice, type RenderedDevice} from './renderDevice';

const FORMATS_KEY = 'linelight:formats';

/** Individual indoor as a custom format. */
export function createCustomFormat(name: string): Format {
  const {individual_indoor: indoor} = BUILT_IN_FORMATS;
  return {...indoor, id: `id ${name}`, name, kind: 'custom', builtIn: false};
}

/** Launches a phone that has stored `customFormats`, and opens its picker. */
export async function openPicker(customFormats: Format[] = []) {
  const record = JSON.stringify({
    customFormats: JSON.stringify(customFormats),
    _persist: JSON.stringify({version: 1, rehydrated: true}),
  });
  const phone = await renderDevice(
    createFakeDevice(createFakeLan(), {storedItems: {[FORMATS_KEY]: record}}),
  );
  await phone.press('Simple mode');
  return phone;
}

export async function chooseType(phone: RenderedDevice, type: string) {
  await phone.press(/^Type: /);
  await phone.press(type, 'radio');
}

/** Opens the editor on a new format of `type` that is named "Club night". */
export async function openNewFormat(type = 'Individual') {
  const phone = await openPicker();
  await phone.press('Add custom');
  await chooseType(phone, type);
  await phone.typeText('Name', 'Club night');
  return phone;
}

export function readStoredFormats({device}: RenderedDevice): Format[] {
  const record = JSON.parse(device.storage.items.get(FORMATS_KEY) ?? '{}');
  return JSON.parse(record.customFormats ?? '[]');
}
