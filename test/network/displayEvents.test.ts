import {createSession} from '../../src/timer';
import {ARENA, TEAM} from '../timer/testTimer';
import {createHostFixture, PAGE, REMOTE_A} from './support/rawClient';
import {advanceTime, installVirtualTime} from './support/virtualTime';

installVirtualTime();

async function linkController() {
  const fixture = createHostFixture();
  const controller = await fixture.link();
  const getNowMs = fixture.display.clock.getNowMs;
  return {...fixture, controller, getNowMs};
}

describe('a client that sends only the required fields', () => {
  test.each([undefined, {}])('gets a pong for ping %j', async payload => {
    const {controller, getNowMs} = await linkController();
    const expectedPong = {receivedAtMs: getNowMs() + 5};

    expect(await controller.send('ping', payload)).toEqual({
      pong: expectedPong,
    });
  });

  test('gets its sentAtMs back', async () => {
    const {controller} = await linkController();

    const {pong} = await controller.send('ping', {sentAtMs: 42});

    expect(pong).toMatchObject({sentAtMs: 42});
  });

  test('drives the timer with seq alone', async () => {
    const {controller, getNowMs} = await linkController();
    const phaseEndsAt = getNowMs() + 10_005;

    const {state} = await controller.send('start', {seq: 1});

    expect(state).toMatchObject({state: 'walkup', seq: 1, phaseEndsAt});
  });

  test("stays connected on Socket.IO's heartbeat", async () => {
    const {display} = await linkController();

    await advanceTime(120_000);

    expect(display.controllerStatus).toBe('connected');
  });

  test('loads a format with sync, whatever its clock', async () => {
    const {display, controller} = await linkController();

    await controller.send('sync', {session: createSession(TEAM, 0)});

    expect(display.session.formatId).toBe('team');
  });
});

describe('validation', () => {
  test.each([
    ['start', undefined],
    ['start', {seq: '1'}],
    ['start', {seq: -1}],
    ['start', {seq: 1.5}],
    ['start', {seq: 1, issuedAtMs: 'now'}],
    ['skipToEnd', {seq: 1, detail: 'EF'}],
    ['emergency', {emergencyId: 'x'}],
    ['ping', {sentAtMs: 'now'}],
    ['ping', {clockOffsetMs: 1e300}],
    ['sync', undefined],
    ['sync', {session: {state: 'shooting'}}],
  ])('%s with %j changes nothing', async (event, payload) => {
    const {controller} = await linkController();

    expect(await controller.send(event, payload)).toEqual({
      error: expect.objectContaining({message: 'invalid payload'}),
    });
  });

  test.each(['reboot', 'constructor', 'state'])(
    '%s is ignored',
    async event => {
      const {controller} = await linkController();

      expect(await controller.send(event, {seq: 1})).toEqual({});
    },
  );
});

describe('order and time', () => {
  test('a seq that is not above the session is stale', async () => {
    const {controller} = await linkController();
    await controller.send('start', {seq: 7});

    expect(await controller.send('pause', {seq: 7})).toEqual({
      error: {message: 'stale', seq: 7},
    });
  });

  test('a local tap counts towards seq', async () => {
    const {display, controller} = await linkController();
    display.send({type: 'start'});

    const {error} = await controller.send('pause', {seq: 1});

    expect(error).toEqual({message: 'stale', seq: 1});
  });

  test('a command takes effect at its issuedAtMs', async () => {
    const {controller, getNowMs} = await linkController();
    await advanceTime(2000);
    const issuedAtMs = getNowMs() - 900;

    const {state} = await controller.send('start', {seq: 1, issuedAtMs});

    expect(state).toMatchObject({phaseEndsAt: issuedAtMs + 10_000});
  });

  test('a command more than 1 s old is expired', async () => {
    const {controller, getNowMs} = await linkController();
    const payload = {seq: 1, issuedAtMs: getNowMs() - 1000};

    expect(await controller.send('start', payload)).toEqual({
      error: {message: 'expired', seq: 1},
    });
  });

  test.each([
    ['pause', {state: 'paused', remainingMsAtPause: 4995}],
    ['stop', {state: 'idle'}],
  ])('a late %s takes effect on arrival', async (event, expectedState) => {
    const {display, controller, getNowMs} = await linkController();
    display.send({type: 'start'});
    await advanceTime(5000);
    const payload = {seq: 2, issuedAtMs: getNowMs() - 3000};

    expect((await controller.send(event, payload)).state).toMatchObject(
      expectedState,
    );
  });

  test('an emergency is never stale or expired', async () => {
    const {controller} = await linkController();

    const {state} = await controller.send('emergency', {seq: 0, issuedAtMs: 0});

    expect(state).toMatchObject({isEmergency: true});
  });

  test('a sync more than 1 s old delivers only its emergencies', async () => {
    const {display, controller} = await linkController();
    const emergency = {isEmergency: true, emergencyIds: [1]};
    const session = {...createSession(TEAM, 0), ...emergency};

    await controller.send('sync', {session, issuedAtMs: 0});

    expect(display.session).toMatchObject({
      formatId: 'individual_indoor',
      ...emergency,
    });
  });

  test('a display in a group refuses a command after one that it missed', async () => {
    const {controller} = await linkController();
    await controller.send('ping', {displayCount: 2});

    expect(await controller.send('next', {seq: 2})).toEqual({
      error: {message: 'stale', seq: 2},
    });
  });

  test('state is sent on each change, and at no other time', async () => {
    const {controller} = await linkController();

    await controller.send('start', {seq: 1});
    await advanceTime(300_000);

    expect(controller.received.slice(2)).toMatchObject(
      [
        'walkup',
        'shooting',
        'warning',
        'walkup',
        'shooting',
        'warning',
        'end_over',
      ].map(state => ['state', {state}]),
    );
  });
});

describe('peers', () => {
  test('lists each client on every change', async () => {
    const {link} = createHostFixture({format: ARENA});
    const page = await link({...PAGE, name: 'TV'});

    (await link({...REMOTE_A, name: 'Left'})).close();
    await advanceTime(20);

    expect(page.received.at(-1)).toEqual([
      'peers',
      [
        {name: 'TV', role: 'display', arenaSide: null, status: 'connected'},
        {...REMOTE_A, name: 'Left', status: 'reconnecting'},
      ],
    ]);
  });

  test("a client's deviceId is never sent to another client", async () => {
    const {link, controller} = await linkController();
    const page = await link(PAGE);

    await controller.send('start', {seq: 1});
    await page.send('emergency');

    expect(JSON.stringify(page.received)).not.toContain(controller.deviceId);
    expect(JSON.stringify(controller.received)).not.toContain(page.deviceId);
  });
});
