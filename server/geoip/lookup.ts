import ipaddr from 'ipaddr.js';
import { open, type Response } from 'maxmind';
import { join } from 'node:path';

import type { Config } from '../config';
import { loadAsnTable } from './asnTable';

/** Required by the data's licence, CC BY 4.0. */
const ATTRIBUTION = {
  text: 'IP Geolocation by DB-IP. ASN data by DB-IP, routeviews.org and nro.net.',
  url: 'https://db-ip.com',
};

export interface IpInfo {
  ip: string;
  isp: string | null;
  asn: number | null;
  city: string | null;
  country: string | null;
  attribution: { text: string; url: string };
}

/** Describes a valid IP address. Unknown fields are null. */
export type IpLookup = (address: string) => IpInfo;

type CityRecord = Response & { city?: string; country_code?: string };

function getIpv4Value(address: string): bigint {
  const octets = address.split('.');
  return BigInt(
    octets.reduce((value, octet) => value * 256 + Number(octet), 0),
  );
}

function getIpv6Value(address: string): bigint {
  const { parts } = ipaddr.IPv6.parse(address);
  return parts.reduce((value, part) => (value << 16n) + BigInt(part), 0n);
}

async function loadFamilyLookup(
  { GEOIP_CITY_PATH, GEOIP_ASN_PATH }: Config,
  family: 'ipv4' | 'ipv6',
): Promise<IpLookup> {
  const getAddressValue = family === 'ipv4' ? getIpv4Value : getIpv6Value;
  const [cityReader, findSystem] = await Promise.all([
    open<CityRecord>(join(GEOIP_CITY_PATH, `dbip-city-${family}.mmdb`)),
    loadAsnTable(join(GEOIP_ASN_PATH, `asn-${family}-num.csv`)),
  ]);
  return address => {
    const system = findSystem(getAddressValue(address));
    const location = cityReader.get(address);
    return {
      ip: address,
      isp: system?.name || null,
      asn: system?.asn ?? null,
      city: location?.city || null,
      country: location?.country_code || null,
      attribution: ATTRIBUTION,
    };
  };
}

/** Reads the location and ASN files into memory. */
export async function loadIpLookup(config: Config): Promise<IpLookup> {
  const [lookupIpv4, lookupIpv6] = await Promise.all([
    loadFamilyLookup(config, 'ipv4'),
    loadFamilyLookup(config, 'ipv6'),
  ]);
  return address =>
    address.includes(':') ? lookupIpv6(address) : lookupIpv4(address);
}
