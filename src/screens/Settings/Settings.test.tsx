import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  renderDevice,
  runAndSettle,
  type RenderedDevice,
} from '../../../test/app/renderDevice';
import {createFakeDevice} from '../../../test/fakes/fakeDevice';
import {createFakeLan} from '../../../test/fakes/fakeLan';

const DEVICES_RECORD = JSON.stringify({
  remembered: JSON.stringify(
    ['Left tablet', 'Right tablet'].map((name, index) => ({
      deviceId: `00000000-0000-4000-8000-00000000000${index}`,
      name,
      target: {hosts: [`192.168.1.2${index}`], port: 8420, code: '0042'},
      lastSeen: 0,
    })),
  ),
  _persist: JSON.stringify({version: 1, rehydrated: true}),
});

async function openSettings(storedItems?: Record<string, string>) {
  const phone = await renderDevice(
    createFakeDevice(createFakeLan(), {storedItems}),
  );
  await phone.press('Settings');
  return phone;
}

async function restartIntoSettings(phone: RenderedDevice) {
  await phone.restart();
  await phone.press('Settings');
}

async function playSoundTest(phone: RenderedDevice) {
  await phone.press('Test sound');
  await advanceTime(5000);
}

describe('sound', () => {
  test('the mode survives a restart', async () => {
    const phone = await openSettings();

    await phone.press('Silent', 'radio');
    await restartIntoSettings(phone);

    expect(phone.getByRole('radio', {name: 'Silent'})).toBeChecked();
  });

  test('silent mode says that an emergency still sounds', async () => {
    const phone = await openSettings();

    await phone.press('Silent', 'radio');

    expect(phone.getByText(/emergency stop always sounds/)).toBeOnTheScreen();
  });

  test('the test plays two signals', async () => {
    const phone = await openSettings();

    await playSoundTest(phone);

    expect(phone.device.audio.getSignals()).toEqual([2]);
  });

  test('the test speaks in the chosen language', async () => {
    const phone = await openSettings();
    await phone.press('Voice', 'radio');
    await phone.press('Voice language');
    await phone.press('Deutsch', 'radio');

    await playSoundTest(phone);

    expect(phone.device.speech.getUtterances()).toMatchObject([
      {language: 'de-DE'},
    ]);
  });

  test('the test warns of a volume of zero at once', async () => {
    const phone = await openSettings();
    phone.device.system.volumeLevel = 0;

    await phone.press('Test sound');

    expect(screen.getByText('The volume is at zero')).toBeOnTheScreen();
  });

  test('the test reports an output that cannot open', async () => {
    const phone = await openSettings();
    phone.device.audio.beginInterruption();

    await phone.press('Test sound');

    expect(screen.getByText('The sound could not start')).toBeOnTheScreen();
  });

  test('voice mode reports a missing offline voice', async () => {
    const phone = await openSettings();
    phone.device.speech.setHasVoice(false);

    await phone.press('Voice', 'radio');

    expect(phone.getByText('No offline voice for English')).toBeOnTheScreen();
  });

  describe('in voice mode, speech', () => {
    async function relaunchInVoiceMode() {
      const phone = await openSettings();
      await phone.press('Voice', 'radio');
      await phone.restart();
      return phone;
    }

    test('is not prepared at launch', async () => {
      const phone = await relaunchInVoiceMode();

      expect(phone.device.speech.getPreparedLanguage()).toBeNull();
    });

    test('is prepared when a timer opens', async () => {
      const phone = await relaunchInVoiceMode();

      await phone.press('Simple mode');
      await phone.press('Individual indoor');

      expect(phone.device.speech.getPreparedLanguage()).toBe('en-GB');
    });
  });
});

describe('device name', () => {
  test('is stored trimmed', async () => {
    const phone = await openSettings();

    await phone.typeText('Device name', '  Hall tablet ');
    await restartIntoSettings(phone);

    expect(phone.getByLabelText('Device name')).toHaveDisplayValue(
      'Hall tablet',
    );
  });

  test('is refused above 40 characters', async () => {
    const phone = await openSettings();

    await phone.typeText('Device name', 'x'.repeat(41));

    expect(phone.getByText('Use 40 characters at most')).toBeOnTheScreen();
  });

  test('stays as it was if the text is erased', async () => {
    const phone = await openSettings();

    await phone.typeText('Device name', 'P');
    await phone.typeText('Device name', '');
    await restartIntoSettings(phone);

    expect(phone.getByLabelText('Device name')).toHaveDisplayValue(/^Phone 1 /);
  });
});

test.each([
  ['Keep the screen awake', false],
  ['Stay awake between rounds', true],
])('"%s" switches to %s and survives a restart', async (name, checked) => {
  const phone = await openSettings();

  await phone.press(name, 'switch');
  await restartIntoSettings(phone);

  expect(phone.getByRole('switch', {name, checked})).toBeOnTheScreen();
});

test('a fresh install remembers no devices', async () => {
  const phone = await openSettings();

  expect(phone.getByText('No remembered devices')).toBeOnTheScreen();
});

test('Forget removes only that device, for good', async () => {
  const phone = await openSettings({'linelight:devices': DEVICES_RECORD});

  await phone.press('Forget Left tablet');
  await restartIntoSettings(phone);

  expect(phone.getByText(/ tablet$/)).toHaveTextContent('Right tablet');
});

test.each([
  ['absent', 'No watch found'],
  ['unreachable', 'Watch out of reach'],
  ['connected', 'Watch connected'],
] as const)('watch status %s reads "%s"', async (status, expectedTitle) => {
  const phone = await openSettings();

  await runAndSettle(() => phone.device.watch.setStatus(status));

  expect(phone.getByText(expectedTitle)).toBeOnTheScreen();
});
