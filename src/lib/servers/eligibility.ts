import type { Server } from '../../types/server';
import { getServerProblem } from '../validation/serverProblem';
import { isUnconfirmedUnencrypted } from './encryption';
import { isHomeOnlyServer } from './homeOnly';
import type { Measurement } from './measurements';

/** Returns false for a server that is invalid or needs a feature that the core lacks. */
export function isSupportedServer(server: Server): boolean {
  const { invalidField, unsupportedFeature } = getServerProblem(server);
  return !invalidField && !unsupportedFeature;
}

export function isFingerprintFailure(measurement?: Measurement): boolean {
  return (
    measurement?.failureCode === 'fingerprint_unconfirmed' ||
    measurement?.failureCode === 'fingerprint_changed'
  );
}

/** Returns whether a test may send the credential without a question to the user. */
export function canBeTested(server: Server): boolean {
  return isSupportedServer(server) && !isUnconfirmedUnencrypted(server);
}

/** Returns whether the app may select `server` in place of the user. */
export function canBeSelectedAutomatically(server: Server): boolean {
  return canBeTested(server) && !isHomeOnlyServer(server);
}

function lacksHostKey({
  protocol,
  confirmedHostKey,
  hostKeys,
}: Server): boolean {
  return protocol === 'ssh' && !confirmedHostKey && !hostKeys;
}

/** Returns whether `server` may show a fingerprint that the user has yet to confirm. */
export function mayNeedPin(server: Server, measurement?: Measurement): boolean {
  // A test with another outcome shows a valid certificate, or no server at all.
  const mayBeSelfSigned =
    server.allowInsecure &&
    !server.confirmedCertificateSha256 &&
    !server.pinnedCertificateSha256 &&
    (!measurement || measurement.failureCode === 'fingerprint_unconfirmed');
  return (mayBeSelfSigned || lacksHostKey(server)) && canBeTested(server);
}

/** Returns false for a server that is known to stop at a question to the user. */
export function canRunUnattended(
  server: Server,
  measurement?: Measurement,
): boolean {
  return (
    !lacksHostKey(server) &&
    !isFingerprintFailure(measurement) &&
    measurement?.failureCode !== 'login_rejected' &&
    canBeSelectedAutomatically(server)
  );
}
