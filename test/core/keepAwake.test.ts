import {createFakeLan} from '../fakes/fakeLan';
import {
  advanceSeconds,
  launchDisplay,
  launchPair,
  launchSimpleMode,
} from './launchDevice';

async function launchFinished() {
  const phone = await launchSimpleMode();
  await phone.send({type: 'skipToEnd', endIndex: 19});
  await phone.send({type: 'skipToEnd'});
  return phone;
}

test('an idle Simple-mode phone may sleep', async () => {
  const {device} = await launchSimpleMode();

  expect(device.isKeptAwake()).toBe(false);
});

test('the screen stays on while archers collect', async () => {
  const phone = await launchSimpleMode();

  await phone.send({type: 'start'});
  await advanceSeconds(300);

  expect(phone.device.isKeptAwake()).toBe(true);
});

test('the screen stays on during a break', async () => {
  const phone = await launchSimpleMode();

  await phone.send({type: 'startBreak', minutes: 5});

  expect(phone.device.isKeptAwake()).toBe(true);
});

test('a display that shows its code stays awake', async () => {
  const {device} = await launchDisplay(createFakeLan());

  expect(device.isKeptAwake()).toBe(true);
});

test('an idle display that is linked stays awake', async () => {
  const {display} = await launchPair();

  expect(display.device.isKeptAwake()).toBe(true);
});

test('an idle phone stays awake while its watch app is in use', async () => {
  const {device} = await launchSimpleMode();
  device.watch.setStatus('connected');

  device.watch.sendRequest('refresh');
  await advanceSeconds();

  expect(device.isKeptAwake()).toBe(true);
});

test('a watch that is only nearby does not keep an idle phone awake', async () => {
  const {device} = await launchSimpleMode();

  device.watch.setStatus('connected');

  expect(device.isKeptAwake()).toBe(false);
});

test('a finished session may sleep', async () => {
  const {device} = await launchFinished();

  expect(device.isKeptAwake()).toBe(false);
});

test('"Stay awake between rounds" keeps a finished session awake', async () => {
  const phone = await launchFinished();

  phone.updateSettings({isAwakeBetweenRounds: true});

  expect(phone.device.isKeptAwake()).toBe(true);
});

test('with keep-awake off, a running end may sleep', async () => {
  const phone = await launchSimpleMode();
  phone.updateSettings({keepAwake: false});

  await phone.send({type: 'start'});

  expect(phone.device.isKeptAwake()).toBe(false);
});
