const SUPPORTED_SCHEMES = [
  'vless',
  'vmess',
  'trojan',
  'ss',
  'ssh',
  'hysteria2',
  'hy2',
];

/** Recognised, so that they are reported and not ignored as plain text. */
const UNSUPPORTED_SCHEMES = [
  'ssr',
  'tuic',
  'hysteria',
  'wireguard',
  'wg',
  'socks',
  'socks5',
  'anytls',
  'naive+https',
  'juicity',
  'mierus',
];

export const LINK_SCHEMES = [...SUPPORTED_SCHEMES, ...UNSUPPORTED_SCHEMES];

export const SUBSCRIPTION_SCHEMES = ['https', 'http', 'ssconf'];

function hasScheme(url: string, schemes: string[]): boolean {
  const lowerCaseUrl = url.toLowerCase();
  return schemes.some(scheme => lowerCaseUrl.startsWith(`${scheme}://`));
}

export function isServerLink(url: string): boolean {
  return hasScheme(url, LINK_SCHEMES);
}

export function isSubscriptionUrl(url: string): boolean {
  return hasScheme(url, SUBSCRIPTION_SCHEMES);
}
