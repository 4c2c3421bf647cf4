const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

/** Registries whose all-numeric dates end with the year and have a known order. */
const DAY_FIRST_DOMAIN_PATTERN = /\.(cz|fi|hk|il|mk|pt|rs)$/;
const MONTH_FIRST_DOMAIN_PATTERN = /\.tk$/;

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-./] ?(?<month>\d\d?|[a-z]{3})[-./] ?(?<day>\d\d?)/i,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[- ](?<month>[a-z]{3})[a-z]*[- ](?<year>\d{4})/i,
  /^(?:[a-z]{3} )?(?<month>[a-z]{3})[a-z]* +(?<day>\d\d?),? (?<year>\d{4})/i,
];
const YEAR_LAST_PATTERN = /^(\d\d?)[-./](\d\d?)[-./](\d{4})/;
const ZONED_TIME_PATTERN =
  /(\d\d:\d\d:\d\d)(?:\.\d+)? ?\(?(?:(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?|Z|UTC|GMT)/;

/** Year, month (1-12) and day. */
type DateParts = [number, number, number];

function parseYearLastDate(text: string, domain: string): DateParts | null {
  const [, first, second, year] =
    YEAR_LAST_PATTERN.exec(text)?.map(Number) ?? [];
  if (!first || !second || !year) return null;
  if (first > 12 || first === second || DAY_FIRST_DOMAIN_PATTERN.test(domain)) {
    return [year, second, first];
  }
  if (second > 12 || MONTH_FIRST_DOMAIN_PATTERN.test(domain)) {
    return [year, first, second];
  }
  return null;
}

function parseDateParts(text: string, domain: string): DateParts | null {
  for (const pattern of UNAMBIGUOUS_PATTERNS) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    if (!month) continue;
    const monthNumber =
      Number(month) || MONTH_NAMES.indexOf(month.toLowerCase()) + 1;
    return [Number(year), monthNumber, Number(day)];
  }
  return parseYearLastDate(text, domain);
}

/** Returns `YYYY-MM-DD`, or null if the calendar has no such date. */
function formatDate([year, month, day]: DateParts): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/**
 * Converts a registry's date to ISO 8601: a UTC timestamp if `text` states its
 * UTC offset, otherwise the date alone. Returns null for an invalid date, and
 * for an ambiguous day and month unless the registry of `domain` is known.
 */
export function parseWhoisDate(text: string, domain: string): string | null {
  const parts = parseDateParts(text, domain);
  const date = parts && formatDate(parts);
  const zonedTime = ZONED_TIME_PATTERN.exec(text);
  if (!date || !zonedTime) return date;

  const [, time, sign = '+', hours = '00', minutes = '00'] = zonedTime;
  const offset = `${sign}${hours.padStart(2, '0')}:${minutes}`;
  const timestamp = new Date(`${date}T${time}${offset}`);
  if (Number.isNaN(timestamp.getTime())) return date;
  return timestamp.toISOString().replace('.000', '');
}
