import type { Service } from './service';
import type { Hosts } from './topology';

/** Conditions between the phone's router and everything beyond it. */
export interface LinkConditions {
  rttMs?: number;
  /** Random loss in each direction. */
  lossPct?: number;
  /** The rate in each direction. */
  rateMbps?: number;
  /** The length of the queue in front of `rateMbps`. The default is 50 ms. */
  queueMs?: number;
  /** Further arguments of `nettool relay`, which `startFilter` sets. */
  filterArguments?: string[];
}

const MIN_BURST_BYTES = 4000;
const BURST_BYTES_PER_MBPS = 500;

/** Returns the shell command that limits what `device` sends. */
export function formatRateLimit(
  device: string,
  rateMbps: number,
  queueMs = 50,
): string {
  const burst = Math.max(MIN_BURST_BYTES, rateMbps * BURST_BYTES_PER_MBPS);
  return `tc qdisc replace dev ${device} root tbf rate ${rateMbps}mbit burst ${burst} latency ${queueMs}ms`;
}

/** The relay's devices and routes disappear with it, which restores wan0. */
async function startRelay(
  { router, backbone }: Hosts,
  { rttMs = 0, lossPct = 0, filterArguments = [] }: LinkConditions,
): Promise<Service> {
  const relay = await router.startService(
    [
      'nettool',
      'relay',
      `-delay=${rttMs / 2}ms`,
      `-loss=${lossPct}`,
      ...filterArguments,
    ],
    { readyText: 'ready' },
  );
  await router.runScript('ip link set delay1 netns backbone');
  await backbone.runScript(`
    ip link set delay1 name delay0 txqueuelen 20000 up
    ip route add 192.0.2.0/24 dev delay0 metric 1
    ip route add 2001:db8:1::/64 dev delay0 metric 1
    ip route add 2001:db8:2::/64 dev delay0 metric 1`);
  await router.runScript(`
    ip link set delay0 txqueuelen 20000 up
    ip route add 0.0.0.0/0 dev delay0 metric 1
    ip route add ::/0 dev delay0 metric 1`);
  return relay;
}

/** Returns a function that replaces the current conditions. `{}` removes them. */
export function createLinkController(
  hosts: Hosts,
): (conditions: LinkConditions) => Promise<void> {
  let relay: Service | undefined;
  return async conditions => {
    const { rttMs, lossPct, rateMbps, queueMs, filterArguments } = conditions;
    await relay?.stop();
    const needsRelay = rttMs || lossPct || filterArguments;
    relay = needsRelay ? await startRelay(hosts, conditions) : undefined;
    const command = rateMbps
      ? formatRateLimit(relay ? 'delay0' : 'wan0', rateMbps, queueMs)
      : 'tc qdisc replace dev wan0 root noqueue';
    await hosts.router.runScript(command);
    await hosts.backbone.runScript(command);
  };
}
