import { ADDRESSES, formatEndpoint } from './addresses';
import { DESTINATION_PORTS } from './destination';
import type { Runner } from './host';
import { waitUntil } from './waitUntil';

export const DNS_PORT = 53;

/** An answered request. Times are epoch milliseconds. */
export interface Exchange {
  target: string;
  startMs: number;
  endMs: number;
}

export interface BackgroundTraffic {
  /** Returns the exchanges in the order in which they ended. */
  getExchanges: () => Exchange[];
  /** Waits for an exchange that starts at `sinceMs` or later. */
  waitForExchange: (target: string, sinceMs?: number) => Promise<Exchange>;
  /** Waits until `count` more requests have gone to each target. */
  waitForRounds: (count: number) => Promise<void>;
  stop: () => Promise<void>;
}

/** `tcp` and `udp` use the echo service of `host`. `dns` looks up a new name. */
export function formatTarget(
  scheme: 'tcp' | 'udp' | 'dns',
  host: string,
): string {
  const port = scheme === 'dns' ? DNS_PORT : DESTINATION_PORTS.echo;
  return `${scheme}://${formatEndpoint(host, port)}`;
}

export const TCP_ECHO_TARGET = formatTarget('tcp', ADDRESSES.destination.ipv4);

/** Sends a request to each target every `intervalMs`, each on a new socket. */
export function startBackgroundTraffic(
  app: Runner,
  targets: string[],
  intervalMs = 100,
): BackgroundTraffic {
  const poller = app.spawn([
    'nettool',
    'poll',
    `-interval=${intervalMs}ms`,
    ...targets,
  ]);
  const getRoundCount = (): number =>
    poller.getOutput().split('round\n').length - 1;
  const getExchanges = (): Exchange[] =>
    [...poller.getOutput().matchAll(/^(\S+) (\d+) (\d+)\n/gm)].map(
      ([, target = '', start, end]) => ({
        target,
        startMs: Number(start),
        endMs: Number(end),
      }),
    );
  return {
    getExchanges,
    waitForExchange: (target, sinceMs = Date.now()) =>
      waitUntil(`a response from ${target}`, () =>
        getExchanges().find(
          exchange => exchange.target === target && exchange.startMs >= sinceMs,
        ),
      ),
    waitForRounds: count => {
      const expectedCount = getRoundCount() + count;
      return poller.waitUntilReady(() => getRoundCount() >= expectedCount);
    },
    stop: poller.kill,
  };
}
