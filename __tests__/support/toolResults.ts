import { randomUUID } from 'node:crypto';

export function createToolResult(overrides = {}) {
  return {
    id: randomUUID(),
    tool: 'traceroute',
    target: 'example.com',
    createdAt: new Date().toISOString(),
    route: 'direct',
    wasVpnOn: false,
    payload: {
      address: '192.0.2.7',
      hops: [{ hop: 1, addresses: ['192.0.2.7'], rttMs: 3 }],
      isReached: true,
    },
    ...overrides,
  };
}

export function createBenchmarkResult(overrides = {}) {
  return createToolResult({
    tool: 'dnsBenchmark',
    target: '',
    payload: { ranking: [] },
    ...overrides,
  });
}
