import { readFile } from 'node:fs/promises';

const ROW_PATTERN = /^\d+,(\d+),(\d+),(.*)/;

export interface AutonomousSystem {
  asn: number;
  name: string;
}

/** Returns the system that announces the address with this integer value. */
export type AsnTable = (addressValue: bigint) => AutonomousSystem | null;

/** Binary search for the last row whose first column is at most addressValue. */
function findRow(csv: string, addressValue: bigint): string {
  let row = '';
  let lowOffset = 0;
  let highOffset = csv.length;
  while (lowOffset < highOffset) {
    const middleOffset = (lowOffset + highOffset) >>> 1;
    const rowStart = csv.lastIndexOf('\n', middleOffset - 1) + 1;
    const rangeStart = BigInt(csv.slice(rowStart, csv.indexOf(',', rowStart)));
    if (rangeStart > addressValue) {
      highOffset = rowStart;
    } else {
      lowOffset = csv.indexOf('\n', rowStart) + 1 || csv.length;
      row = csv.slice(rowStart, lowOffset);
    }
  }
  return row;
}

function decodeName(field: string): string {
  const unquoted = field.replace(/^"(.*)"$/, '$1').replaceAll('""', '"');
  return Buffer.from(unquoted, 'latin1').toString('utf8');
}

/**
 * Loads a CSV file of `start,end,asn,name` rows sorted by `start`. The text is
 * searched unparsed, as a one-byte string, to keep start time and memory low.
 */
export async function loadAsnTable(path: string): Promise<AsnTable> {
  const csv = (await readFile(path)).toString('latin1').trimEnd();
  if (!ROW_PATTERN.test(csv)) {
    throw new Error(`${path} must have numeric rows of start,end,asn,name`);
  }
  return addressValue => {
    const match = ROW_PATTERN.exec(findRow(csv, addressValue));
    const [, rangeEnd, asn, name = ''] = match ?? [];
    if (!rangeEnd || BigInt(rangeEnd) < addressValue) return null;
    return { asn: Number(asn), name: decodeName(name) };
  };
}
