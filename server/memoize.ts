import { FifoMap } from 'toad-cache';

const MAX_ENTRY_COUNT = 10_000;

/** Caches the most recent results of a pure function of a client address. */
export function memoizeByAddress<T>(
  computeValue: (address: string) => T,
): (address: string) => T {
  const cache = new FifoMap<T>(MAX_ENTRY_COUNT);
  return address => {
    let value = cache.get(address);
    if (value === undefined) {
      value = computeValue(address);
      cache.set(address, value);
    }
    return value;
  };
}
