import { decodeBase64, decodePercent } from '../../encoding';
import { splitAtFirst, truncateAt } from '../../text';
import { isServerLink, isSubscriptionUrl } from './schemes';

const LINKS = /(?<![\w/=%+&?#@-])[a-z][a-z0-9+-]{0,20}:\/\/[^\s"<>]+/gi;
const URL_IN_PATH = /^[^/]+\/\/[\w-]+\/([a-z0-9]+(?::\/\/|%3A%2F%2F).*)/i;
/** An unencoded URL keeps its own `&` pairs. */
const URL_IN_QUERY = /[?&](?:url|sub)=(\w+:\/\/.*|[^&]*)/i;
const NAME_PAIR = /[?&](?:name|remarks?)=([^&]*)/i;
const MAX_NESTING_DEPTH = 2;

/** Returns the content of a wrapper without its fragment, or '' for any other link. */
function readWrappedLink(address: string): string {
  if (/^sub:/i.test(address)) {
    const payload = truncateAt(splitAtFirst(address, '://')[1], /[^\w+/=%-]/);
    return decodeBase64(decodePercent(payload))?.trim() ?? '';
  }
  const link =
    URL_IN_PATH.exec(address)?.[1] ??
    truncateAt(URL_IN_QUERY.exec(address)?.[1] ?? '', /&name=/i);
  return link.includes('://') ? link : decodePercent(link);
}

function unwrapLink(link: string, depth = 0): string | null {
  if (isServerLink(link) || isSubscriptionUrl(link)) {
    return link;
  }
  const [address, fragment] = splitAtFirst(link, '#');
  const innerLink =
    depth < MAX_NESTING_DEPTH
      ? unwrapLink(readWrappedLink(address), depth + 1)
      : null;
  const name = fragment || NAME_PAIR.exec(address)?.[1];
  return innerLink && name && !innerLink.includes('#')
    ? `${innerLink}#${name}`
    : innerLink;
}

/**
 * Replaces each link in another client's scheme, such as `clash://install-config?url=…`,
 * with the subscription URL or the server link that it carries.
 */
export function unwrapLinks(text: string): string {
  return text.replace(LINKS, link => unwrapLink(link) ?? link);
}
