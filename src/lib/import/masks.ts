import {
  isObject,
  type JsonObject,
  parseJson,
  readJsonText,
  readList,
  readObject,
  readText,
} from '../json';

const RANGE = /^\d{1,5}(-\d{1,5})?$/;
const POSITIVE_RANGE = /^[1-9]\d{0,4}(-[1-9]\d{0,4})?$/;

/** The `fragment` and `noises` settings of Xray's `freedom` outbound. */
export interface FreedomSettings {
  fragment?: unknown;
  noises?: unknown;
}

function readRange(value: unknown, pattern = RANGE): string | undefined {
  return pattern.exec(readText(value).trim())?.[0];
}

function convertFragment(fragment: JsonObject): JsonObject[] {
  const length = readRange(fragment.length, POSITIVE_RANGE);
  const packets = readText(fragment.packets).trim().toLowerCase();
  const settings = {
    packets,
    length,
    delay: readRange(fragment.interval),
    maxSplit: readRange(fragment.maxSplit),
  };
  const isValid =
    length &&
    (['', 'tlshello'].includes(packets) || POSITIVE_RANGE.test(packets));
  return isValid ? [{ type: 'fragment', settings }] : [];
}

function convertNoise({ type, packet, delay }: JsonObject): JsonObject[] {
  const rand = type === 'rand' && readRange(packet, POSITIVE_RANGE);
  if (rand) {
    return [{ rand, delay: readRange(delay) }];
  }
  return ['str', 'hex', 'base64'].includes(readText(type))
    ? [{ type, packet: readText(packet).trim(), delay: readRange(delay) }]
    : [];
}

/**
 * Returns `finalMask` with `settings` appended as masks, next to the socket. A
 * malformed setting is left out, since no server depends on one.
 */
export function appendMasks(
  finalMask: string,
  { fragment, noises }: FreedomSettings,
): string {
  const masks = (fragment || noises) && parseJson(finalMask || '{}');
  if (!isObject(masks)) {
    return finalMask;
  }
  const fragmentMasks = convertFragment(readObject(fragment));
  const noise = readList(noises).map(readObject).flatMap(convertNoise);
  if (fragmentMasks.length > 0) {
    masks.tcp = [...readList(masks.tcp), ...fragmentMasks];
  }
  if (noise.length > 0) {
    masks.udp = [
      ...readList(masks.udp),
      { type: 'noise', settings: { noise } },
    ];
  }
  return readJsonText(masks);
}

/** Reads the link keys `fragment=LENGTH,INTERVAL,PACKETS` and `noises=TYPE,PACKET,DELAY`. */
export function readMaskKeys(query: Map<string, string>): FreedomSettings {
  const [length, interval, packets = 'tlshello', maxSplit] =
    query.get('fragment')?.split(',') ?? [];
  const [type, packet, delay] = query.get('noises')?.split(',') ?? [];
  return {
    fragment: length && { length, interval, packets, maxSplit },
    noises: type && { type, packet, delay },
  };
}
