import type { Server, ServerConfig } from '../../types/server';
import { isEnabled } from '../protocols/commonFields';
import { DESCRIPTORS } from '../protocols/descriptors';

/** Returns whether the network can read the credential or traffic of a server. */
export function isUnencrypted(config: ServerConfig): boolean {
  return (
    !isEnabled(config.security) &&
    Boolean(DESCRIPTORS[config.protocol].sendsPlaintext?.(config))
  );
}

/** The core must not receive such a server. */
export function isUnconfirmedUnencrypted(server: Server): boolean {
  return isUnencrypted(server) && !server.isUnencryptedConfirmed;
}
