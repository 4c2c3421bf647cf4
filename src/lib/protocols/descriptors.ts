import { type Protocol, PROTOCOLS } from '../../types/server';
import { ANYTLS } from './anytls';
import { HYSTERIA2 } from './hysteria2';
import { SHADOWSOCKS } from './shadowsocks';
import { SSH } from './ssh';
import { TROJAN } from './trojan';
import type { FieldDescriptor, FormField, ProtocolDescriptor } from './types';
import { VLESS } from './vless';
import { VMESS } from './vmess';
import { WIREGUARD } from './wireguard';

export const DESCRIPTORS: Record<Protocol, ProtocolDescriptor> = {
  vless: VLESS,
  vmess: VMESS,
  trojan: TROJAN,
  shadowsocks: SHADOWSOCKS,
  ssh: SSH,
  hysteria2: HYSTERIA2,
  wireguard: WIREGUARD,
  anytls: ANYTLS,
};

/** Returns the protocol that has `name` as its identifier or as a link scheme. */
export function findProtocol(name: string): Protocol | undefined {
  const keyword = name.trim().toLowerCase();
  return PROTOCOLS.find(
    protocol =>
      protocol === keyword || DESCRIPTORS[protocol].schemes.includes(keyword),
  );
}

/** Calls `visitField` for each field of `protocol`, in order. */
export function forEachField(
  protocol: Protocol,
  visitField: (field: FormField, descriptor: FieldDescriptor) => void,
): void {
  const { fields } = DESCRIPTORS[protocol];
  for (const field of Object.keys(fields) as FormField[]) {
    visitField(field, fields[field] as FieldDescriptor);
  }
}
