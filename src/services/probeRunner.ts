import type { NativeCore } from '../types/nativeCore';
import type {
  ProbeErrorCode,
  ProbeKind,
  ProbeRequest,
  ProbeResult,
  ProbeSample,
} from '../types/probes';
import type { CoreEvents } from './coreEvents';

export class ProbeError extends Error {
  constructor(readonly code: ProbeErrorCode) {
    super(`probe failed with code ${code}`);
  }
}

export interface ProbeOptions<K extends ProbeKind> {
  onSample?: (sample: ProbeSample<K>) => void;
  /** Aborting rejects the run with the code `cancelled`. */
  signal?: AbortSignal;
}

export interface ProbeRunner {
  /** Rejects with a ProbeError when the probe yields no result. */
  runProbe: <K extends ProbeKind>(
    kind: K,
    request: ProbeRequest<K>,
    options?: ProbeOptions<K>,
  ) => Promise<ProbeResult<K>>;
}

export function createProbeRunner(
  nativeCore: NativeCore,
  events: CoreEvents,
  generateId: () => string,
): ProbeRunner {
  async function runProbe<K extends ProbeKind>(
    kind: K,
    request: ProbeRequest<K>,
    { onSample, signal }: ProbeOptions<K> = {},
  ): Promise<ProbeResult<K>> {
    if (signal?.aborted) {
      throw new ProbeError('cancelled');
    }
    const probeId = generateId();
    const cancelProbe = (): void => void nativeCore.cancelProbe(probeId);
    let unsubscribe = (): void => {};
    try {
      return await new Promise<ProbeResult<K>>((resolve, reject) => {
        unsubscribe = events.subscribe(event => {
          if (!('probeId' in event) || event.probeId !== probeId) {
            return;
          }
          if (event.type === 'probeSample') {
            onSample?.(event.sample as ProbeSample<K>);
          } else if (event.type === 'probeResult') {
            resolve(event.result as ProbeResult<K>);
          } else {
            reject(new ProbeError(event.code));
          }
        });
        signal?.addEventListener('abort', cancelProbe);
        nativeCore
          .startProbe(probeId, JSON.stringify({ kind, ...request }))
          .catch(() => reject(new ProbeError('internal_error')));
      });
    } finally {
      unsubscribe();
      signal?.removeEventListener('abort', cancelProbe);
    }
  }

  return { runProbe };
}
