import {INDOOR, runTimer} from '../../test/timer/testTimer';
import {getFinishEndConfirmation} from './dialogContent';

test.each([
  ['AB and CD have still to shoot.', runTimer(INDOOR, 'start', 30)],
  ['CD has still to shoot.', runTimer(INDOOR, 'start', 150)],
  [
    'The make-up arrows will not be shot.',
    runTimer(INDOOR, 'start', 30, 'holdCollect', 240),
  ],
])('finishing an end warns "%s"', (expectedWarning, timer) => {
  expect(getFinishEndConfirmation(timer.session).message).toBe(
    `${expectedWarning} Three signals will sound, so be sure that nobody is shooting.`,
  );
});
