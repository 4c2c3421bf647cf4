import ipaddr from 'ipaddr.js';

import { parseHostInput } from '../diagnostics/hostInput';
import { parseInteger } from '../digits';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

const BITS_PER_BYTE = 8;

/** Returns null unless `text` is a bare IP address. */
export function parseAddress(text: string): Address | null {
  const parsed = parseHostInput(text);
  return 'host' in parsed && !text.includes('/') && ipaddr.isValid(parsed.host)
    ? ipaddr.parse(parsed.host)
    : null;
}

function getBitCount(address: Address): number {
  return address.toByteArray().length * BITS_PER_BYTE;
}

function toInteger(address: Address): bigint {
  return address
    .toByteArray()
    .reduce((value, byte) => value * 256n + BigInt(byte), 0n);
}

/** Formats the range of 2 ** `hostBitCount` addresses that contains `value`. */
function formatRange(
  value: bigint,
  bitCount: number,
  hostBitCount: number,
): string {
  const first = (value >> BigInt(hostBitCount)) << BigInt(hostBitCount);
  const bytes = Array.from({ length: bitCount / BITS_PER_BYTE }, (_, index) =>
    Number((first >> BigInt(bitCount - (index + 1) * BITS_PER_BYTE)) % 256n),
  );
  return `${ipaddr.fromByteArray(bytes).toString()}/${bitCount - hostBitCount}`;
}

/** `lengthText` is a prefix length or a netmask. Without it the range is one address. */
export function parseCidr(address: Address, lengthText?: string): string[] {
  const bitCount = getBitCount(address);
  const length =
    lengthText === undefined
      ? bitCount
      : (parseInteger(lengthText, 0, bitCount) ??
        parseAddress(lengthText)?.prefixLengthFromSubnetMask());
  return typeof length === 'number' && length <= bitCount
    ? [formatRange(toInteger(address), bitCount, bitCount - length)]
    : [];
}

/** Returns the CIDR ranges that cover exactly `first` to `last`. */
export function splitIntoCidrs(first: Address, last: Address): string[] {
  if (first.kind() !== last.kind()) {
    return [];
  }
  const ranges: string[] = [];
  const end = toInteger(last) + 1n;
  let start = toInteger(first);
  while (start < end) {
    let hostBitCount = 0;
    let size = 1n;
    while (start % (size * 2n) === 0n && start + size * 2n <= end) {
      hostBitCount += 1;
      size *= 2n;
    }
    ranges.push(formatRange(start, getBitCount(first), hostBitCount));
    start += size;
  }
  return ranges;
}
