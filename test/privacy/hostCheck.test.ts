import {ALLOWED_HOSTS} from '../../scripts/allowedHosts';
import {findUnlistedHosts} from '../../scripts/hostCheck';

test.each([
  'fetch("https://api.example.com/v1")',
  'fetch(`HTTPS://API.EXAMPLE.COM/${path}`)',
  'new WebSocket("wss://api.example.com:443")',
  'fetch("https://key:secret@api.example.com/1")',
  String.raw`"https:\/\/api.example.com"`,
  '<script src="//api.example.com/a.js">',
  '@import url(//api.example.com/a.css)',
  'connect({host:"api.example.com"})',
  'fetch(scheme+"api.example.com/v1")',
  String.raw`"connect(\"api.example.com\")"`,
])('the host in %s is found', source => {
  expect(findUnlistedHosts(source, {})).toEqual(['api.example.com']);
});

test.each([
  ['connect("203.0.113.7")', '203.0.113.7'],
  ['"http://172.32.0.1/"', '172.32.0.1'],
  ['"http://[2001:db8::1]/"', '[2001:db8::1]'],
  ['"http://10.example.com"', '10.example.com'],
  ['"http://constructor/"', 'constructor'],
])('%s names the outside host %s', (source, expectedHost) => {
  expect(findUnlistedHosts(source, {})).toEqual([expectedHost]);
});

test.each([
  '"http://localhost:8081/"',
  '"http://192.168.1.23:8420"',
  'listen({host:"0.0.0.0"})',
  '`ws://${host}:${port}`',
  '"http://"+host',
  'socket.io.engine.close()',
  'path("M1.5.5.5 2")',
])('%s names no outside host', source => {
  expect(findUnlistedHosts(source, {})).toEqual([]);
});

test('a listed host passes, and its subdomain does not', () => {
  const source = '"https://example.com" "https://metrics.example.com"';

  expect(findUnlistedHosts(source, {'example.com': 'A link.'})).toEqual([
    'metrics.example.com',
  ]);
});

test('every listed host has a reason', () => {
  const hostsWithoutReason = Object.entries(ALLOWED_HOSTS).filter(
    ([, reason]) => reason.trim() === '',
  );

  expect(hostsWithoutReason).toEqual([]);
});
