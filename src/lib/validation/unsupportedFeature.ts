import { SECURITY_LAYERS, type ServerConfig } from '../../types/server';
import { type JsonObject, parseJson, readObject, readText } from '../json';
import { isEnabled } from '../protocols/commonFields';
import { DESCRIPTORS } from '../protocols/descriptors';
import type { FeatureCheck } from '../protocols/types';

const FINGERPRINT =
  /^(|chrome|firefox|safari|ios|android|edge|360|qq|random|randomized|randomizednoalpn|unsafe|hello.*)$/;
const XHTTP_OPTION_NAMES = `
  host path mode headers xmux downloadsettings nogrpcheader nosseheader
  xpaddingbytes xpaddingobfsmode xpaddingkey xpaddingheader xpaddingplacement xpaddingmethod
  sessionidplacement sessionidkey sessionidtable sessionidlength sessionplacement sessionkey
  seqplacement seqkey uplinkhttpmethod uplinkdataplacement uplinkdatakey uplinkchunksize
  scmaxeachpostbytes scminpostsintervalms scmaxbufferedposts scmaxconcurrentposts
  scstreamupserversecs servermaxheaderbytes keepaliveperiod h2params`
  .trim()
  .split(/\s+/);
const TCP_MASK_TYPE = /^(fragment|header-custom|sudoku)$/i;
const UDP_MASK_TYPE = /^(header-custom|mkcp-legacy|noise|salamander|sudoku)$/i;

/** Returns the technical name of the first feature of `config` that the core cannot run. */
export function getUnsupportedFeature(config: ServerConfig): string | null {
  const { listUnsupportedFeatures } = DESCRIPTORS[config.protocol];
  return (
    findUsedFeature(listUnsupportedFeatures?.(config) ?? []) ??
    getXhttpOptionFeature(config) ??
    getSecurityFeature(config) ??
    getFinalMaskFeature(config)
  );
}

function findUsedFeature(checks: FeatureCheck[]): string | null {
  return checks.find(([, isUsed]) => isUsed)?.[0] ?? null;
}

function getXhttpOptionFeature(config: ServerConfig): string | null {
  if (config.network !== 'xhttp') {
    return null;
  }
  const options = parseJsonObject(config.xhttpOptions);
  const unknownName = Object.keys(options)
    .sort()
    .find(
      name => options[name] && !XHTTP_OPTION_NAMES.includes(name.toLowerCase()),
    );
  if (unknownName !== undefined) {
    return `XHTTP ${unknownName}`;
  }
  if (!options.downloadSettings) {
    return null;
  }
  const { network, security, finalmask } = readObject(options.downloadSettings);
  const isSupported =
    (network === 'xhttp' || network === 'splithttp') &&
    SECURITY_LAYERS.some(layer => layer === (security || 'none')) &&
    !finalmask;
  return isSupported ? null : 'XHTTP downloadSettings';
}

function getSecurityFeature(config: ServerConfig): string | null {
  const { network, security } = config;
  if (!isEnabled(security)) {
    return null;
  }
  const fingerprint = config.clientHelloFingerprint?.toLowerCase() ?? '';
  const isReality = security === 'reality';
  return findUsedFeature([
    [
      `REALITY + ${network}`,
      isReality && (network === 'ws' || network === 'httpupgrade'),
    ],
    [
      `REALITY + fingerprint ${fingerprint}`,
      isReality && ['android', '360', 'unsafe'].includes(fingerprint),
    ],
    ['TLS fingerprint', !FINGERPRINT.test(fingerprint)],
  ]);
}

function getFinalMaskFeature(config: ServerConfig): string | null {
  const { tcp, udp } = parseJsonObject(config.finalMask);
  return (
    getMaskFeature(tcp, TCP_MASK_TYPE) ?? getMaskFeature(udp, UDP_MASK_TYPE)
  );
}

function getMaskFeature(masks: unknown, supportedType: RegExp): string | null {
  const unsupportedType = (Array.isArray(masks) ? masks : [])
    .map(mask => readText(readObject(mask).type))
    .find(type => !supportedType.test(type));
  return unsupportedType === undefined
    ? null
    : `finalmask ${unsupportedType}`.trim();
}

/** Malformed JSON counts as empty: it is an invalid field, not a feature. */
function parseJsonObject(text: string | undefined): JsonObject {
  return text ? readObject(parseJson(text)) : {};
}
