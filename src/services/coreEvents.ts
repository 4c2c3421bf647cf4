import { createEmitter } from '../lib/emitter';
import type { CoreEvent, NativeCore, Unsubscribe } from '../types/nativeCore';

export interface CoreEvents {
  subscribe: (listener: (event: CoreEvent) => void) => Unsubscribe;
}

/** Parses each event of `nativeCore` once, for any number of listeners. */
export function createCoreEvents(nativeCore: NativeCore): CoreEvents {
  const emitter = createEmitter<CoreEvent>();
  nativeCore.addEventListener(eventJson =>
    emitter.emit(JSON.parse(eventJson) as CoreEvent),
  );
  return emitter;
}
