import { decodePercent, encodeBase64, encodePercent } from '../encoding';
import { unwrapLinks } from '../import/links/wrapperLinks';
import { parseUrlInput } from '../settings/urlInput';
import { splitAtFirst } from '../text';

const USERINFO = /^([^/]*\/\/)([^\s/?#]*)@/;

export interface SubscriptionUrl {
  /** With its login, if any, and without the fragment. */
  url: string;
  isSecure: boolean;
  /** The decoded fragment, in which providers suggest a name. */
  suggestedName: string;
}

/** Returns `url` without its userinfo, and that userinfo as written. */
function splitUserinfo(url: string): [url: string, userinfo: string] {
  const [match = '', scheme = '', userinfo = ''] = USERINFO.exec(url) ?? [];
  return [scheme + url.slice(match.length), userinfo];
}

/**
 * Parses a typed http, https or ssconf URL, also inside another client's link.
 * Outline's ssconf stands for https.
 */
export function parseSubscriptionUrl(text: string): SubscriptionUrl | null {
  const [address, fragment] = splitAtFirst(unwrapLinks(text), '#');
  const [bareAddress, userinfo] = splitUserinfo(address);
  const parsed = parseUrlInput(bareAddress.replace(/^\W*ssconf:/i, 'https:'));
  if (!parsed) {
    return null;
  }
  const login = splitAtFirst(userinfo, ':')
    .map(part => encodePercent(decodePercent(part)))
    .join(':');
  const origin = userinfo
    ? parsed.origin.replace('://', `://${login}@`)
    : parsed.origin;
  return {
    url: origin + parsed.path,
    isSecure: parsed.isSecure,
    suggestedName: decodePercent(fragment).trim(),
  };
}

/** Moves the login in `url` to the value of an Authorization header. */
export function extractLogin(url: string): {
  url: string;
  authorization?: string;
} {
  const [bareUrl, userinfo] = splitUserinfo(url);
  return userinfo
    ? {
        url: bareUrl,
        authorization: `Basic ${encodeBase64(decodePercent(userinfo))}`,
      }
    : { url };
}
