import type { PlanUsage, SubscriptionMetadata } from '../../types/subscription';
import { decodeBase64, decodePercent } from '../encoding';
import { splitAtFirst } from '../text';

export type HeaderList = [name: string, value: string][];

/** From this value on, `expire` is in milliseconds. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;
/** ISO 8601 needs an extended format after the year 9999. */
const MAX_EXPIRY_MS = Date.UTC(9999, 11, 31);
const MAX_HEADER_LENGTH = 4096;
/** A web page or a Telegram chat. Other schemes could start any app. */
const SUPPORT_URL = /^(https?|tg):\/\/\S+$/;

/** Returns undefined unless `text` is a finite, non-negative decimal number. */
function parseDecimal(text = ''): number | undefined {
  const value = Number(text);
  return /^\d+(\.\d*)?(e[+-]?\d+)?$/i.test(text.trim()) &&
    Number.isFinite(value)
    ? value
    : undefined;
}

/** Like `parseDecimal`, for a value that truncates to a safe integer. */
export function parseQuantity(text?: string): number | undefined {
  const value = parseDecimal(text);
  return value === undefined || value > Number.MAX_SAFE_INTEGER
    ? undefined
    : Math.trunc(value);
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

function parseText(header = ''): string {
  const encodedText = /^base64:(.*)/i.exec(header)?.[1];
  return encodedText === undefined
    ? header
    : (decodeBase64(encodedText) ?? '').trim();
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
 * Reads the plan and the provider's texts. Of two headers with the same name the
 * later one wins, and `subscription-userinfo` wins over `bodyUsage`.
 */
export function parseMetadata(
  headerList: HeaderList,
  bodyUsage?: PlanUsage,
): SubscriptionMetadata {
  const headers = new Map(
    headerList
      .filter(([, value]) => value.length <= MAX_HEADER_LENGTH)
      .map(([name, value]) => [name.toLowerCase(), value.trim()]),
  );
  const userinfo = headers.get('subscription-userinfo');
  const title =
    parseText(headers.get('profile-title')) ||
    parseFileName(headers.get('content-disposition'));
  return {
    ...(userinfo ? parseUserinfo(userinfo) : bodyUsage),
    title: title || undefined,
    announcement: parseText(headers.get('announce')) || undefined,
    supportUrl: SUPPORT_URL.exec(headers.get('support-url') ?? '')?.[0],
    updateIntervalHours:
      parseDecimal(headers.get('profile-update-interval')) || undefined,
  };
}
