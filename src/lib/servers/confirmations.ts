import type { Server, ServerConfig } from '../../types/server';
import type { ObservedFingerprint } from '../../types/session';
import { hasSameAddress } from './destination';

/** Returns the confirmations that hold for `newVersion`. They end with the address. */
export function getConfirmations(
  server: Server,
  newVersion: ServerConfig,
): Partial<Server> {
  const owner = hasSameAddress(server, newVersion) ? server : undefined;
  return {
    confirmedCertificateSha256: owner?.confirmedCertificateSha256,
    confirmedHostKey: owner?.confirmedHostKey,
    confirmedAllowedIps: owner?.confirmedAllowedIps,
    isUnencryptedConfirmed: owner?.isUnencryptedConfirmed,
  };
}

export function applyFingerprint(
  server: Server,
  { kind, pin }: ObservedFingerprint,
): Server {
  return kind === 'hostKey'
    ? { ...server, confirmedHostKey: pin }
    : { ...server, confirmedCertificateSha256: pin };
}
