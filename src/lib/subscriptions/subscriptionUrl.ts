import { decodePercent } from '../import/encoding';
import { parseUrlInput } from '../settings/urlInput';

export interface SubscriptionUrl {
  /** Without the fragment. */
  url: string;
  isSecure: boolean;
  /** The decoded fragment, in which providers suggest a name. */
  suggestedName: string;
}

/** Parses a typed http, https or ssconf URL. Outline's ssconf stands for https. */
export function parseSubscriptionUrl(text: string): SubscriptionUrl | null {
  const [address = '', ...fragmentParts] = text.split('#');
  const parsed = parseUrlInput(address.replace(/^\W*ssconf:/i, 'https:'));
  return (
    parsed && {
      url: parsed.origin + parsed.path,
      isSecure: parsed.isSecure,
      suggestedName: decodePercent(fragmentParts.join('#')).trim(),
    }
  );
}
