import type { DnsAnswer, DnsRecordType } from '../../src/types/probes';

/**
 * Names under `.invalid` do not exist. `regionalAddress` is the A record that
 * differs between the device and the backend.
 */
export function createSampleDnsAnswer(
  name: string,
  type: DnsRecordType,
  regionalAddress: string,
): DnsAnswer {
  if (name.endsWith('.invalid')) {
    return { rcode: 'NXDOMAIN', records: [] };
  }
  const values: Record<DnsRecordType, string[]> = {
    A: ['198.51.100.10', regionalAddress],
    AAAA: ['2001:db8:85a3::8a2e:370:7334'],
    CNAME: [],
    MX: [`10 mail.${name}`, `20 backup.${name}`],
    TXT: [`v=spf1 include:_spf.${name} ip4:198.51.100.0/24 -all`],
    NS: [`ns1.${name}`, `ns2.${name}`],
  };
  return {
    rcode: 'NOERROR',
    records: values[type].map(value => ({ type, value, ttl: 300 })),
  };
}
