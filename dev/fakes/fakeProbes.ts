import type { CoreEvent, NativeCore } from '../../src/types/nativeCore';
import type { ProbeKind, ProbeRequest } from '../../src/types/probes';
import { PROBE_SCRIPTS, type ProbeScript } from './probeScripts';
import type { Simulation } from './simulation';

type Request<K extends ProbeKind> = ProbeRequest<K> & { kind: K };

/** Replays the scripts of probeScripts.ts. It sends no packet. */
export function createFakeProbes(
  simulation: Simulation,
  emitEvent: (event: CoreEvent) => void,
): Pick<NativeCore, 'startProbe' | 'cancelProbe'> {
  const runningIds = new Set<string>();

  function getScript<K extends ProbeKind>(request: Request<K>): ProbeScript<K> {
    const { isOffline, backendMode } = simulation.getOptions();
    if (isOffline) {
      return { intervalMs: 0, outcome: 'no_network' };
    }
    if (request.kind === 'speedTest' && backendMode === 'refused') {
      return { intervalMs: 0, outcome: 'refused' };
    }
    if (request.kind === 'speedTest' && backendMode === 'delayed') {
      return { intervalMs: 5000, outcome: 'timeout' };
    }
    const kind: K = request.kind;
    return PROBE_SCRIPTS[kind](request);
  }

  function finishProbe(
    probeId: string,
    outcome: ProbeScript<ProbeKind>['outcome'],
  ): void {
    if (runningIds.delete(probeId)) {
      emitEvent(
        typeof outcome === 'string'
          ? { type: 'probeError', probeId, code: outcome }
          : { type: 'probeResult', probeId, result: outcome },
      );
    }
  }

  async function replayScript(
    probeId: string,
    { intervalMs, samples = [], outcome }: ProbeScript<ProbeKind>,
  ): Promise<void> {
    runningIds.add(probeId);
    for (const sample of samples) {
      await simulation.waitFor(intervalMs);
      if (!runningIds.has(probeId)) {
        return;
      }
      emitEvent({ type: 'probeSample', probeId, sample });
    }
    await simulation.waitFor(intervalMs);
    finishProbe(probeId, outcome);
  }

  return {
    startProbe: (probeId, requestJson) => {
      const request = JSON.parse(requestJson) as Request<ProbeKind>;
      void replayScript(probeId, getScript(request));
      return Promise.resolve();
    },
    cancelProbe: probeId => Promise.resolve(finishProbe(probeId, 'cancelled')),
  };
}
