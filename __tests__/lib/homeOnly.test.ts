import { isHomeOnlyServer } from '../../src/lib/servers/homeOnly';

test.each([
  ['192.168.1.0/24, 10.8.0.1', true],
  ['10.0.0.0/8,fc00::/7,224.0.0.0/4', true],
  ['203.0.113.0/30', true],
  [undefined, false],
  ['0.0.0.0/0', false],
  ['192.168.1.0/24,::/0', false],
  ['0.0.0.0/1,128.0.0.0/1', false],
  ['0.0.0.0/5,8.0.0.0/7,64.0.0.0/2', false],
  ['2000::/3', false],
])('AllowedIPs %s is home-only: %s', (allowedIps, expected) => {
  expect(isHomeOnlyServer({ protocol: 'wireguard', allowedIps })).toBe(
    expected,
  );
});
