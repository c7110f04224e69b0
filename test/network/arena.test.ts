import {ARENA} from '../timer/testTimer';
import {createLine, DONE, NEXT, START} from './support/testLine';
import {linkMirror} from './support/testMirror';
import {installVirtualTime} from './support/virtualTime';

installVirtualTime();

describe('an arena with two displays', () => {
  async function createArena() {
    const line = await createLine(2, {format: ARENA});
    const remoteA = await linkMirror(line.network, line.first, {
      arenaSide: 'A',
    });
    const remoteB = await linkMirror(line.network, line.second, {
      arenaSide: 'B',
    });
    return {...line, remoteA, remoteB};
  }

  test('shows both sides on each display', async () => {
    const {displays} = await createArena();

    expect(displays.map(({status}) => status.arenaSides)).toEqual([
      ['A', 'B'],
      ['B', 'A'],
    ]);
  });

  test('refuses a side that is taken on the other display', async () => {
    const {network, second} = await createArena();

    const rival = await linkMirror(network, second, {arenaSide: 'A'});

    expect(rival.link?.failure).toBe('side taken');
  });

  test('frees a side on both when its remote leaves', async () => {
    const {second, remoteA, run} = await createArena();

    remoteA.mirror.close();
    await run(0.1);

    expect(second.status.arenaSides).toEqual(['B']);
  });

  test('passes the turn to the remote on the other display', async () => {
    const {remoteA, remoteB, run} = await createArena();
    await run(START, 11);

    remoteA.send(DONE);
    await run(0.1);

    expect(remoteB.session.arenaTurn).toBe('B');
    expect(remoteB.remainingSec).toBe(20);
  });

  test('answers the other side with "not your turn"', async () => {
    const {remoteB, run} = await createArena();
    await run(START, 3, NEXT, 1);

    remoteB.send(DONE);
    await run(0.1);

    expect(remoteB.failures).toEqual(['not your turn']);
  });

  test("a remote's Done does not override a display's hold", async () => {
    const {controller, first, remoteA, run} = await createArena();
    await run(START, 11);
    controller.kill();
    await run(1);

    remoteA.send(DONE);
    await run(1);

    expect(first.session).toMatchObject({arenaTurn: 'A', isIsolated: true});
    expect(remoteA.failures).toEqual(['holding']);
  });
});
