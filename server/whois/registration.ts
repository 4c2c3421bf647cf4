import { isPlaceholderValue, isPrivacyName } from 'rdapper';

import { domainNameSchema } from '../query';

export const MAX_REFERRAL_COUNT = 2;

/** Placeholders that registries use and rdapper does not know. */
const PLACEHOLDER_PATTERNS = [
  /not (shown|displayed|be publicly disclosed)|^no registrar\b/i,
  /^(private person|individual|hidden!?|ano nymous)$/i,
  /^\W*(not.(defined|set|specified|available)|n\/a|none|null|unknown)\W*$/i,
  /^[^\p{L}\d]*$/u,
];

export interface Registration {
  registered: boolean;
  registrar: string | null;
  registrant: string | null;
  /** The registrant is withheld or replaced by a privacy service. */
  redacted: boolean;
  created: string | null;
  expires: string | null;
  nameservers: string[];
  /** A referral failed, so the registrar's data is missing. */
  partial: boolean;
}

export const UNREGISTERED: Registration = {
  registered: false,
  registrar: null,
  registrant: null,
  redacted: false,
  created: null,
  expires: null,
  nameservers: [],
  partial: false,
};

function isPlaceholder(name: string): boolean {
  return (
    isPlaceholderValue(name) ||
    PLACEHOLDER_PATTERNS.some(pattern => pattern.test(name))
  );
}

/** Selects the first name that is not a placeholder. */
export function selectName(names: string[]): string | null {
  return names.find(name => !isPlaceholder(name)) ?? null;
}

/** Selects the first disclosed name. `names` is in order of preference. */
export function selectRegistrant(
  names: string[],
): Pick<Registration, 'registrant' | 'redacted'> {
  const registrant = selectName(names);
  return registrant && !isPrivacyName(registrant)
    ? { registrant, redacted: false }
    : { registrant: null, redacted: names.length > 0 };
}

/** Returns the valid hostnames in lower case, unique and sorted. */
export function normalizeNameservers(hostnames: string[]): string[] {
  const names = hostnames.flatMap(
    hostname => domainNameSchema.safeParse(hostname).data ?? [],
  );
  return [...new Set(names)].sort();
}
