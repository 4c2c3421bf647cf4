import { readFile } from 'node:fs/promises';

const ROW_PATTERN = /^\d+,(\d+),(\d+),(.*)/;

export interface AutonomousSystem {
  asn: number;
  name: string;
}

/** Returns the system that announces the address with this integer value. */
export type AsnTable = (addressValue: bigint) => AutonomousSystem | null;

/** Returns each row's first column and byte offset. */
function indexRows(csv: string): { starts: bigint[]; offsets: number[] } {
  const starts: bigint[] = [];
  const offsets: number[] = [];
  let offset = 0;
  while (offset < csv.length) {
    starts.push(BigInt(csv.slice(offset, csv.indexOf(',', offset))));
    offsets.push(offset);
    offset = csv.indexOf('\n', offset) + 1 || csv.length;
  }
  return { starts, offsets };
}

/** Binary search for the last index whose value is at most `limit`, or -1. */
function findFloorIndex(sortedValues: bigint[], limit: bigint): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle]! > limit) high = middle;
    else low = middle + 1;
  }
  return low - 1;
}

function unquoteField(field: string): string {
  return field.startsWith('"')
    ? field.slice(1, -1).replaceAll('""', '"')
    : field;
}

/**
 * Loads a CSV file of `start,end,asn,name` rows sorted by `start`. Only that
 * column is parsed in advance, to keep start time and memory low.
 */
export async function loadAsnTable(path: string): Promise<AsnTable> {
  const bytes = await readFile(path);
  // In latin1, character offsets equal byte offsets.
  const csv = bytes.toString('latin1').trimEnd();
  if (!ROW_PATTERN.test(csv)) {
    throw new Error(`${path} must have numeric rows of start,end,asn,name`);
  }
  const { starts, offsets } = indexRows(csv);
  return addressValue => {
    const index = findFloorIndex(starts, addressValue);
    if (index < 0) return null;
    const row = bytes.toString('utf8', offsets[index], offsets[index + 1]);
    const [, end, asn, name = ''] = ROW_PATTERN.exec(row) ?? [];
    if (!end || BigInt(end) < addressValue) return null;
    return { asn: Number(asn), name: unquoteField(name) };
  };
}
