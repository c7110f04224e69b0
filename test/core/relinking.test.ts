import {advanceSeconds, launchPair, relaunch} from './launchDevice';
import type {LaunchedDevice} from './launchDevice';

const getStatus = (controller: LaunchedDevice) =>
  controller.getState().timer.displays[0]?.status;

test('a display is lost after 60 s although discovery still lists it', async () => {
  const {display, controller} = await launchPair();

  display.device.wifi.setRefusing(true);
  controller.device.wifi.turnOff();
  controller.device.wifi.turnOn();
  await advanceSeconds(65);

  expect(getStatus(controller)).toBe('lost');
});

test('a lost display is relinked when discovery finds it with a new code', async () => {
  const {display, controller} = await launchPair();

  await relaunch(display, 300);
  await advanceSeconds(1);

  expect(getStatus(controller)).toBe('connected');
});

test('a controller that was removed on the display stays out', async () => {
  const {display, controller} = await launchPair();

  display.removeClient(controller.getState().identity.deviceId);
  await advanceSeconds(300);

  expect(getStatus(controller)).toBe('lost');
});

test('a linked display is remembered after a restart', async () => {
  const {display, controller} = await launchPair();

  const relaunched = await relaunch(controller);

  expect(relaunched.getState().devices.remembered).toMatchObject([
    {name: display.getState().identity.name},
  ]);
});
