import type { Resolver } from '../types/profile';
import type { ProbeRunner } from './probeRunner';

/** Resolves to whether `resolver` answers on the underlying network. */
export function checkResolver(
  probes: ProbeRunner,
  resolver: Resolver,
): Promise<boolean> {
  return probes
    .runProbe('dnsBenchmark', {
      resolvers: [resolver],
      includesSystemResolver: false,
    })
    .then(
      ({ ranking }) => ranking.some(({ medianMs }) => medianMs !== null),
      () => false,
    );
}
