import type {
  PingReply,
  ProbeRequest,
  TracerouteHop,
} from '../../types/probes';
import type { PingPayload, TraceroutePayload } from '../../types/toolResult';
import type { ToolContext } from './toolContext';

// Samples arrive out of order, because a timeout is reported after later replies.

export function runPing(
  request: ProbeRequest<'ping'>,
  { probes, route, signal, onProgress }: ToolContext<'ping'>,
): Promise<PingPayload> {
  let replies: PingReply[] = [];
  return probes.runProbe(
    'ping',
    { ...request, route },
    {
      signal,
      onSample: ({ summary, isOutsideTunnel, ...reply }) => {
        replies = [...replies, reply].sort(
          (left, right) => left.sequence - right.sequence,
        );
        // The address of an ICMP error is a router's.
        const address = replies.find(
          ({ error }) => !error || error === 'timeout',
        )?.address;
        onProgress(
          { address, replies, summary },
          isOutsideTunnel ? 'direct' : route,
        );
      },
    },
  );
}

export function runTraceroute(
  request: ProbeRequest<'traceroute'>,
  { probes, signal, onProgress }: ToolContext<'traceroute'>,
): Promise<TraceroutePayload> {
  const hops = new Map<number, TracerouteHop>();
  return probes.runProbe('traceroute', request, {
    signal,
    onSample: sample => {
      hops.set(sample.hop, sample);
      onProgress({
        hops: [...hops.values()].sort((left, right) => left.hop - right.hop),
      });
    },
  });
}
