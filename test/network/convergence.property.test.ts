import fc from 'fast-check';
import {advanceSession} from '../../src/timer';
import {runScenario} from './support/runScenario';
import {scenarioArbitrary} from './support/scenario';
import type {Scenario} from './support/scenario';
import type {TestDevice} from './support/testDevice';
import {advanceTime, installVirtualTime} from './support/virtualTime';

/** For a longer search: `SEED=7 RUN_COUNT=1000 npx jest convergence`. */
const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUN_COUNT ?? 70);

installVirtualTime();

/** Compares a moment ahead, since one clock may just have passed a deadline. */
function expectSameSession(devices: TestDevice[], reference: TestDevice) {
  const atMs = reference.clock.getNowMs() + 500;
  for (const {session, clock} of devices) {
    expect(advanceSession(session, atMs)).toEqual(
      advanceSession(reference.session, atMs),
    );
    expect(
      Math.abs(clock.getNowMs() - reference.clock.getNowMs()),
    ).toBeLessThan(100);
  }
}

async function checkScenario(scenario: Scenario) {
  jest.useFakeTimers();
  const {network, controller, displays, page, violations} =
    await runScenario(scenario);

  await advanceTime(1000);
  expectSameSession(displays, controller);

  await advanceTime(2000);
  expectSameSession([...displays, page], controller);
  const raisedIds = [controller, page, ...displays].flatMap(({history}) =>
    history.flatMap(session => session.emergencyIds),
  );
  const {emergencyIds, clearedEmergencyIds, isIsolated} = controller.session;
  expect([...emergencyIds, ...clearedEmergencyIds]).toEqual(
    expect.arrayContaining(raisedIds),
  );
  expect(isIsolated).toBe(false);

  network.messages.length = 0;
  await advanceTime(3000);
  expect(network.messages.filter(({event}) => event === 'sync')).toEqual([]);
  expect(controller.statuses).toEqual(displays.map(() => 'connected'));
  expect(violations).toEqual([]);

  const {seq} = controller.session;
  controller.send({
    type: controller.session.isEmergency ? 'clearEmergency' : 'emergency',
  });
  await advanceTime(500);
  expect(displays.map(({session}) => session.seq > seq)).not.toContain(false);
}

test(
  'displays stay safe through any faults, and converge within 1 s of a healthy network',
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), {
      seed,
      numRuns,
    }),
  numRuns * 3000,
);
