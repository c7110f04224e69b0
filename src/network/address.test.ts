import {parseTypedAddress, selectLocalHosts} from './address';

const NOT_LOCAL = /outside the local network/;

describe('parseTypedAddress', () => {
  test.each([
    '192.168.1.23',
    '192.168.1.23:8420',
    'http://192.168.1.23',
    'HTTP://192.168.1.23:8420/',
    '  192.168.1.23 ',
    '192,168,1,23',
    '192. 168. 1. 23 : 8420',
    '192.168.001.023',
    '１９２．１６８．１．２３：８４２０',
    '192。168。1。23',
    'http://192.168.1.23:8420/#0042',
  ])('reads "%s" as 192.168.1.23, port 8420', text => {
    expect(parseTypedAddress(text, [])).toEqual({
      host: '192.168.1.23',
      port: 8420,
    });
  });

  test.each([1, 65535])('accepts port %d', port => {
    expect(parseTypedAddress(`10.0.0.5:${port}`, [])).toEqual({
      host: '10.0.0.5',
      port,
    });
  });

  test.each([
    ['', /Enter the address/],
    ['  ', /Enter the address/],
    ['192.168.1', /four numbers/],
    ['192.168.1.256', /four numbers/],
    ['192.168.1.2 3', /four numbers/],
    ['tablet.local', /four numbers/],
    ['192.168.1.23@203.0.113.7', /four numbers/],
    ['fe80::1', /four numbers/],
    ['192.168.1.23:', /port/],
    ['192.168.1.23:0', /port/],
    ['192.168.1.23:65536', /port/],
    ['203.0.113.7', NOT_LOCAL],
  ])('refuses "%s" and names the cause', (text, expectedError) => {
    expect(parseTypedAddress(text, [])).toEqual({
      error: expect.stringMatching(expectedError),
    });
  });
});

describe('selectLocalHosts', () => {
  test.each([
    '10.0.0.0',
    '10.255.255.255',
    '172.16.0.0',
    '172.31.255.255',
    '192.168.0.0',
    '192.168.255.255',
    '169.254.0.1',
    '127.0.0.1',
  ])('keeps %s', host => {
    expect(selectLocalHosts([host], [])).toEqual([host]);
  });

  test.each([
    '9.255.255.255',
    '11.0.0.0',
    '172.15.255.255',
    '172.32.0.0',
    '192.169.0.0',
    '0.0.0.0',
    'localhost',
    '3232235799',
  ])('drops %s', host => {
    expect(selectLocalHosts([host], [])).toEqual([]);
  });

  test("keeps a public address only on the device's own subnet", () => {
    const lanAddresses = [{address: '203.0.113.5', prefixLength: 24}];

    expect(
      selectLocalHosts(['198.51.100.7', '203.0.113.7'], lanAddresses),
    ).toEqual(['203.0.113.7']);
  });

  test('ignores an own subnet that is wider than /16', () => {
    const lanAddresses = [{address: '203.0.113.5', prefixLength: 15}];

    expect(selectLocalHosts(['203.0.113.7'], lanAddresses)).toEqual([]);
  });

  test("puts a host on the device's own subnet first", () => {
    const lanAddresses = [{address: '192.168.43.1', prefixLength: 24}];

    expect(
      selectLocalHosts(['10.0.0.5', '192.168.43.7'], lanAddresses),
    ).toEqual(['192.168.43.7', '10.0.0.5']);
  });

  test('drops leading zeros, which a URL parser reads as octal', () => {
    expect(selectLocalHosts(['010.0.0.010'], [])).toEqual(['10.0.0.10']);
  });
});
