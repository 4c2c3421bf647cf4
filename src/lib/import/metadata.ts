import { decodeBase64, decodePercent } from './encoding';
import { splitAtFirst } from './text';
import type { PlanUsage, SubscriptionMetadata } from './types';

export type HeaderList = [name: string, value: string][];

/** From this value on, `expire` is in milliseconds. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;
/** ISO 8601 needs an extended format after the year 9999. */
const MAX_EXPIRY_MS = Date.UTC(9999, 11, 31);
const MAX_HEADER_LENGTH = 4096;

/** Returns undefined unless `text` is a finite, non-negative decimal number. */
function parseDecimal(text = ''): number | undefined {
  const value = Number(text);
  return /^\d+(\.\d*)?(e[+-]?\d+)?$/i.test(text.trim()) &&
    Number.isFinite(value)
    ? value
    : undefined;
}

/** Like `parseDecimal`, and truncates the value. */
export function parseQuantity(text?: string): number | undefined {
  const value = parseDecimal(text);
  return value === undefined ? undefined : Math.trunc(value);
}

function formatExpiry(timestamp = 0): string | undefined {
  const timeMs =
    timestamp < MIN_MILLISECOND_TIMESTAMP ? timestamp * 1000 : timestamp;
  return timeMs > 0 && timeMs <= MAX_EXPIRY_MS
    ? new Date(timeMs).toISOString()
    : undefined;
}

function parseUserinfo(header: string): PlanUsage {
  const { upload, download, total, expire } = Object.fromEntries(
    header.split(';').map(pair => {
      const [key, value] = splitAtFirst(pair, '=');
      return [key.trim().toLowerCase(), parseQuantity(value)];
    }),
  );
  return {
    usedBytes:
      (upload ?? download) === undefined
        ? undefined
        : (upload ?? 0) + (download ?? 0),
    totalBytes: total === 0 ? undefined : total,
    expiresAt: formatExpiry(expire),
  };
}

function parseTitle(header = ''): string {
  const encodedTitle = /^base64:(.*)/i.exec(header)?.[1];
  return encodedTitle === undefined
    ? header
    : (decodeBase64(encodedTitle) ?? '').trim();
}

function parseFileName(contentDisposition = ''): string {
  const encodedName = /filename\* *= *"?utf-8'[\w-]*'([^;"]+)/i.exec(
    contentDisposition,
  )?.[1];
  const [, quotedName, plainName] =
    /filename *= *(?:"([^"]*)"|([^;]*))/i.exec(contentDisposition) ?? [];
  const fileName = encodedName
    ? decodePercent(encodedName)
    : (quotedName ?? plainName ?? '');
  return fileName.trim().replace(/\.(txt|json|ya?ml)$/i, '');
}

/**
 * Reads the plan and the title. Of two headers with the same name the later one
 * wins, and `subscription-userinfo` wins over `bodyUsage`.
 */
export function parseMetadata(
  headerList: HeaderList,
  bodyUsage?: PlanUsage,
): SubscriptionMetadata {
  const headers = new Map(
    headerList
      .filter(([, value]) => value.length <= MAX_HEADER_LENGTH)
      .map(([name, value]) => [name.toLowerCase(), value]),
  );
  const userinfo = headers.get('subscription-userinfo');
  const title =
    parseTitle(headers.get('profile-title')?.trim()) ||
    parseFileName(headers.get('content-disposition'));
  return {
    ...(userinfo ? parseUserinfo(userinfo) : bodyUsage),
    title: title || undefined,
    updateIntervalHours:
      parseDecimal(headers.get('profile-update-interval')) || undefined,
  };
}
