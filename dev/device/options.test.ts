import {getDevicePath, parseDeviceOptions} from './options';

test('options survive the round trip through a URL', () => {
  const path = getDevicePath('Left & right', {
    clockSkewMs: -2500,
    isMuted: true,
  });

  expect(parseDeviceOptions(path.slice(1))).toMatchObject({
    device: 'Left & right',
    clockSkewMs: -2500,
    isMuted: true,
    wifi: 'on',
  });
});

test('a watch that is shown is connected by default', () => {
  const options = parseDeviceOptions('?device=A&isWatchShown=true');

  expect(options.watch).toBe('connected');
});

test('an invalid value is rejected with the name of its parameter', () => {
  expect(() => parseDeviceOptions('?device=A&wifi=slow')).toThrow(/^wifi must/);
});
