import {applyCommand} from '../../../src/timer';
import type {Command} from '../../../src/timer';
import {createFakeNetwork} from './fakeNetwork';
import {createSafetyMonitor} from './safetyMonitor';
import type {Action, Scenario} from './scenario';
import {TestController} from './testController';
import {TestDisplay} from './testDisplay';
import {linkMirror} from './testMirror';
import {advanceTime} from './virtualTime';

/** Links a line and a served page, plays the steps, and then ends every fault. */
export async function runScenario(scenario: Scenario) {
  const {format, maxDelayMs, delaySeed} = scenario;
  const network = createFakeNetwork({
    delayMs: [5, maxDelayMs],
    seed: delaySeed,
  });
  const monitor = createSafetyMonitor();
  const displays: TestDisplay[] = [];
  const pairingDisplays = new Set<TestDisplay>();
  let controller = createController(0);

  function createDisplay(clockOffsetMs: number) {
    const display = new TestDisplay(network, {format, clockOffsetMs});
    monitor.watchDisplay(display);
    displays.push(display);
    return display;
  }

  function createController(clockOffsetMs: number) {
    const created = new TestController(network, {clockOffsetMs});
    const listedIds = new Set<string>();
    created.onDisplaysChange = () => {
      const ids = created.displays.map(({deviceId}) => deviceId);
      displays
        .filter(
          ({deviceId}) => ids.includes(deviceId) && !listedIds.has(deviceId),
        )
        .filter(() => ids.length > 1)
        .forEach(display => monitor.groupedDisplays.add(display));
      ids.forEach(id => listedIds.add(id));
    };
    return created;
  }

  /** What discovery or the operator does for a new display or a new code. */
  function linkDisplay(display: TestDisplay) {
    const {deviceId, target} = display;
    const known = controller.displays.find(info => info.deviceId === deviceId);
    if (known && known.target.code !== target.code) {
      controller.group.reconnect(deviceId, target);
    } else if (!known && !pairingDisplays.has(display)) {
      pairingDisplays.add(display);
      void controller.group
        .addDisplay(target)
        .then(() => pairingDisplays.delete(display));
    }
  }

  function getDevice(deviceIndex: number) {
    return (
      (deviceIndex > 0 && displays[(deviceIndex - 1) % displays.length]) ||
      controller
    );
  }

  function restoreNetwork(device: TestDisplay | TestController) {
    // A controller that has been replaced stays off the network.
    if (device instanceof TestDisplay || device === controller) {
      network.restore(device.address);
      displays
        .filter(display => device === display || device === controller)
        .forEach(monitor.recordRecovery);
    }
  }

  function recover() {
    [controller, ...displays].forEach(restoreNetwork);
    controller.group.cancelPairing();
    pairingDisplays.clear();
    displays.forEach(linkDisplay);
    controller.group.retryNow();
    page.mirror.reconnect(pageHost.target);
  }

  function replaceController(clockOffsetMs: number) {
    network.drop(controller.address);
    controller.kill();
    displays.forEach(display => display.host.removeClient(controller.deviceId));
    monitor.groupedDisplays.clear();
    pairingDisplays.clear();
    controller = createController(clockOffsetMs);
    displays.forEach(linkDisplay);
  }

  function press(
    device: TestDisplay | TestController,
    commands: readonly Command[],
  ) {
    const isAccepted = (command: Command) =>
      device.history.length > 0 &&
      !applyCommand(device.session, command, device.clock.getNowMs()).refusal;
    const command = commands.find(isAccepted) ?? commands[0];
    if (command) {
      monitor.recordPress(
        command,
        device instanceof TestDisplay ? device : null,
      );
      device.send(command);
    }
  }

  function runAction(action: Action) {
    const device = getDevice('deviceIndex' in action ? action.deviceIndex : 0);
    switch (action.type) {
      case 'press':
        return press(device, action.commands);
      case 'pressDuringDrop': {
        const dropped = getDevice(action.droppedIndex);
        network.drop(dropped.address, action.direction);
        setTimeout(() => restoreNetwork(dropped), action.durationMs);
        return press(device, action.commands);
      }
      case 'pressPageEmergency':
        return page.send({type: 'emergency'});
      case 'loadFormat':
        return device.loadFormat(action.format);
      case 'drop':
        return network.drop(device.address, action.direction);
      case 'restore':
        return restoreNetwork(device);
      case 'recover':
        return recover();
      case 'close':
        return network.closeConnections(device.address);
      case 'restart':
        device.restart(action.systemTimeChangeMs);
        pairingDisplays.clear();
        return displays.forEach(linkDisplay);
      case 'addDisplay':
        return (
          displays.length < 8 &&
          linkDisplay(createDisplay(action.clockOffsetMs))
        );
      case 'replaceController':
        return replaceController(action.clockOffsetMs);
    }
  }

  const [firstOffsetMs = 0, ...otherOffsetsMs] = scenario.clockOffsetsMs;
  const pageHost = createDisplay(firstOffsetMs);
  await controller.pair(pageHost);
  for (const clockOffsetMs of otherOffsetsMs) {
    await controller.pair(createDisplay(clockOffsetMs));
    monitor.groupedDisplays.add(pageHost);
  }
  const page = await linkMirror(network, pageHost);

  for (const {action, waitMs} of scenario.steps) {
    runAction(action);
    await advanceTime(waitMs);
  }
  recover();
  return {network, controller, displays, page, violations: monitor.violations};
}
