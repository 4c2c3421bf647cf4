import { applyFingerprint } from '../../lib/servers/confirmations';
import type { AppThunk } from '../../store';
import type { Server } from '../../types/server';
import type { ObservedFingerprint } from '../../types/session';
import { changeServer } from './serverThunks';

export function confirmFingerprint(
  serverId: string,
  fingerprint: ObservedFingerprint,
): AppThunk {
  return changeServer(serverId, server =>
    applyFingerprint(server, fingerprint),
  );
}

/** Confirms the `allowedIps` that the user saw, whatever a refresh has stored since. */
export function confirmHomeOnly({ id, allowedIps }: Server): AppThunk {
  return changeServer(id, server => ({
    ...server,
    confirmedAllowedIps: allowedIps,
  }));
}

export function confirmUnencrypted(serverId: string): AppThunk {
  return changeServer(serverId, server => ({
    ...server,
    isUnencryptedConfirmed: true,
  }));
}
