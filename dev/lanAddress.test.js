import { findLanAddress } from './lanAddress';

const loopback = [{ family: 'IPv4', internal: true, address: '127.0.0.1' }];

test('the LAN address is the IPv4 address of a physical interface', () => {
  const address = findLanAddress({
    lo: loopback,
    docker0: [{ family: 'IPv4', internal: false, address: '172.17.0.1' }],
    wlan0: [
      { family: 'IPv6', internal: false, address: 'fe80::1' },
      { family: 'IPv4', internal: false, address: '192.168.1.20' },
    ],
  });

  expect(address).toBe('192.168.1.20');
});

test('a machine without a network has no LAN address', () => {
  expect(findLanAddress({ lo: loopback })).toBeNull();
});
