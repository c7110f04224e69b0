import {ARENA} from '../timer/testTimer';
import {createHostFixture, PAGE, REMOTE_A, REMOTE_B} from './support/rawClient';
import {advanceTime, installVirtualTime} from './support/virtualTime';

installVirtualTime();

describe('permissions', () => {
  describe.each([PAGE, REMOTE_A])('of role $role', hello => {
    test.each([
      'start',
      'next',
      'pause',
      'stop',
      'skipToEnd',
      'clearEmergency',
      'sync',
    ])('exclude %s', async event => {
      const {display, link} = createHostFixture({format: ARENA});
      const payload = {seq: 1, session: display.session};

      expect(await (await link(hello)).send(event, payload)).toEqual({
        error: {message: 'not permitted', seq: 1},
      });
    });

    test('include emergency', async () => {
      const {display, link} = createHostFixture({format: ARENA});

      await (await link(hello)).send('emergency');

      expect(display.session.isEmergency).toBe(true);
    });

    test('exclude raising seq by more than 1', async () => {
      const {display, link} = createHostFixture({format: ARENA});

      await (await link(hello)).send('emergency', {seq: 2 ** 48});

      expect(display.session.seq).toBe(1);
    });

    test('exclude setting the clock', async () => {
      const {display, link} = createHostFixture({format: ARENA});

      await (await link(hello)).send('ping', {clockOffsetMs: 5000});

      expect(display.clock.getOffsetMs()).toBe(0);
    });
  });

  test('an error omits a seq that is not a count', async () => {
    const {link} = createHostFixture({format: ARENA});

    expect(await (await link(PAGE)).send('pause', {seq: '2'})).toEqual({
      error: {message: 'not permitted'},
    });
  });

  test.each([
    [PAGE, 'not permitted'],
    [REMOTE_B, 'not your turn'],
  ])("%j cannot end side A's turn", async (hello, message) => {
    const {display, link} = createHostFixture({format: ARENA});
    const client = await link(hello);
    display.send({type: 'start'});
    await advanceTime(13_000);

    expect(await client.send('done', {seq: 2, remoteSide: 'A'})).toEqual({
      error: {message, seq: 2},
    });
  });
});
