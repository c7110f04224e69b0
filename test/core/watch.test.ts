import {BUILT_IN_FORMATS} from '../../src/timer';
import stateFixture from '../fixtures/watch/state.json';
import requestFixture from '../fixtures/watch/request.json';
import {
  advanceSeconds,
  launchDevice,
  launchDisplay,
  launchPair,
  launchSimpleMode,
  pairDevices,
} from './launchDevice';
import type {LaunchedDevice} from './launchDevice';

function connectWatch({device: {watch}}: LaunchedDevice) {
  watch.setStatus('connected');
  return watch;
}

async function launchWithWatch() {
  const phone = await launchSimpleMode();
  return {phone, watch: connectWatch(phone)};
}

async function launchShootingWithWatch() {
  const {phone, watch} = await launchWithWatch();
  await phone.send({type: 'start'});
  await advanceSeconds(42.95);
  return {phone, watch};
}

test('the phone sends the state in the fixture', async () => {
  const {watch} = await launchShootingWithWatch();

  watch.sendRequest('refresh');
  await advanceSeconds();

  expect(watch.getLastState()).toEqual({
    ...stateFixture,
    phaseKey: expect.any(String),
    sentAtMs: expect.any(Number),
  });
});

test('the phone accepts the request in the fixture', async () => {
  const {phone, watch} = await launchShootingWithWatch();

  const issuedAtMs = phone.device.services.clock.getNowMs();
  watch.sendMessage(JSON.stringify({...requestFixture, issuedAtMs}));
  await advanceSeconds();

  expect(phone.getView()?.phaseLabel).toBe('PAUSED');
});

test('the watch is told that no timer is open', async () => {
  const watch = connectWatch(await launchDevice());

  expect(watch.getLastState()?.hasSession).toBe(false);
});

test('a watch starts a Simple-mode phone', async () => {
  const {phone, watch} = await launchWithWatch();

  watch.sendRequest('start');
  await advanceSeconds();

  expect(phone.getView()?.phaseLabel).toBe('WALK UP');
});

test('a watch drives every display through a controller', async () => {
  const {lan, display, controller} = await launchPair();
  const second = await launchDisplay(lan);
  await pairDevices(controller, second);

  connectWatch(controller).sendRequest('start');
  await advanceSeconds();

  expect([display, second].map(each => each.getView()?.phaseLabel)).toEqual([
    'WALK UP',
    'WALK UP',
  ]);
});

test('a watch on a display reaches the controller', async () => {
  const {display, controller} = await launchPair();

  connectWatch(display).sendRequest('start');
  await advanceSeconds();

  expect(controller.getView()?.phaseLabel).toBe('WALK UP');
});

test('the watch gets a new phase key at each phase change', async () => {
  const {phone, watch} = await launchWithWatch();

  await phone.send({type: 'start'});
  await advanceSeconds(265);

  // Ready; walk-up, shooting and warning for each detail; collect.
  expect(new Set(watch.states.map(state => state.phaseKey)).size).toBe(8);
});

test('Next is enabled on the watch when the guard ends', async () => {
  const {phone, watch} = await launchWithWatch();

  await phone.send({type: 'start'});
  await advanceSeconds(2);

  expect(watch.states.slice(-2).map(state => state.isMainEnabled)).toEqual([
    false,
    true,
  ]);
});

test('a Start that is delivered late does not start the line', async () => {
  const {phone, watch} = await launchWithWatch();

  watch.sendRequest('start', 5000);
  await advanceSeconds(6);

  expect(phone.getView()?.phaseLabel).toBe('READY');
});

test('a Stop that is delivered long after is ignored', async () => {
  const {phone, watch} = await launchShootingWithWatch();

  watch.sendRequest('stop', 20_000);
  await advanceSeconds(21);

  expect(phone.getView()?.phaseLabel).toBe('SHOOT');
});

test('a Next that was overtaken by a tap is refused with a notice', async () => {
  const {phone, watch} = await launchShootingWithWatch();

  watch.sendRequest('next', 500);
  await phone.send({type: 'pause'});
  await advanceSeconds(1);

  expect(watch.getLastState()).toMatchObject({
    phaseLabel: 'PAUSED',
    notice: expect.stringContaining('Someone else pressed first'),
  });
});

test('an emergency needs no earlier state', async () => {
  const {phone, watch} = await launchShootingWithWatch();

  watch.sendMessage('{"type":"emergency","seq":0,"issuedAtMs":0}');
  await advanceSeconds();

  expect(phone.getView()?.phaseLabel).toBe('STOP');
});

test.each(['', '{', 'null', '{"type":"skipToEnd","seq":1,"issuedAtMs":0}'])(
  'the malformed message %j changes nothing',
  async message => {
    const {phone, watch} = await launchShootingWithWatch();

    watch.sendMessage(message);
    await advanceSeconds();

    expect(phone.getView()?.phaseLabel).toBe('SHOOT');
  },
);

test('a controller without a display shows no phase on the watch', async () => {
  const {controller} = await launchPair();
  const watch = connectWatch(controller);
  await controller.send({type: 'start'});

  controller.device.wifi.turnOff();
  await advanceSeconds(15);

  expect(watch.getLastState()?.phaseLabel).toBe('NO LINK');
});

test('the watch shows a practice end', async () => {
  const {phone, watch} = await launchWithWatch();

  await phone.send({type: 'practice', endCount: 2});

  expect(watch.getLastState()?.progressLabel).toBe('Practice 1');
});

test.each([
  ['End 1 · then make-up', 0],
  ['End 1 · make-up', 220],
])(
  'with the collect signal held, the watch shows "%s"',
  async (expected, elapsedSec) => {
    const {phone, watch} = await launchShootingWithWatch();

    await phone.send({type: 'holdCollect'});
    await advanceSeconds(elapsedSec);

    expect(watch.getLastState()).toMatchObject({progressLabel: expected});
  },
);

test('the watch shows a break in minutes', async () => {
  const {phone, watch} = await launchWithWatch();

  await phone.send({type: 'startBreak', minutes: 15});

  expect(watch.getLastState()).toMatchObject({
    phaseLabel: 'BREAK',
    clockStyle: 'minutes',
    remainingMs: 900_000,
  });
});

test('the watch shows the waiting team’s clock', async () => {
  const format = BUILT_IN_FORMATS.team_alternating;
  const phone = await launchSimpleMode(undefined, format);
  const watch = connectWatch(phone);
  await phone.send({type: 'start'});
  await advanceSeconds(45.95);

  await phone.send({type: 'next'});

  expect(watch.getLastState()).toMatchObject({
    detailLabel: 'B',
    progressLabel: 'Set 1 · A has 84 s',
  });
});
