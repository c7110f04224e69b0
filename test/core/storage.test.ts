import {BUILT_IN_FORMATS} from '../../src/timer';
import type {Format} from '../../src/timer';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';
import version1 from '../fixtures/storage/version1.json';
import {
  advanceSeconds,
  launchDevice,
  launchSimpleMode,
  relaunch,
} from './launchDevice';
import type {LaunchedDevice} from './launchDevice';

const CLUB_FORMAT: Format = {
  ...BUILT_IN_FORMATS.team,
  id: 'club',
  name: 'Club night',
  builtIn: false,
};

function createStoredDevice(changes: Record<string, string> = {}) {
  const storedItems = {...version1, ...changes};
  return createFakeDevice(createFakeLan(), {storedItems});
}

function getBackups({device}: LaunchedDevice): string[] {
  return [...device.storage.items]
    .filter(([key]) => key.startsWith('linelight:backup:'))
    .map(([, text]) => text);
}

function getFormatNames(phone: LaunchedDevice): string[] {
  return phone.getState().formats.customFormats.map(format => format.name);
}

describe('data stored by version 1', () => {
  test('opens whole', async () => {
    const phone = await launchDevice(createStoredDevice());

    expect(phone.getState()).toMatchObject({
      settings: {soundMode: 'voice', voiceLang: 'de-DE'},
      identity: {name: 'Director’s phone'},
      formats: {customFormats: [{name: 'Club night'}, {name: 'Ladder 🎯'}]},
      devices: {remembered: [{name: 'Left tablet'}]},
      resume: {saved: {role: 'controller', session: {endIndex: 13}}},
    });
  });

  test('opens without a notice', async () => {
    const phone = await launchDevice(createStoredDevice());

    expect(phone.notices).toEqual([]);
  });
});

describe.each([
  ['truncated JSON', '{"soundMode":"\\"voi'],
  ['an empty string', ''],
  ['JSON of another type', 'null'],
  [
    'an invalid value',
    version1['linelight:settings'].replace('voice', 'trumpet'),
  ],
  [
    'a later version',
    version1['linelight:settings'].replace('version\\":1', 'version\\":99'),
  ],
])('a settings record with %s', (_, text) => {
  const launch = () =>
    launchDevice(createStoredDevice({'linelight:settings': text}));

  test('is reported by name', async () => {
    const phone = await launch();

    expect(phone.notices).toEqual([
      expect.stringMatching(/could not be read.*your settings/),
    ]);
  });

  test('is kept under a backup key', async () => {
    expect(getBackups(await launch())).toEqual([text]);
  });

  test('loses no other record', async () => {
    expect(getFormatNames(await launch())).toEqual(['Club night', 'Ladder 🎯']);
  });

  test('is not reported again at the next launch', async () => {
    const phone = await relaunch(await launch());

    expect(phone.notices).toEqual([]);
  });
});

test('several unreadable records are listed in one notice', async () => {
  const phone = await launchDevice(
    createStoredDevice({
      'linelight:settings': '',
      'linelight:formats': '',
      'linelight:devices': '',
    }),
  );

  expect(phone.notices).toEqual([
    expect.stringContaining(
      'your settings, your custom formats and the remembered devices.',
    ),
  ]);
});

test('one invalid custom format does not cost the others', async () => {
  const text = version1['linelight:formats'].replace('Club night', '');

  const phone = await launchDevice(
    createStoredDevice({'linelight:formats': text}),
  );

  expect(getFormatNames(phone)).toEqual(['Ladder 🎯']);
});

test('a record that the storage fails to read is not overwritten', async () => {
  const device = createStoredDevice();
  device.storage.startFailing('read', /formats/);
  const phone = await launchDevice(device);

  await phone.saveFormat(CLUB_FORMAT);

  expect(device.storage.items.get('linelight:formats')).toBe(
    version1['linelight:formats'],
  );
});

test('the notice of a failed read says that changes are not saved', async () => {
  const device = createStoredDevice();
  device.storage.startFailing('read', /settings/);

  const phone = await launchDevice(device);

  expect(phone.notices).toEqual([
    expect.stringContaining('or the change is not saved'),
  ]);
});

test('a corrupt record that cannot be backed up is not overwritten', async () => {
  const device = createStoredDevice({'linelight:formats': '{"customFor'});
  device.storage.startFailing('write', /backup/);

  await launchDevice(device);

  expect(device.storage.items.get('linelight:formats')).toBe('{"customFor');
});

test('a saved format is there after a restart', async () => {
  const phone = await launchDevice();

  await phone.saveFormat(CLUB_FORMAT);

  expect(getFormatNames(await relaunch(phone))).toEqual(['Club night']);
});

test('the device keeps its identity across a restart', async () => {
  const phone = await launchDevice();
  const {deviceId} = phone.getState().identity;

  const relaunched = await relaunch(phone);

  expect(relaunched.getState().identity.deviceId).toBe(deviceId);
});

describe('a failed write', () => {
  test('of a format is returned, and leaves the list as it was', async () => {
    const phone = await launchDevice();
    phone.device.storage.startFailing('write');

    const isSaved = await phone.saveFormat(CLUB_FORMAT);

    expect([isSaved, getFormatNames(phone)]).toEqual([false, []]);
  });

  test('can be repeated once the storage works', async () => {
    const phone = await launchDevice();
    phone.device.storage.startFailing('write');
    await phone.saveFormat(CLUB_FORMAT);
    phone.device.storage.stopFailing();

    expect(await phone.saveFormat(CLUB_FORMAT)).toBe(true);
  });

  test('of a setting is retried until the storage works', async () => {
    const phone = await launchDevice();
    phone.device.storage.startFailing('write');
    phone.updateSettings({soundMode: 'silent'});
    await advanceSeconds(60);

    phone.device.storage.stopFailing();
    await advanceSeconds(5);

    const {settings} = (await relaunch(phone)).getState();
    expect(settings.soundMode).toBe('silent');
  });

  test('of a session is retried with its latest state', async () => {
    const phone = await launchSimpleMode();
    phone.device.storage.startFailing('write');
    await phone.send({type: 'skipToEnd', endIndex: 3});
    await phone.send({type: 'skipToEnd', endIndex: 7});

    phone.device.storage.stopFailing();
    await advanceSeconds(5);

    const {resume} = (await relaunch(phone)).getState();
    expect(resume.saved?.session.endIndex).toBe(7);
  });

  test('of a format is not retried, since the save was refused', async () => {
    const phone = await launchDevice();
    phone.device.storage.startFailing('write');
    await phone.saveFormat(CLUB_FORMAT);

    phone.device.storage.stopFailing();
    await advanceSeconds(10);

    expect(getFormatNames(await relaunch(phone))).toEqual([]);
  });

  test('is reported once, not at every phase', async () => {
    const phone = await launchSimpleMode();
    phone.device.storage.startFailing('write');

    await phone.send({type: 'start'});
    await advanceSeconds(260);

    expect(phone.notices).toEqual([
      expect.stringContaining('Could not save the round in progress'),
    ]);
  });

  test('of one record does not keep another from being saved', async () => {
    const phone = await launchDevice();
    phone.device.storage.startFailing('write', /settings/);

    phone.updateSettings({soundMode: 'silent'});
    await phone.saveFormat(CLUB_FORMAT);

    expect(getFormatNames(await relaunch(phone))).toEqual(['Club night']);
  });
});

test('nothing is written while a phase counts down', async () => {
  const phone = await launchSimpleMode();
  await phone.send({type: 'start'});
  await advanceSeconds(11);
  const writeCount = phone.device.storage.getWriteCount();

  await advanceSeconds(80);

  expect(phone.device.storage.getWriteCount()).toBe(writeCount);
});
