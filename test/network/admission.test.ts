import {createHostFixture, PAGE, REMOTE_A} from './support/rawClient';
import {advanceTime, installVirtualTime} from './support/virtualTime';

installVirtualTime();

describe('hello', () => {
  test("is answered with the display's session, id and name", async () => {
    const {display, connect} = createHostFixture();

    const {ok} = await (await connect()).sendHello();

    expect(ok).toEqual({
      session: display.session,
      deviceId: 'id-192.168.1.10',
      name: 'Device 10',
    });
  });

  test.each([
    [{protocolVersion: 1}, 'ok'],
    [{unknownField: 1}, 'ok'],
    [{code: '9999'}, 'Wrong code'],
    [{code: ''}, 'Wrong code'],
    [{protocolVersion: 2}, 'protocol version'],
    [{protocolVersion: 2, role: 'judge'}, 'protocol version'],
    [{protocolVersion: 'one'}, 'protocol version'],
    [{role: 'judge'}, 'invalid hello'],
    [{role: 'arena_remote'}, 'invalid hello'],
    [{deviceId: undefined}, 'invalid hello'],
    [{deviceId: 'x'.repeat(65)}, 'invalid hello'],
    [{deviceId: 'id-192.168.1.10'}, 'invalid hello'],
    [{name: ''}, 'invalid hello'],
    [{name: 'x'.repeat(41)}, 'invalid hello'],
    [{code: undefined}, 'invalid hello'],
    [REMOTE_A, 'not an arena'],
  ])('with %j gives %s', async (fields, expectedAnswer) => {
    expect(await createHostFixture().tryHello(fields)).toBe(expectedAnswer);
  });

  test.each([undefined, 7, 'hello', []])(
    'refuses payload %j',
    async payload => {
      const client = await createHostFixture().connect();

      expect(await client.send('hello', payload)).toEqual({
        refused: {reason: 'invalid hello'},
      });
    },
  );

  test('a refusal closes the connection', async () => {
    const client = await createHostFixture().link({code: '9999'});

    expect(client.isClosed()).toBe(true);
  });

  test('has to arrive within 5 s', async () => {
    const client = await createHostFixture().connect();

    await advanceTime(4900);
    expect(client.isClosed()).toBe(false);
    await advanceTime(200);
    expect(client.isClosed()).toBe(true);
  });

  test('a second one cannot change the role', async () => {
    const page = await createHostFixture().link(PAGE);

    await page.sendHello({role: 'controller'});

    expect(await page.send('start', {seq: 1})).toEqual({
      error: {message: 'not permitted', seq: 1},
    });
  });
});

describe('before ok', () => {
  test.each(['start', 'emergency', 'ping', 'sync', 'leave'])(
    '%s has no effect and no answer',
    async event => {
      const {display, connect} = createHostFixture();
      const session = {...display.session, seq: 5};

      const answers = await (await connect()).send(event, {seq: 1, session});

      expect(answers).toEqual({});
      expect(display.history).toHaveLength(1);
    },
  );

  test('no state or peer is disclosed', async () => {
    const {connect, link} = createHostFixture();
    const stranger = await connect();

    await (await link()).send('start', {seq: 1});

    expect(stranger.received).toEqual([]);
  });
});

describe('wrong codes', () => {
  const ADDRESS = '192.168.1.99';

  async function guessCodes(guessCount: number) {
    const fixture = createHostFixture();
    const controller = await fixture.connect(ADDRESS);
    await controller.sendHello({deviceId: 'linked'});
    for (let index = 0; index < guessCount; index++) {
      await fixture.tryHello({...PAGE, code: '9999'}, ADDRESS);
    }
    return {...fixture, controller};
  }

  test('four leave the address free to pair', async () => {
    const {tryHello} = await guessCodes(4);

    expect(await tryHello(PAGE, ADDRESS)).toBe('ok');
  });

  test('five block the address, even with the right code', async () => {
    const {tryHello} = await guessCodes(5);

    expect(await tryHello(PAGE, ADDRESS)).toBe('too many attempts');
  });

  test('the block lasts for the rest of the minute', async () => {
    const {tryHello} = await guessCodes(5);

    await advanceTime(59_000);
    expect(await tryHello(PAGE, ADDRESS)).toBe('too many attempts');
    await advanceTime(1000);
    expect(await tryHello(PAGE, ADDRESS)).toBe('ok');
  });

  test('another address is unaffected', async () => {
    const {tryHello} = await guessCodes(5);

    expect(await tryHello(PAGE)).toBe('ok');
  });

  test('a linked device at that address can still reconnect', async () => {
    const {tryHello} = await guessCodes(5);

    expect(await tryHello({deviceId: 'linked'}, ADDRESS)).toBe('ok');
  });
});
