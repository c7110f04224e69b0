import {HOLD, INDOOR, MATCH, runTimer} from '../../test/timer/testTimer';
import {getMoreOptions, type MoreOption} from './moreOptions';
import type {Session} from './session';

function findOption(session: Session, name: MoreOption['name']) {
  return getMoreOptions(session).find(option => option.name === name);
}

test.each([
  [
    'during an end',
    runTimer(INDOOR, 'start', 30),
    'Finish this end, or go to another',
  ],
  [
    'during a set',
    runTimer(MATCH, 'start', 15),
    'Finish this set, or go to another',
  ],
  ['after COLLECT', runTimer(INDOOR, 'start', 265), 'Go to another end'],
  ['during a drill', runTimer(HOLD, 'start', 15), 'Finish this drill'],
])('"Skip to end" says what it can do %s', (_, timer, expectedSubtitle) => {
  expect(findOption(timer.session, 'skip')?.subtitle).toBe(expectedSubtitle);
});

test.each([
  ['a drill that has not begun', runTimer(HOLD)],
  ['a running drill', runTimer(HOLD, 'start', 45)],
  ['a drill in an emergency', runTimer(HOLD, 'start', 45, 'emergency')],
  ['a paused round', runTimer(INDOOR, 'start', 45, 'pause')],
])('"Start over" is not offered for %s', (_, timer) => {
  expect(findOption(timer.session, 'startOver')).toBeUndefined();
});
