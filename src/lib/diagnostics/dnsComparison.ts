import type { DnsAnswer, DnsRecord } from '../../types/probes';
import type { DnsLookupPayload, DnsOutcome } from '../../types/toolResult';

/** One (type, value) pair, and the record in which each side returned it. */
export interface DnsRow {
  key: string;
  device?: DnsRecord;
  backend?: DnsRecord;
  isDifferent: boolean;
}

export interface DnsComparison {
  rows: DnsRow[];
  /** `unknown` while a side is pending, and after it failed. */
  agreement: 'same' | 'different' | 'unknown';
  hasDifferentAddresses: boolean;
}

/** SERVFAIL and REFUSED say nothing about the name, so they are not comparable. */
function isComparable(outcome?: DnsOutcome): outcome is DnsAnswer {
  return (
    outcome !== undefined &&
    'rcode' in outcome &&
    ['NOERROR', 'NXDOMAIN'].includes(outcome.rcode)
  );
}

function indexRecords(outcome?: DnsOutcome): Map<string, DnsRecord> {
  const records = isComparable(outcome) ? outcome.records : [];
  return new Map(
    records.map(record => [`${record.type} ${record.value}`, record]),
  );
}

/** Orders a CNAME chain first, then MX records by preference. */
function getSortRank({ device, backend }: DnsRow): number {
  const record = device ?? backend;
  if (record?.type === 'CNAME') {
    return -1;
  }
  return record?.type === 'MX' ? parseInt(record.value, 10) : 0;
}

/** Compares the two answers as sets, ignoring order, duplicates and TTL. */
export function compareDnsAnswers({
  device,
  backend,
}: DnsLookupPayload): DnsComparison {
  const deviceRecords = indexRecords(device);
  const backendRecords = indexRecords(backend);
  const areComparable = isComparable(device) && isComparable(backend);
  const keys = new Set([...deviceRecords.keys(), ...backendRecords.keys()]);
  const rows = Array.from(keys, key => ({
    key,
    device: deviceRecords.get(key),
    backend: backendRecords.get(key),
    isDifferent:
      areComparable && deviceRecords.has(key) !== backendRecords.has(key),
  })).sort((left, right) => getSortRank(left) - getSortRank(right));
  if (!areComparable) {
    return { rows, agreement: 'unknown', hasDifferentAddresses: false };
  }
  const differentTypes = rows
    .filter(row => row.isDifferent)
    .map(row => (row.device ?? row.backend)?.type);
  const isSame = differentTypes.length === 0 && device.rcode === backend.rcode;
  return {
    rows,
    agreement: isSame ? 'same' : 'different',
    hasDifferentAddresses: differentTypes.some(
      type => type === 'A' || type === 'AAAA',
    ),
  };
}
