import {ARENA} from '../timer/testTimer';
import {createHostFixture, PAGE, REMOTE_A} from './support/rawClient';
import {advanceTime, installVirtualTime} from './support/virtualTime';

installVirtualTime();

describe('slots', () => {
  test('a second controller is refused', async () => {
    const {link, tryHello} = createHostFixture();
    await link();

    expect(await tryHello()).toBe('already controlled');
  });

  test('a wrong code does not reveal that the slot is taken', async () => {
    const {link, tryHello} = createHostFixture();
    await link();

    expect(await tryHello({code: '9999'})).toBe('Wrong code');
  });

  test("a controller's slot is held for 60 s", async () => {
    const {link, tryHello} = createHostFixture();
    (await link()).close();

    await advanceTime(59_900);
    expect(await tryHello()).toBe('already controlled');
    await advanceTime(200);
    expect(await tryHello()).toBe('ok');
  });

  test('the same deviceId replaces its own connection', async () => {
    const {display, link} = createHostFixture();
    const earlier = await link({deviceId: 'phone'});

    await link({deviceId: 'phone'});

    expect(earlier.isClosed()).toBe(true);
    expect(display.status.clients).toMatchObject([{status: 'connected'}]);
  });

  test('leave frees the slot at once', async () => {
    const {link, tryHello} = createHostFixture();

    await (await link()).send('leave');

    expect(await tryHello()).toBe('ok');
  });

  test('an arena has one remote a side, and a controller', async () => {
    const {link, tryHello} = createHostFixture({format: ARENA});
    await link(REMOTE_A);

    expect(await tryHello(REMOTE_A)).toBe('side taken');
    expect(await tryHello({...REMOTE_A, arenaSide: 'B'})).toBe('ok');
    expect(await tryHello()).toBe('ok');
  });

  test('a ninth page is refused', async () => {
    const {tryHello} = createHostFixture();
    const answers = [];

    while (answers.length < 9) {
      answers.push(await tryHello(PAGE));
    }

    expect(answers.slice(7)).toEqual(['ok', 'too many pages']);
  });

  test('a page that closes holds no slot', async () => {
    const {display, link} = createHostFixture();

    (await link(PAGE)).close();
    await advanceTime(20);

    expect(display.status.clients).toEqual([]);
  });
});

describe('removal by the operator', () => {
  async function removeController() {
    const fixture = createHostFixture();
    const client = await fixture.link({deviceId: 'phone'});
    fixture.display.host.removeClient('phone');
    await advanceTime(20);
    return {...fixture, client};
  }

  test('tells the device, and closes', async () => {
    const {client} = await removeController();

    expect(client.received.at(-1)).toEqual(['refused', {reason: 'removed'}]);
    expect(client.isClosed()).toBe(true);
  });

  test('lets a spare phone in at once', async () => {
    expect(await (await removeController()).tryHello()).toBe('ok');
  });

  test('refuses the removed device if it retries', async () => {
    const {tryHello} = await removeController();

    expect(await tryHello({deviceId: 'phone'})).toBe('removed');
  });

  test('is undone by showing the pairing screen', async () => {
    const {display, tryHello} = await removeController();

    display.host.unblockClients();

    expect(await tryHello({deviceId: 'phone'})).toBe('ok');
  });
});
