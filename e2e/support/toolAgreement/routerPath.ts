import { createHost, type Host, type TestNetwork } from '..';

/** phone ─ router ─ backbone (silent) ─ transit ─ target */
export const TRANSIT_ADDRESSES = {
  ipv4: '203.0.113.130',
  ipv6: '2001:db8:7::2',
};
export const TARGET_ADDRESSES = {
  ipv4: '203.0.113.134',
  ipv6: '2001:db8:8::2',
};

export interface RouterPath {
  transit: Host;
  target: Host;
}

/** Adds a third router with a host behind it, and makes the second router silent. */
export async function addRouterPath(network: TestNetwork): Promise<RouterPath> {
  const { backbone, phone } = network.hosts;
  const transit = await createHost(network, 'transit');
  const target = await createHost(network, 'target');
  await backbone.runScript(`
    ip link add transit0 up type veth peer name eth0 netns transit
    ip address add 203.0.113.129/30 dev transit0
    ip address add 2001:db8:7::1/64 dev transit0
    ip route add ${TARGET_ADDRESSES.ipv4} via ${TRANSIT_ADDRESSES.ipv4}
    ip route add ${TARGET_ADDRESSES.ipv6} via ${TRANSIT_ADDRESSES.ipv6}`);
  await transit.runScript(`
    ip link set eth0 up
    ip address add ${TRANSIT_ADDRESSES.ipv4}/30 dev eth0
    ip address add ${TRANSIT_ADDRESSES.ipv6}/64 dev eth0
    ip route add default via 203.0.113.129
    ip route add default via 2001:db8:7::1
    ip link add target0 up type veth peer name eth0 netns target
    ip address add 203.0.113.133/30 dev target0
    ip address add 2001:db8:8::1/64 dev target0`);
  await target.runScript(`
    ip link set eth0 up
    ip address add ${TARGET_ADDRESSES.ipv4}/30 dev eth0
    ip address add ${TARGET_ADDRESSES.ipv6}/64 dev eth0
    ip route add default via 203.0.113.133
    ip route add default via 2001:db8:8::1`);
  await backbone.addFirewallRules('output', [
    'icmp type time-exceeded drop',
    'icmpv6 type time-exceeded drop',
  ]);
  // New links need up to a second before neighbor discovery works.
  for (const address of Object.values(TARGET_ADDRESSES)) {
    await phone.run(['ping', '-c', '1', '-w', '20', address]);
  }
  return { transit, target };
}
