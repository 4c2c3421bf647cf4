import type { Protocol } from '../../types/server';

export const PROTOCOL_NAMES: Record<Protocol, string> = {
  vless: 'VLESS',
  vmess: 'VMess',
  trojan: 'Trojan',
  shadowsocks: 'Shadowsocks',
  ssh: 'SSH',
  hysteria2: 'Hysteria2',
};
