/** Home, the Format Picker, the editors and Settings. */
import {BUILT_IN_FORMATS, type Format} from '../../../src/timer';
import {pressButtons} from '../../../test/browser/support/phoneSteps';
import {createSampleSession, type SessionName} from '../sessions';
import type {Scenes, Stage} from '../stage';
import {chooseOption, scrollToEnd, typeText, waitForText} from '../steps';

function createFormatsRecord({adaptName}: Stage, count: number) {
  const {individual_indoor: indoor, pyramid} = BUILT_IN_FORMATS;
  const formats: Format[] = [
    {...indoor, kind: 'custom', name: 'Club night', shootSec: 90},
    {...pyramid, name: 'Back tension ladder'},
    ...Array.from({length: count - 2}, (_, index) => ({
      ...BUILT_IN_FORMATS.team,
      name: `League ${index + 1}`,
    })),
  ];
  const customFormats = formats.map(format => ({
    ...format,
    id: format.name,
    name: adaptName(format.name),
    builtIn: false,
  }));
  return {customFormats};
}

async function openAfterRestart(stage: Stage, name: SessionName) {
  const saved = {
    role: 'simple',
    session: createSampleSession(name, Date.now(), stage.adaptName),
    clockOffsetMs: 0,
    displays: [],
    isServingPages: false,
  };
  return (await stage.openDevice('Phone', {records: {resume: {saved}}})).page;
}

async function openPicker(stage: Stage, formatCount: number) {
  const device = await stage.openDevice('Phone', {
    records: {formats: createFormatsRecord(stage, formatCount)},
  });
  await pressButtons(device.page, 'Simple mode');
  return device;
}

export const EVERYDAY_SCENES: Scenes = {
  async home(stage) {
    const {page} = await openPicker(stage, 2);
    await pressButtons(page, 'Back');
    await stage.capture(page, 'first-run');
    await pressButtons(page, 'Simple mode', stage.adaptName('Club night'));
    await pressButtons(page, 'Exit');
    await page.getByRole('dialog').getByRole('button', {name: 'Exit'}).click();
    await stage.capture(page, 'last-used');

    const damaged = await stage.openDevice('Phone', {
      storage: {'linelight:formats': '{'},
    });
    await waitForText(damaged.page, 'could not be read');
    await stage.capture(damaged.page, 'storage-error');
  },

  async 'home-resume'(stage) {
    await stage.capture(
      await openAfterRestart(stage, 'emergency'),
      'emergency',
    );
    await stage.capture(
      await openAfterRestart(stage, 'match-over'),
      'finished',
    );
    const page = await openAfterRestart(stage, 'shooting');
    await stage.capture(page, 'unfinished');
    await pressButtons(page, 'Discard');
    await stage.capture(page, 'confirm-discard');
    await pressButtons(page, 'Keep it', 'Simple mode', 'Team');
    await stage.capture(page, 'confirm-replace');
  },

  async picker(stage) {
    const {page} = await stage.openDevice('Phone');
    await pressButtons(page, 'Simple mode');
    await stage.capture(page, 'built-in');
    await stage.capture(page, 'no-custom', () => scrollToEnd(page));
    await pressButtons(page, 'Duplicate');
    await stage.capture(page, 'duplicate');

    const {page: few} = await openPicker(stage, 2);
    await stage.capture(few, 'custom', () => scrollToEnd(few));
    const {page: many} = await openPicker(stage, 500);
    await typeText(many, 'Search my formats', 'Clout');
    await stage.capture(many, 'no-match', () => scrollToEnd(many));
  },

  async 'format-editor'(stage) {
    const {page, setConditions} = await openPicker(stage, 2);
    await pressButtons(page, 'Add custom');
    await stage.capture(page, 'new');
    await pressButtons(page, 'Type: Individual');
    await stage.capture(page, 'type');
    await chooseOption(page, 'Team');
    await typeText(page, 'Warning', '150');
    await pressButtons(page, 'Save');
    await stage.capture(page, 'invalid');
    await pressButtons(page, 'Back');
    await stage.capture(page, 'confirm-discard');
    await pressButtons(
      page,
      'Discard',
      `Edit ${stage.adaptName('Club night')}`,
    );
    await stage.capture(page, 'edit', () => scrollToEnd(page));
    await pressButtons(page, 'Delete');
    await stage.capture(page, 'confirm-delete');
    await setConditions({isStorageFailing: true});
    await pressButtons(page, 'Cancel', 'Increase Ends', 'Save');
    await waitForText(page, 'Not saved.');
    await stage.capture(page, 'storage-error');
  },

  async 'drill-editor'(stage) {
    const {page} = await openPicker(stage, 2);
    await pressButtons(page, `Edit ${stage.adaptName('Back tension ladder')}`);
    await stage.capture(page, 'pyramid');
    await typeText(page, 'Step', '1');
    await typeText(page, 'Peak', '600');
    await stage.capture(page, 'largest-pyramid');
    await typeText(page, 'Peak', '2');
    await pressButtons(page, 'Save');
    await stage.capture(page, 'invalid');
    await pressButtons(page, 'Type: Pyramid drill');
    await chooseOption(page, 'Hold drill');
    await stage.capture(page, 'hold');
  },

  async settings(stage) {
    const {page} = await stage.openDevice('Phone');
    await pressButtons(page, 'Settings');
    await stage.capture(page, 'top');
    await stage.capture(page, 'end', () => scrollToEnd(page));
    await pressButtons(page, 'Voice language');
    await stage.capture(page, 'language');

    const remembered = ['Left tablet', 'Right tablet'].map((name, index) => ({
      deviceId: name,
      name: stage.adaptName(name),
      target: {hosts: [`192.168.1.2${index}`], port: 8420, code: '0427'},
      lastSeen: Date.now(),
    }));
    const {page: used} = await stage.openDevice('Phone', {
      records: {devices: {remembered}},
      watch: 'connected',
      isMuted: true,
    });
    await pressButtons(used, 'Settings', 'Test sound');
    await waitForText(used, 'The volume is at zero');
    await stage.capture(used, 'muted');
    await typeText(used, 'Device name', '');
    await stage.capture(used, 'devices', () =>
      used
        .getByText('This device', {exact: true})
        .evaluate(title => title.scrollIntoView()),
    );
  },
};
