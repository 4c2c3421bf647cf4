const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

/** Years outside this range are placeholders, such as 1970 and 9999. */
const MIN_YEAR = 1985;
const MAX_YEAR = 2199;

/** Registries whose all-numeric dates end with the year and have a known order. */
const DAY_FIRST_DOMAIN_PATTERN =
  /\.(cz|fi|fr|hk|il|im|lu|mk|pm|pt|re|rs|sm|tf|tn|wf|yt)$/;
const MONTH_FIRST_DOMAIN_PATTERN = /\.(cf|gq|tk)$/;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +/i;
const UNAMBIGUOUS_PATTERNS = [
  // 2011-03-04, 2011-Mar-04
  /^(?<year>\d{4})[-./] ?(?<month>\d\d?|[a-z]{3})[-./] ?(?<day>\d\d?)/i,
  // 20110304
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)/,
  // 04-Mar-2011, 4th March 2011
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-./ ]+(?<month>[a-z]{3})[a-z]*[-./, ]+(?<year>\d{4})/i,
  // March 4, 2011, Mar 4 05:06:07 GMT 2011
  /^(?<month>[a-z]{3})[a-z]*[-. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-, ]+(?:\d\d:[\d:]+ (?:\S+ )?)?(?<year>\d{4})/i,
];
const YEAR_LAST_PATTERN = /^(\d\d?)[-./](\d\d?)[-./](\d{4})/;
const DOTTED_DATE_PATTERN = /^\d+\./;
/** A format hint, or a date that is valid in only one order. */
const DAY_FIRST_SAMPLE_PATTERN =
  /\b(dd[-/]mm[-/]yyyy|(1[3-9]|2\d|3[01])[-/]\d\d?[-/](19|20)\d\d)\b/i;
const MONTH_FIRST_SAMPLE_PATTERN =
  /\b(mm[-/]dd[-/]yyyy|\d\d?[-/](1[3-9]|2\d|3[01])[-/](19|20)\d\d)\b/i;
const ZONED_TIME_PATTERN =
  /(\d\d:\d\d:\d\d)(?:\.\d+)? ?\(?(?:(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?|Z|UTC|GMT)/;

/** Year, month (1-12) and day. */
type DateParts = [number, number, number];

/** The order in all-numeric dates that end with the year. */
type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** Returns the order that the registry of `domain` uses in `responseText`. */
function detectDateOrder(responseText: string, domain: string): DateOrder {
  const hasDayFirstSample = DAY_FIRST_SAMPLE_PATTERN.test(responseText);
  if (hasDayFirstSample !== MONTH_FIRST_SAMPLE_PATTERN.test(responseText)) {
    return hasDayFirstSample ? 'dayFirst' : 'monthFirst';
  }
  if (DAY_FIRST_DOMAIN_PATTERN.test(domain)) return 'dayFirst';
  return MONTH_FIRST_DOMAIN_PATTERN.test(domain) ? 'monthFirst' : 'unknown';
}

function parseYearLastDate(text: string, order: DateOrder): DateParts | null {
  const [, first, second, year] =
    YEAR_LAST_PATTERN.exec(text)?.map(Number) ?? [];
  if (!first || !second || !year) return null;
  if (second > 12) return [year, first, second];
  const isDayFirst =
    first > 12 ||
    first === second ||
    order === 'dayFirst' ||
    DOTTED_DATE_PATTERN.test(text);
  if (isDayFirst) return [year, second, first];
  return order === 'monthFirst' ? [year, first, second] : null;
}

function parseDateParts(text: string, order: DateOrder): DateParts | null {
  for (const pattern of UNAMBIGUOUS_PATTERNS) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    if (!month) continue;
    const monthNumber =
      Number(month) || MONTH_NAMES.indexOf(month.toLowerCase()) + 1;
    return [Number(year), monthNumber, Number(day)];
  }
  return parseYearLastDate(text, order);
}

/** Returns `YYYY-MM-DD`, or null if the calendar has no such date. */
function formatDate([year, month, day]: DateParts): string | null {
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/**
 * Converts a registry's date to ISO 8601: a UTC timestamp if `text` states its
 * UTC offset, otherwise the date alone. Returns null for an invalid date, and
 * for a day and month whose order neither `domain` nor `responseText` settles.
 */
export function parseWhoisDate(
  text: string,
  domain: string,
  responseText = '',
): string | null {
  const order = detectDateOrder(responseText, domain);
  const parts = parseDateParts(text.replace(WEEKDAY_PATTERN, ''), order);
  const date = parts && formatDate(parts);
  const zonedTime = ZONED_TIME_PATTERN.exec(text);
  if (!date || !zonedTime) return date;

  const [, time, sign = '+', hours = '00', minutes = '00'] = zonedTime;
  const offset = `${sign}${hours.padStart(2, '0')}:${minutes}`;
  const timestamp = new Date(`${date}T${time}${offset}`);
  if (Number.isNaN(timestamp.getTime())) return date;
  return timestamp.toISOString().replace('.000', '');
}
