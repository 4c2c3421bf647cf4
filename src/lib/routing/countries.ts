import type { Rule } from '../../types/routing';
import { isPrivateName } from '../diagnostics/privateName';
import { COUNTRY_PREFIX } from './ruleText';

/** The top-level domains that a country has besides its ISO 3166-1 code. */
const FURTHER_DOMAINS: Partial<Record<string, string[]>> = {
  AE: ['xn--mgbaam7a8h'],
  AM: ['xn--y9a3aq'],
  BD: ['xn--54b7fta0cc'],
  BG: ['xn--90ae'],
  BH: ['xn--mgbcpq6gpa1a'],
  BY: ['xn--90ais'],
  CN: ['xn--fiqs8s', 'xn--fiqz9s'],
  DZ: ['xn--lgbbat1ad8j'],
  EG: ['xn--wgbh1c'],
  GB: ['uk'],
  GE: ['xn--node'],
  GR: ['xn--qxam'],
  HK: ['xn--j6w193g'],
  IL: ['xn--4dbrk0ce'],
  IN: [
    'xn--h2brj9c',
    'xn--h2breg3eve',
    'xn--h2brj9c8c',
    'xn--45brj9c',
    'xn--45br5cyl',
    'xn--s9brj9c',
    'xn--gecrj9c',
    'xn--3hcrj9c',
    'xn--xkc2dl3a5ee0h',
    'xn--fpcrj9c3d',
    'xn--2scrj9c',
    'xn--rvc1e0am3e',
    'xn--mgbbh1a',
    'xn--mgbbh1a71e',
    'xn--mgbgu82a',
  ],
  IQ: ['xn--mgbtx2b'],
  IR: ['xn--mgba3a4f16a', 'xn--mgba3a4fra'],
  JO: ['xn--mgbayh7gpa'],
  KR: ['xn--3e0b707e'],
  KZ: ['xn--80ao21a'],
  LA: ['xn--q7ce6a'],
  LK: ['xn--fzc2c9e2c', 'xn--xkc2al3hye2a'],
  MA: ['xn--mgbc0a9azcg'],
  MK: ['xn--d1alf'],
  MN: ['xn--l1acc'],
  MO: ['xn--mix891f', 'xn--mix082f'],
  MR: ['xn--mgbah1a3hjkrd'],
  MY: ['xn--mgbx4cd0ab'],
  OM: ['xn--mgb9awbf'],
  PK: ['xn--mgbai9azgqp6j', 'xn--mgbai9a5eva00b'],
  PS: ['xn--ygbi2ammx'],
  QA: ['xn--wgbl6a'],
  RS: ['xn--90a3ac'],
  RU: ['xn--p1ai', 'su'],
  SA: ['xn--mgberp4a5d4ar'],
  SD: ['xn--mgbpl2fh'],
  SG: ['xn--yfro4i67o', 'xn--clchc0ea0b2g2a9gcd'],
  SY: ['xn--ogbpf8fl', 'xn--mgbtf8fl'],
  TH: ['xn--o3cw4h'],
  TN: ['xn--pgbs0dh'],
  TW: ['xn--kpry57d', 'xn--kprw13d', 'xn--nnx388a'],
  UA: ['xn--j1amh'],
  YE: ['xn--mgb2ddes'],
};

/** Returns whether a top-level domain is neither a country's nor a private one. */
export function isGenericDomain(label: string): boolean {
  return (
    !/^[a-z]{2}$/.test(label) &&
    !isPrivateName(`name.${label}`) &&
    !Object.values(FURTHER_DOMAINS).flat().includes(label)
  );
}

/** Returns the rules that send a country's ranges and top-level domains direct. */
export function getCountryRules(countryCode: string): Rule[] {
  return [
    COUNTRY_PREFIX + countryCode,
    countryCode.toLowerCase(),
    ...(FURTHER_DOMAINS[countryCode] ?? []),
  ].map(target => ({ route: 'direct', target }));
}
