import ipaddr from 'ipaddr.js';

import {
  type JsonObject,
  readJoinedText,
  readList,
  readObject,
  readText,
} from '../../json';
import { countLineBreaks, splitAtFirst, trimBlanks } from '../../text';
import { MAX_LINK_BYTES, MAX_SERVER_COUNT } from '../limits';
import { splitAuthority } from '../links/linkParts';
import type { Entry, EntryFields, LinkErrorCode } from '../types';

const INTERFACE_SECTION = /^[ \t]*\[Interface\]/im;
const MAX_DNS_ITEM_COUNT = 16;
const AMNEZIA_KEY = /^(jc|jmin|jmax|itime|[shij]\d)$/i;

/** Names what makes a configuration more than plain WireGuard with one peer. */
export function getWireGuardRefusal(
  keys: Iterable<string>,
  peerCount = 1,
): LinkErrorCode | undefined {
  if (
    [...keys].some(key => AMNEZIA_KEY.test(key) || key.startsWith('amnezia'))
  ) {
    return 'amnezia_wireguard';
  }
  return peerCount > 1 ? 'several_peers' : undefined;
}

/** A DNS list can also hold search domains. */
function readDnsAddresses(list: unknown): string {
  return readJoinedText(list)
    .split(/[\s,]+/, MAX_DNS_ITEM_COUNT)
    .filter(item => ipaddr.isValid(item))
    .join(',');
}

export function readClashWireGuard(proxy: JsonObject): EntryFields {
  const peers = readList(proxy.peers);
  const peer = { ...proxy, ...readObject(peers[0]) };
  return {
    host: readText(peer.server),
    port: readText(peer.port),
    privateKey: readText(proxy['private-key']),
    publicKey: readText(peer['public-key']),
    presharedKey: readText(peer['pre-shared-key'] ?? peer['preshared-key']),
    localAddresses: readJoinedText([peer.ip, peer.ipv6]),
    allowedIps: readJoinedText(peer['allowed-ips']),
    tunnelDns: readDnsAddresses(proxy.dns),
    mtu: readText(proxy.mtu),
    keepaliveSeconds: readText(peer['persistent-keepalive']),
    reserved: readJoinedText(peer.reserved),
    refusal: getWireGuardRefusal(Object.keys(proxy), peers.length),
  };
}

/** Reads an endpoint, or the outbound of sing-box before 1.11. */
export function readSingBoxWireGuard(endpoint: JsonObject): EntryFields {
  const peers = readList(endpoint.peers);
  const peer = readObject(peers[0] ?? endpoint);
  return {
    host: readText(peer.server ?? peer.address),
    port: readText(peer.server_port ?? peer.port),
    privateKey: readText(endpoint.private_key),
    publicKey: readText(peer.public_key ?? peer.peer_public_key),
    presharedKey: readText(peer.pre_shared_key),
    localAddresses: readJoinedText(endpoint.address ?? endpoint.local_address),
    allowedIps: readJoinedText(peer.allowed_ips),
    mtu: readText(endpoint.mtu),
    keepaliveSeconds: readText(peer.persistent_keepalive_interval),
    reserved: readJoinedText(peer.reserved ?? endpoint.reserved),
    refusal: getWireGuardRefusal(Object.keys(endpoint), peers.length),
  };
}

export function readXrayWireGuard(settings: JsonObject): EntryFields {
  const peers = readList(settings.peers);
  const peer = readObject(peers[0]);
  const { host, port } = splitAuthority(readText(peer.endpoint));
  return {
    host,
    port,
    privateKey: readText(settings.secretKey),
    publicKey: readText(peer.publicKey),
    presharedKey: readText(peer.preSharedKey),
    localAddresses: readJoinedText(settings.address),
    allowedIps: readJoinedText(peer.allowedIPs),
    mtu: readText(settings.mtu),
    keepaliveSeconds: readText(peer.keepAlive),
    reserved: readJoinedText(settings.reserved),
    refusal: getWireGuardRefusal(Object.keys(settings), peers.length),
  };
}

/** Reads the text after `[Interface]`. Other keys, such as scripts, are ignored. */
function readWgQuickConfig(text: string): EntryFields {
  if (text.length > MAX_LINK_BYTES) {
    return { refusal: 'link_too_long' };
  }
  const pairs = text
    .split('\n')
    .filter(line => /[=[]/.test(line))
    .map(line => {
      const [key, value] = splitAtFirst(splitAtFirst(line, '#')[0], '=');
      return {
        key: trimBlanks(key).toLowerCase(),
        value: trimBlanks(value).replace(/^"(.*)"$/, '$1'),
      };
    });
  const keys = pairs.map(({ key }) => key);
  // Address, DNS and AllowedIPs may be repeated.
  const getValue = (name: string): string =>
    pairs
      .flatMap(({ key, value }) => (key === name && value ? [value] : []))
      .join(',');
  const { host, port } = splitAuthority(getValue('endpoint'));
  return {
    protocol: 'wireguard',
    host,
    port,
    privateKey: getValue('privatekey'),
    publicKey: getValue('publickey'),
    presharedKey: getValue('presharedkey'),
    localAddresses: getValue('address'),
    allowedIps: getValue('allowedips'),
    tunnelDns: readDnsAddresses(getValue('dns')),
    mtu: getValue('mtu'),
    keepaliveSeconds: getValue('persistentkeepalive'),
    reserved: getValue('reserved'),
    refusal: getWireGuardRefusal(
      keys,
      keys.filter(key => key === '[peer]').length,
    ),
  };
}

/** Returns one entry per `[Interface]` section. */
export function listWgQuickEntries(document: string): Entry[] {
  const [head = '', ...configs] = document.split(
    INTERFACE_SECTION,
    MAX_SERVER_COUNT + 2,
  );
  let line = 1;
  return configs.map((config, index) => {
    line += countLineBreaks(configs[index - 1] ?? head);
    // A single configuration may list its peer first.
    const text = configs.length === 1 ? head + config : config;
    return { line, readFields: () => readWgQuickConfig(text) };
  });
}
