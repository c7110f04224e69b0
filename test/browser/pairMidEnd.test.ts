import {BUILT_IN_FORMATS} from '../../src/timer';
import {PAIR_CODE, startHostPhone} from './support/hostPhone';
import {pairByTyping, waitForTexts} from './support/phoneSteps';
import {startPreview} from './support/preview';

const TIMEOUT_MS = 240_000;

// The session arrives before the role opens. React renders in between only
// outside `act`, so the tests on the fake devices cannot show this.
test(
  'pairing with a display that is in an emergency opens the Controller',
  async () => {
    const preview = await startPreview();
    const phone = await startHostPhone(BUILT_IN_FORMATS.team);
    try {
      phone.applyCommand({type: 'start'});
      phone.applyCommand({type: 'emergency'});
      const {page} = await preview.openDevice('Remote');

      const address = new URL(phone.url).host;
      await pairByTyping(page, {code: PAIR_CODE, address});

      await waitForTexts(page, {'phase-label': 'STOP'});
      expect(await page.getByTestId('controller-screen').isVisible()).toBe(
        true,
      );
    } finally {
      await Promise.all([preview.close(), phone.close()]);
    }
  },
  TIMEOUT_MS,
);
