import {DEFAULT_PORT, startSocketServer} from '../../src/network';
import {
  isControllerOpen,
  openDisplayAndPairScreen,
  openPairScreen,
  PAIRING_TIMEOUT_MS,
  pressAndWaitForLink,
  submitCode,
} from '../app/pairingScreens';
import {advanceTime} from '../app/renderDevice';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeLan} from '../fakes/fakeLan';

async function openForm() {
  const devices = await openDisplayAndPairScreen();
  await devices.remote.press('Enter code + address');
  return devices;
}

test.each([
  '192.168.1.11',
  '192.168.1.11:8420',
  'http://192.168.1.11',
  '  192.168.1.11 ',
  '192,168,1,11',
])('the address "%s" pairs', async address => {
  const {remote, code} = await openForm();

  await submitCode(remote, code, address);

  expect(isControllerOpen(remote)).toBe(true);
});

test('a code with a space in it pairs', async () => {
  const {remote, code, address} = await openForm();

  await submitCode(remote, `${code.slice(0, 2)} ${code.slice(2)}`, address);

  expect(isControllerOpen(remote)).toBe(true);
});

test.each([
  ['', '192.168.1.11', 'The code has four digits'],
  ['042', '192.168.1.11', 'The code has four digits'],
  ['00420', '192.168.1.11', 'The code has four digits'],
  ['0042', '', 'Enter the address shown on the display'],
  ['0042', '192.168.1', /four numbers/],
  ['0042', '192.168.1.11:70000', /port/],
])(
  'code "%s" with address "%s" gets a field error and no connection',
  async (code, address, expectedError) => {
    const {lan, remote} = await openForm();

    await submitCode(remote, code, address);

    expect(remote.getByRole('alert')).toHaveTextContent(expectedError);
    expect(lan.connectionAttempts).toEqual([]);
  },
);

test('half a code is no error before Connect is pressed', async () => {
  const {remote} = await openForm();

  await remote.typeText('Code', '00');

  expect(remote.queryByRole('alert')).toBeNull();
});

test.each(['Code', 'Address'])(
  'a pairing URL pasted into %s fills both fields',
  async label => {
    const {remote} = await openForm();

    await remote.typeText(label, 'http://10.0.0.5:8421/#0042,192.168.1.11\n');

    expect(remote.getByLabelText('Code')).toHaveDisplayValue('0042');
    expect(remote.getByLabelText('Address')).toHaveDisplayValue(
      '192.168.1.11:8421',
    );
  },
);

test('correcting a wrong code clears the error and pairs', async () => {
  const {remote, code, wrongCode, address} = await openForm();
  await submitCode(remote, wrongCode, address);

  await remote.typeText('Code', code);
  expect(remote.queryByRole('alert')).toBeNull();
  await pressAndWaitForLink(remote, 'Connect');

  expect(isControllerOpen(remote)).toBe(true);
});

test('the typed text survives an unreachable address', async () => {
  const {remote} = await openForm();
  await submitCode(remote, '0042', '192.168.1.99');
  await advanceTime(PAIRING_TIMEOUT_MS);

  await remote.press('Edit code or address');

  expect(remote.getByLabelText('Code')).toHaveDisplayValue('0042');
  expect(remote.getByLabelText('Address')).toHaveDisplayValue('192.168.1.99');
});

test('Cancel ends the attempt and frees the form', async () => {
  const {lan, remote} = await openForm();
  await submitCode(remote, '0042', '192.168.1.99');

  await remote.press('Cancel');
  await advanceTime(PAIRING_TIMEOUT_MS);

  expect(remote.getByRole('button', {name: 'Connect'})).toBeEnabled();
  expect(lan.connectionAttempts).toHaveLength(1);
});

test.each([
  ['protocol version', /Update both devices/],
  ['invalid hello', /did not understand/],
  ['a reason from a later version', /Update both devices/],
])('the refusal "%s" is explained', async (reason, expectedMessage) => {
  const lan = createFakeLan();
  const {services, address} = createFakeDevice(lan);
  await startSocketServer({
    ...services,
    port: DEFAULT_PORT,
    pageHtml: '',
    onChannel: channel =>
      channel.onEvent(() => channel.emit('refused', {reason})),
  });
  const remote = await openPairScreen(lan);
  await remote.press('Enter code + address');

  await submitCode(remote, '0042', address);

  expect(remote.getByText(expectedMessage)).toBeVisible();
  expect(remote.getByRole('button', {name: 'Try again'})).toBeVisible();
});
