import {
  isObject,
  type JsonObject,
  parseJson,
  readList,
  readObject,
  readText,
} from '../json';

function isHopMask(mask: unknown): boolean {
  return readText(readObject(mask).type).toLowerCase() === 'udphop';
}

function convertHopMask(finalMask: JsonObject): JsonObject {
  const masks = readList(finalMask.udp);
  const otherMasks = masks.filter(mask => !isHopMask(mask));
  const { remotePorts, interval } = readObject(
    readObject(masks.find(isHopMask)).settings,
  );
  return {
    ...finalMask,
    udp: otherMasks.length > 0 ? otherMasks : undefined,
    quicParams: {
      ...readObject(finalMask.quicParams),
      udpHop: { ports: remotePorts, interval },
    },
  };
}

/**
 * Returns null unless `text` is a JSON object. The `udphop` mask of Xray 26.9.9
 * becomes `quicParams.udpHop`, the form that the core's Xray version reads.
 */
export function parseFinalMask(text: string): string | null {
  const finalMask = parseJson(text);
  if (!isObject(finalMask)) {
    return null;
  }
  return readList(finalMask.udp).some(isHopMask)
    ? JSON.stringify(convertHopMask(finalMask))
    : text;
}
