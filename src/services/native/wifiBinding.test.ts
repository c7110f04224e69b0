import {createWifiBinding} from './wifiBinding';

const HOST = '192.168.1.5';

let mockBoundHost: string | null = null;
jest.mock('./specs/NativeLinelightAndroid', () => ({
  bindToWifi: async (host: string) => (mockBoundHost = host),
  unbindFromWifi: () => (mockBoundHost = null),
}));

async function createBoundBinding() {
  const binding = createWifiBinding();
  await binding.setPeerHost(HOST);
  return binding;
}

test('an unbound task runs without the binding, which then returns', async () => {
  const binding = await createBoundBinding();

  const hostDuringTask = await binding.runUnbound(async () => mockBoundHost);

  expect(hostDuringTask).toBeNull();
  expect(mockBoundHost).toBe(HOST);
});

test('the binding returns after a task that rejects', async () => {
  const binding = await createBoundBinding();

  const result = binding.runUnbound(() => Promise.reject(new Error('In use')));

  await expect(result).rejects.toThrow('In use');
  expect(mockBoundHost).toBe(HOST);
});

test('unbinding during a task lasts after it', async () => {
  const binding = await createBoundBinding();

  await Promise.all([
    binding.runUnbound(async () => {}),
    binding.setPeerHost(null),
  ]);

  expect(mockBoundHost).toBeNull();
});
