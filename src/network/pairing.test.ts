import {
  createPairCode,
  formatPairingUrl,
  parsePairingUrl,
  parseTypedCode,
} from './pairing';

describe('createPairCode', () => {
  test.each([
    [[0, 0, 0, 42], '0042'],
    [[255, 255, 255, 255], '7295'],
  ])('turns the bytes %j into %s', (bytes, expectedCode) => {
    const random = {getBytes: () => Uint8Array.from(bytes)};

    expect(createPairCode(random)).toBe(expectedCode);
  });
});

describe('parseTypedCode', () => {
  test.each(['0042', '00 42', ' 0042 ', '００４２'])(
    'reads "%s" as 0042',
    text => {
      expect(parseTypedCode(text)).toBe('0042');
    },
  );

  test.each(['', '42', '004', '00420', '00a2', '-042', '0.42'])(
    'refuses "%s"',
    text => {
      expect(parseTypedCode(text)).toBeNull();
    },
  );
});

describe('pairing URL', () => {
  const target = {
    hosts: ['192.168.1.23', '172.20.10.1'],
    port: 8420,
    code: '0042',
  };

  test('holds the code and further hosts in its fragment', () => {
    expect(formatPairingUrl(target)).toBe(
      'http://192.168.1.23:8420/#0042,172.20.10.1',
    );
  });

  test('is read with the white space that a paste adds', () => {
    expect(
      parsePairingUrl(' http://192.168.1.23:8420/#0042,172.20.10.1\n'),
    ).toEqual(target);
  });

  test('yields at most four hosts', () => {
    const url =
      'http://10.0.0.1:8420/#0042,10.0.0.2,10.0.0.3,10.0.0.4,10.0.0.5';

    expect(parsePairingUrl(url)?.hosts).toHaveLength(4);
  });

  test.each([
    '',
    'WIFI:T:WPA;S:Clubhouse;;',
    'http://tablet.local:8420/#0042',
    'http://192.168.1.23:8420/',
    'http://192.168.1.23:8420/#042',
    'http://192.168.1.23:8420/#00420',
    'http://192.168.1.23:0/#0042',
    'http://192.168.1.256:8420/#0042',
  ])('is not "%s"', text => {
    expect(parsePairingUrl(text)).toBeNull();
  });
});
