import { createEmitter } from '../../lib/emitter';

const fatalErrors = createEmitter();

export const addFatalErrorListener = fatalErrors.subscribe;

/**
 * React Native ends the process on a fatal error, and the VPN runs in that
 * process. This handler reports each error as non-fatal, which only logs it.
 */
export function installGlobalErrorHandler(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error, false);
    if (isFatal) {
      fatalErrors.emit();
    }
  });
}
