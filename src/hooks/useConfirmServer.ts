import type { Server } from '../types/server';
import { useConfirmHomeOnly } from './useConfirmHomeOnly';
import { useConfirmUnencrypted } from './useConfirmUnencrypted';

/** Returns a function that asks each question that precedes the use of a server. */
export function useConfirmServer(): (server: Server) => Promise<boolean> {
  const confirmUnencrypted = useConfirmUnencrypted();
  const confirmHomeOnly = useConfirmHomeOnly();
  return async server =>
    (await confirmUnencrypted(server)) && confirmHomeOnly(server);
}
