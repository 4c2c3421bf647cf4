import type { Server } from '../../types/server';
import { getUnsupportedFeature } from '../validation/unsupportedFeature';
import type { Measurement } from './measurements';

export function isSupportedServer(server: Server): boolean {
  return !getUnsupportedFeature(server);
}

export function isFingerprintFailure(measurement?: Measurement): boolean {
  return (
    measurement?.failureCode === 'fingerprint_unconfirmed' ||
    measurement?.failureCode === 'fingerprint_changed'
  );
}

function hasTrustedSshLogin(server: Server): boolean {
  return Boolean(
    server.user &&
    (server.password || server.privateKey) &&
    (server.confirmedHostKey || server.hostKeys),
  );
}

/** Returns false when connecting could stop at a question to the user. */
export function canRunUnattended(
  server: Server,
  measurement?: Measurement,
): boolean {
  // A successful test proves that the certificate verifies without confirmation.
  const isCertificateTrusted =
    !server.allowInsecure ||
    server.security !== 'tls' ||
    Boolean(server.confirmedCertificateSha256) ||
    Boolean(server.pinnedCertificateSha256) ||
    measurement?.latencyMs !== undefined;
  return (
    isCertificateTrusted &&
    (server.protocol !== 'ssh' || hasTrustedSshLogin(server)) &&
    !isFingerprintFailure(measurement) &&
    measurement?.failureCode !== 'login_rejected' &&
    isSupportedServer(server)
  );
}
