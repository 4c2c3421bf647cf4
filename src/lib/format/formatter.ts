import type { TFunction } from 'i18next';
import moment from 'moment';

import { getIntlLocale } from '../language';

/** Shown for a value that was not measured. */
export const MISSING_VALUE = '—';

const BYTE_UNITS = [
  'bytes',
  'kilobytes',
  'megabytes',
  'gigabytes',
  'terabytes',
] as const;
type ByteUnit = (typeof BYTE_UNITS)[number];

/** Epoch milliseconds or ISO 8601 text. */
type Time = number | string;
type FormatMeasurement = (value: number | null | undefined) => string;

export interface Formatter {
  /** Keeps one decimal below 100, and two below 1. */
  formatNumber: FormatMeasurement;
  formatMs: FormatMeasurement;
  formatMbps: FormatMeasurement;
  /** `value` is in the range 0-100. */
  formatPercent: FormatMeasurement;
  /** Uses decimal units: 1 MB is 10^6 bytes. */
  formatBytes: (byteCount: number) => string;
  /** Uses the provider's units, which the plan's `totalBytes` reveals. */
  formatQuota: (byteCount: number, totalBytes?: number) => string;
  formatByteRate: (bytesPerSecond: number) => string;
  /** Returns hours, minutes and seconds, as in 01:02:03. */
  formatDuration: (durationMs: number) => string;
  formatDate: (time: Time) => string;
  formatTime: (time: Time) => string;
  formatDateTime: (time: Time) => string;
  /** Returns text such as "in 3 days" or "2 hours ago". */
  formatRelativeTime: (time: Time, nowMs: number) => string;
}

// Constructing an Intl formatter calls into ICU through JNI on Hermes.
const intlFormats = new Map<string, unknown>();

function getIntlFormat<Options, Format>(
  IntlFormat: new (language: string, options: Options) => Format,
  language: string,
  options: Options,
): Format {
  const cacheKey = language + JSON.stringify(options);
  if (!intlFormats.has(cacheKey)) {
    intlFormats.set(cacheKey, new IntlFormat(getIntlLocale(language), options));
  }
  return intlFormats.get(cacheKey) as Format;
}

function getFractionDigitCount(value: number): number {
  if (Math.abs(value) < 1) {
    return 2;
  }
  return Math.abs(value) < 100 ? 1 : 0;
}

/** Panels call 2^30 bytes a GB. Outline and a few others sell round decimal amounts. */
function getQuotaUnitBase(totalBytes = 0): number {
  return totalBytes % 1e6 === 0 && totalBytes % 2 ** 30 !== 0 ? 1000 : 1024;
}

const DATE_OPTIONS = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
} as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

export function createFormatter(language: string, t: TFunction): Formatter {
  const formatDigits = (
    value: number,
    options: Intl.NumberFormatOptions,
  ): string =>
    getIntlFormat(Intl.NumberFormat, language, options).format(value);

  const formatInstant = (
    time: Time,
    options: Intl.DateTimeFormatOptions,
  ): string =>
    getIntlFormat(Intl.DateTimeFormat, language, options).format(
      new Date(time),
    );

  const formatNumber: FormatMeasurement = value =>
    typeof value === 'number'
      ? formatDigits(value, {
          maximumFractionDigits: getFractionDigitCount(value),
        })
      : MISSING_VALUE;

  const createUnitFormat =
    (unit: 'milliseconds' | 'mbps' | 'percent'): FormatMeasurement =>
    value =>
      typeof value === 'number'
        ? t(`units.${unit}`, { value: formatNumber(value) })
        : MISSING_VALUE;

  function formatSize(
    byteCount: number,
    base: number,
    largestUnit: ByteUnit,
  ): string {
    const unit =
      BYTE_UNITS.slice(0, BYTE_UNITS.indexOf(largestUnit)).find(
        (_, index) => Math.round(byteCount / base ** index) < base,
      ) ?? largestUnit;
    const value = byteCount / base ** BYTE_UNITS.indexOf(unit);
    return t(`units.${unit}`, { value: formatNumber(value) });
  }

  const formatBytes = (byteCount: number): string =>
    formatSize(byteCount, 1000, 'terabytes');

  function formatQuota(byteCount: number, totalBytes?: number): string {
    const base = getQuotaUnitBase(totalBytes);
    // A plan sold as 2,000 GB must not be rounded to 2 TB.
    const isWholeTerabytes = byteCount % base ** 4 === 0;
    return formatSize(
      byteCount,
      base,
      isWholeTerabytes ? 'terabytes' : 'gigabytes',
    );
  }

  function formatDuration(durationMs: number): string {
    const duration = moment.duration(durationMs);
    return [
      Math.floor(duration.asHours()),
      duration.minutes(),
      duration.seconds(),
    ]
      .map(part =>
        formatDigits(part, { minimumIntegerDigits: 2, useGrouping: false }),
      )
      .join(':');
  }

  return {
    formatNumber,
    formatMs: createUnitFormat('milliseconds'),
    formatMbps: createUnitFormat('mbps'),
    formatPercent: createUnitFormat('percent'),
    formatBytes,
    formatQuota,
    formatByteRate: bytesPerSecond =>
      t('units.perSecond', { value: formatBytes(bytesPerSecond) }),
    formatDuration,
    formatDate: time => formatInstant(time, DATE_OPTIONS),
    formatTime: time => formatInstant(time, TIME_OPTIONS),
    formatDateTime: time =>
      formatInstant(time, { ...DATE_OPTIONS, ...TIME_OPTIONS }),
    formatRelativeTime: (time, nowMs) => moment(time).from(nowMs),
  };
}
