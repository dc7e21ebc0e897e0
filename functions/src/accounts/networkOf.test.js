import { networkOf } from './networkOf.js';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1,203.0.113.7', '203.0.113.7'],
  ['anything at all, 198.51.100.2, 203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['198.51.100.1, 2001:db8:1:2::9', '2001:db8:1:2'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0'],
  ['2001:db8::2:a:b:c:d', '2001:db8:0:2'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  [undefined, '192.0.2.1'],
])('a request forwarded for %j counts towards %s', (forwardedFor, network) => {
  const request = { headers: { 'x-forwarded-for': forwardedFor }, socket: { remoteAddress: '192.0.2.1' } };
  expect(networkOf(request)).toBe(network);
});
