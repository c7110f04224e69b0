import {
  advanceTime,
  renderDevice,
  runAndSettle,
} from '../../../test/app/renderDevice';
import {getText, pressAll} from '../../../test/app/timerScreens';
import {createFakeDevice} from '../../../test/fakes/fakeDevice';
import {createFakeLan} from '../../../test/fakes/fakeLan';
import {
  createSessionClock,
  openChannel,
  openSessionMirror,
} from '../../network';

async function servePages() {
  const lan = createFakeLan();
  const controller = await renderDevice(createFakeDevice(lan));
  await pressAll(controller, 'Remote control', 'Use a computer or TV');
  return {lan, controller};
}

async function serveOnePage() {
  const {lan, controller} = await servePages();
  const computer = createFakeDevice(lan);
  const {clock, network} = computer.services;
  const code = getText(controller, 'pair-code');
  await runAndSettle(() =>
    openSessionMirror({
      target: {hosts: [controller.device.address], port: 8420, code},
      identity: {
        deviceId: 'tv',
        name: 'Hall TV',
        role: 'display',
        arenaSide: null,
      },
      deviceClock: clock,
      clock: createSessionClock(clock),
      connectChannel: (url, onOpen) => openChannel({url, network, onOpen}),
      onSession: jest.fn(),
      onLinkChange: jest.fn(),
      onCommandFailure: jest.fn(),
    }),
  );
  return {controller, computer};
}

test('a phone that serves no page does not count as connected', async () => {
  const {controller} = await servePages();

  await controller.press('Close pairing');

  expect(
    controller.getByText('No computer or TV is connected'),
  ).toBeOnTheScreen();
  expect(controller.queryByText('Connected')).toBeNull();
});

test('a page that has joined is listed', async () => {
  const {controller} = await serveOnePage();

  expect(controller.getByText('Hall TV')).toBeOnTheScreen();
});

test('an emergency names a page that is not answering', async () => {
  const {controller, computer} = await serveOnePage();
  computer.wifi.setDroppingPackets(true);
  await advanceTime(3000);

  await controller.press('Emergency stop');

  expect(controller.getByText('Not stopped yet: Hall TV')).toBeOnTheScreen();
});
