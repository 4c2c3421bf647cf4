const PRIVATE_SUFFIX_PATTERN =
  /(^|\.)(local|localdomain|localhost|lan|home|corp|internal|home\.arpa)$/;

/** Returns whether the parsed `hostname` has a meaning only on a local network. */
export function isPrivateName(hostname: string): boolean {
  return !hostname.includes('.') || PRIVATE_SUFFIX_PATTERN.test(hostname);
}
