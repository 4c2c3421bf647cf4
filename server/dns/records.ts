import type { Answer, TxtData } from 'dns-packet';
import ipaddr from 'ipaddr.js';
import { isUtf8 } from 'node:buffer';

export const RECORD_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'TXT', 'NS'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

export interface DnsRecord {
  type: RecordType;
  value: string;
  ttl: number;
}

const UTF8_SEQUENCE_LENGTHS = [1, 2, 3, 4];

function formatIpv6(text: string): string {
  const address = ipaddr.IPv6.parse(text);
  return address.isIPv4MappedAddress()
    ? `::ffff:${address.toIPv4Address().toString()}`
    : address.toRFC5952String();
}

/** Joins a TXT record's strings as UTF-8 and writes invalid bytes as `\DDD`. */
export function formatText(data: TxtData): string {
  const bytes = Buffer.concat([data].flat().map(part => Buffer.from(part)));
  let text = '';
  let offset = 0;
  while (offset < bytes.length) {
    const length = UTF8_SEQUENCE_LENGTHS.find(candidate =>
      isUtf8(bytes.subarray(offset, offset + candidate)),
    );
    text += length
      ? bytes.toString('utf8', offset, offset + length)
      : `\\${bytes[offset]}`;
    offset += length ?? 1;
  }
  return text;
}

/** Returns the normalized record, or null for a type outside RECORD_TYPES. */
export function convertAnswer(answer: Answer): DnsRecord | null {
  if (answer.type === 'OPT') return null;
  const { type, data, ttl = 0 } = answer;
  switch (type) {
    case 'A':
      return { type, value: data, ttl };
    case 'AAAA':
      return { type, value: formatIpv6(data), ttl };
    case 'CNAME':
    case 'NS':
      return { type, value: data.toLowerCase(), ttl };
    case 'MX': {
      const value = `${data.preference} ${data.exchange.toLowerCase()}`;
      return { type, value, ttl };
    }
    case 'TXT':
      return { type, value: formatText(data), ttl };
    default:
      return null;
  }
}
