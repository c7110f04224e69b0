import type {Page} from 'playwright-core';
import {BUILT_IN_FORMATS, type Command, type Format} from '../../src/timer';
import {
  clickButton,
  setUpServedPageTests,
  takeControl,
  waitForText,
} from './support/servedPageFixture';
import {waitForValue} from './support/waitForValue';

const INDOOR = BUILT_IN_FORMATS.individual_indoor;
const SHORT_END: Format = {
  ...BUILT_IN_FORMATS.team,
  walkUpSec: 1,
  shootSec: 2,
  warnSec: 1,
};

const {startLinkedPage} = setUpServedPageTests();

/** The phone applies `commands` before the page takes control. */
async function startControllingPage(format: Format, ...commands: Command[]) {
  const {phone, page} = await startLinkedPage(format);
  commands.forEach(phone.applyCommand);
  await takeControl(page);
  const waitForSession = (expected: object) =>
    waitForValue(phone.runner.getSession, expect.objectContaining(expected));
  return {phone, page, waitForSession};
}

/** The shooting time is paused with exactly 100 s left. */
async function startPausedPage() {
  const linked = await startControllingPage(INDOOR);
  const {phone, page} = linked;
  phone.runner.setSession({
    ...phone.runner.getSession(),
    state: 'paused',
    hasStarted: true,
    remainingMsAtPause: 100_000,
    seq: 1,
  });
  await waitForText(page, 'phase-label', 'PAUSED');

  async function waitForRestartSec(): Promise<number> {
    await waitForText(page, 'phase-label', 'SHOOT');
    const {phaseEndsAt, phaseStartedAt} = phone.runner.getSession();
    return Math.round(((phaseEndsAt ?? 0) - phaseStartedAt) / 1000);
  }
  return {...linked, waitForRestartSec};
}

/** The line waits for make-up arrows, and the guard after its signal is over. */
async function startMakeUpPage() {
  const linked = await startControllingPage(
    SHORT_END,
    {type: 'start'},
    {type: 'holdCollect'},
  );
  const {runner} = linked.phone;
  await linked.waitForSession({isAwaitingMakeUp: true});
  await waitForValue(
    () => runner.clock.getNowMs() > runner.getSession().guardEndsAt,
    true,
  );
  return linked;
}

async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await clickButton(page, name);
  }
}

const chooseFromMore = (page: Page, ...names: string[]) =>
  clickButtons(page, 'More', ...names);

describe('a restart', () => {
  test('adjusts the frozen time in steps of 5 s', async () => {
    const {page, waitForRestartSec} = await startPausedPage();

    await chooseFromMore(page, 'Restart with adjusted time');
    await clickButtons(page, '+ 5 s', '+ 5 s', '− 5 s', 'Restart with 105 s');

    expect(await waitForRestartSec()).toBe(105);
  });

  test('gives 40 s for each unshot arrow', async () => {
    const {page, waitForRestartSec} = await startPausedPage();

    await chooseFromMore(page, 'Restart with unshot arrows', '2 arrows');

    expect(await waitForRestartSec()).toBe(80);
  });

  test('can begin at the walk-up', async () => {
    const {page} = await startPausedPage();

    await chooseFromMore(page, 'Restart from the walk-up');

    await waitForText(page, 'phase-label', 'WALK UP');
  });
});

describe('a jump', () => {
  test('asks for the detail', async () => {
    const {page, waitForSession} = await startControllingPage(INDOOR);

    await chooseFromMore(page, 'Go to another end', '4');
    expect(await page.textContent('#dialog-message')).toContain('CD, then AB');
    await clickButton(page, 'AB shoots next');

    await waitForSession({endIndex: 3, currentDetail: 'AB', segmentIndex: 1});
  });

  test('asks for no detail without a rotation', async () => {
    const {page, waitForSession} = await startControllingPage(
      BUILT_IN_FORMATS.team,
    );

    await chooseFromMore(page, 'Go to another end', '3');

    await waitForSession({endIndex: 2});
  });
});

describe('make-up arrows', () => {
  test('can be held for, and cancelled', async () => {
    const {page, waitForSession} = await startPausedPage();

    await chooseFromMore(page, 'Hold for make-up arrows');
    await waitForSession({isCollectHeld: true});
    // The toolbar's menu is rebuilt when the page receives the new session.
    await waitForValue(async () => {
      await clickButton(page, 'More');
      return page.getByText('Cancel make-up arrows').isVisible();
    }, true);
    await clickButton(page, 'Cancel make-up arrows');

    await waitForSession({isCollectHeld: false});
  });

  test('are given while the line waits', async () => {
    const {page, waitForSession} = await startMakeUpPage();

    await clickButtons(page, 'Make-up arrows', 'Give 6 arrows');

    await waitForSession({makeUpArrowCount: 6});
  });

  test('can be declined while the line waits', async () => {
    const {page} = await startMakeUpPage();

    await clickButtons(page, 'Make-up arrows', 'No make-up: collect');

    await waitForText(page, 'phase-label', 'COLLECT');
  });
});

describe('a break', () => {
  test('can have any number of minutes', async () => {
    const {page} = await startControllingPage(INDOOR);

    await chooseFromMore(page, 'Break', '+ 1 min', 'Break for 21 min');

    await waitForValue(
      () => page.getByTestId('countdown').textContent(),
      expect.stringMatching(/^(21:00|20:\d\d)$/),
    );
  });

  test('can be ended early', async () => {
    const {page} = await startControllingPage(INDOOR);
    await chooseFromMore(page, 'Break', '5 min');
    await waitForText(page, 'phase-label', 'BREAK');

    await chooseFromMore(page, 'End the break');

    await waitForText(page, 'phase-label', 'READY');
  });
});

test('a paused drill can start over', async () => {
  const {page, waitForSession} = await startControllingPage(
    BUILT_IN_FORMATS.hold,
    {type: 'start'},
    {type: 'pause'},
  );

  await chooseFromMore(page, 'Start over');

  await waitForSession({state: 'idle', segmentIndex: 0});
});

test('practice ends can be set', async () => {
  const {page, waitForSession} = await startControllingPage(INDOOR);

  await chooseFromMore(page, 'Practice ends', '2 ends');

  await waitForSession({endKind: 'practice', practiceEndCount: 2});
});

test('a match that is finished early can have a shoot-off', async () => {
  const {page, waitForSession} = await startControllingPage(
    BUILT_IN_FORMATS.match,
    {type: 'skipToEnd', endIndex: 3},
  );

  await chooseFromMore(page, 'Finish the match early', 'Finish');
  await waitForText(page, 'phase-label', 'COLLECT');
  await chooseFromMore(page, 'Shoot-off');

  await waitForSession({endKind: 'shoot_off', state: 'idle'});
});
