import type { DnsAnswer, DnsRecordType } from '../../../src/types/probes';
import { requireProgram, type Runner } from '..';

export interface PingReference {
  sentCount: number;
  replies: { sequence: number; ttl: number; rttMs: number; timeMs: number }[];
}

export function getPingCommand(options: string[]): string[] {
  const program = requireProgram('ping', 'iputils-ping');
  return [program, '-n', '-D', '-W', '5', ...options];
}

export function parsePingOutput(output: string): PingReference {
  const lines = output.matchAll(
    /\[([\d.]+)\].* icmp_seq=(\d+) ttl=(\d+) time=([\d.]+) ms$/gm,
  );
  return {
    sentCount: Number(/(\d+) packets transmitted/.exec(output)?.[1]),
    replies: [...lines].map(([, seconds, sequence, ttl, rttMs]) => ({
      sequence: Number(sequence),
      ttl: Number(ttl),
      rttMs: Number(rttMs),
      timeMs: Number(seconds) * 1000,
    })),
  };
}

export async function runPing(
  runner: Runner,
  host: string,
  count: number,
): Promise<PingReference> {
  const command = getPingCommand(['-c', String(count), '-i', '0.2', host]);
  return parsePingOutput((await runner.tryRun(command)).stdout);
}

export interface HopReference {
  addresses: string[];
  rttsMs: number[];
  /** Such as `!X` for a prohibited destination. */
  annotation?: string;
}

export async function runTraceroute(
  runner: Runner,
  host: string,
): Promise<HopReference[]> {
  const program = requireProgram('traceroute', 'traceroute');
  const output = await runner.run([program, '-I', '-n', host]);
  return (output.match(/^ *\d+ .*/gm) ?? []).map(line => ({
    addresses: [...(line.match(/(\d+\.){3}\d+|\S+:\S+/g) ?? [])],
    rttsMs: (line.match(/[\d.]+(?= ms)/g) ?? []).map(Number),
    annotation: /!\S+/.exec(line)?.[0],
  }));
}

/** Joins the quoted strings of a TXT record and decodes them as UTF-8. */
function decodeText(data: string): string {
  const bytes = [...data.matchAll(/"((?:\\.|[^"\\])*)"/g)]
    .map(match => match[1])
    .join('')
    .replace(/\\(\d{3}|.)/g, (_, escape: string) =>
      escape.length === 3 ? String.fromCharCode(Number(escape)) : escape,
    );
  return Buffer.from(bytes, 'latin1').toString('utf8');
}

function normalizeValue(type: string, data: string): string {
  return type === 'TXT'
    ? decodeText(data)
    : data.toLowerCase().replace(/(?<=\w)\.$/, '');
}

/** `options` holds the name, the type and anything else that dig accepts. */
export async function runDig(
  runner: Runner,
  options: string[],
): Promise<{ answer: DnsAnswer; queryTimeMs: number }> {
  const sections = ['+noall', '+comments', '+answer', '+stats'];
  const output = await runner.run(['dig', '-u', ...sections, ...options]);
  const lines = output.matchAll(/^[^;\s]+\s+(\d+)\s+IN\s+(\w+)\s+(.*)$/gm);
  return {
    answer: {
      rcode: /status: (\w+)/.exec(output)?.[1] ?? '',
      records: [...lines].map(([, ttl, type = '', data = '']) => ({
        type: type as DnsRecordType,
        value: normalizeValue(type, data),
        ttl: Number(ttl),
      })),
    },
    queryTimeMs: Number(/Query time: (\d+) usec/.exec(output)?.[1]) / 1000,
  };
}
