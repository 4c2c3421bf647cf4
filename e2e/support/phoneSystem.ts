import type { NetworkState } from '../../src/types/session';
import { ADDRESSES } from './addresses';
import type { Host } from './host';
import { ROUTE_OPTIONS } from './topology';

export type Uplink = 'wifi' | 'mobile';

/** The mark that linuxhost sets on a protected socket. */
export const PROTECTED_MARK = '0x20000';

export const HOMEPORT_UID = 10000;
export const OTHER_APP_UIDS = '10001-19999';

export const UPLINKS = {
  wifi: {
    device: 'wlan0',
    gateway: ADDRESSES.wifiGateway,
    dnsServer: ADDRESSES.lan.router,
    privatePrefixes: [`${ADDRESSES.lan.phone}/24`],
  },
  mobile: {
    device: 'rmnet0',
    gateway: ADDRESSES.mobileGateway,
    dnsServer: ADDRESSES.mobileGateway.ipv4,
    privatePrefixes: [],
  },
};

function formatUplinkCommands(uplink: Uplink): string[] {
  const { device, gateway, privatePrefixes } = UPLINKS[uplink];
  const { ipv4, ipv6 } = ADDRESSES[uplink];
  return [
    ...[`${ipv4}/25`, ...privatePrefixes].map(
      prefix => `address add ${prefix} broadcast + dev ${device}`,
    ),
    `address add ${ipv6}/64 dev ${device} nodad`,
    `route replace 0.0.0.0/0 via ${gateway.ipv4} ${ROUTE_OPTIONS}`,
    `route replace ::/0 via ${gateway.ipv6} ${ROUTE_OPTIONS}`,
  ];
}

/** Removes the phone's addresses and routes, then adds those of `uplink`. */
export async function configureUplink(
  phoneHost: Host,
  uplink: Uplink | null,
): Promise<void> {
  const commands = [
    'address flush dev wlan0 scope global',
    'address flush dev rmnet0 scope global',
    ...(uplink ? formatUplinkCommands(uplink) : []),
  ];
  await phoneHost.run(['sh', '-ec', 'ip -6 route flush default; ip -batch -'], {
    input: commands.join('\n'),
  });
}

let networkCount = 0;

/** Returns what Android reports for a newly connected `uplink`. */
export function createNetworkState(uplink: Uplink | null): NetworkState {
  return {
    id: uplink ? `${uplink}-${++networkCount}` : '',
    isValidated: uplink !== null,
    isCaptivePortal: false,
    isMetered: uplink === 'mobile',
    dnsServers: uplink ? [UPLINKS[uplink].dnsServer] : [],
    searchDomains: uplink === 'wifi' ? ['lan'] : [],
    privateDnsName: '',
  };
}

async function changeRules(phoneHost: Host, change: string): Promise<void> {
  await phoneHost.runScript(`ip -4 rule ${change}; ip -6 rule ${change}`);
}

/** These rules precede those of the VPN, which linuxhost adds at priority 200. */
export async function addProtectedSocketRules(phoneHost: Host): Promise<void> {
  const selector = `fwmark ${PROTECTED_MARK}`;
  await changeRules(phoneHost, `add priority 100 ${selector} lookup main`);
  await changeRules(phoneHost, `add priority 101 ${selector} unreachable`);
}

/** "Block connections without VPN". Android exempts the VPN app itself. */
export async function setLockdown(
  phoneHost: Host,
  isEnabled: boolean,
): Promise<void> {
  await changeRules(phoneHost, 'flush priority 300');
  if (isEnabled) {
    const rule = `priority 300 uidrange ${OTHER_APP_UIDS} prohibit`;
    await changeRules(phoneHost, `add ${rule}`);
  }
}
