import { splitAtFirst, trimBlanks, trimTrailing, truncateAt } from '../../text';
import { MAX_SERVER_COUNT } from '../limits';
import { LINK_SCHEMES, SUBSCRIPTION_SCHEMES } from './schemes';
import { iterateLinkLines } from './wrappedLines';

function getSchemeSource(schemes: string[]): string {
  return `(?:${schemes.join('|').replaceAll('+', '\\+')})://`;
}

/** A scheme that follows one of these characters is part of a word or of another URL. */
function createLinkStartPattern(schemes: string[]): RegExp {
  return new RegExp(`(?<![a-z0-9/=%+&?#@])${getSchemeSource(schemes)}`, 'gi');
}

const SERVER_LINK_START = createLinkStartPattern(LINK_SCHEMES);
const SUBSCRIPTION_URL_START = createLinkStartPattern(SUBSCRIPTION_SCHEMES);
/** Any other scheme before userinfo, a port or base64, so that its entry is reported. */
const UNKNOWN_LINK_START =
  /(?<![\w/=%+&?#@-])(?!https?:|ssconf:|happ:\/\/(?!crypt))[a-z][a-z0-9+-]{0,20}:\/\/(?=crypt|[^\s/?#]{1,200}(@|:\d)|[\w+/=-]{24})/gi;
/** Also a link that would otherwise become part of the previous link's name. */
const ADJACENT_LINK_START = new RegExp(
  [
    SERVER_LINK_START.source,
    getSchemeSource(LINK_SCHEMES) +
      /(?=[^\s/?#]{1,200}@|[\w+/=-]{24})(?<=\S#(?:(?!:\/\/)[^#]){1,500}:\/\/)/
        .source,
    // The value of `ech` can hold a resolver's URL after a space.
    `(?<=\\s)(?!udp:|h2c:)${UNKNOWN_LINK_START.source}`,
  ].join('|'),
  'gi',
);
/** A `#` starts a comment before a blank, a scheme or a header's name, and otherwise a hashtag. */
const COMMENT_START =
  /^(\/\/|#([\s#]|[\w+]+:\/\/|(\w+-[\w-]+|announce|routing):))/i;

const CLOSING_QUOTES: Record<string, string> = {
  '"': '"',
  "'": "'",
  '`': '`',
  '*': '*',
  '<': '>',
  '«': '»',
  '“': '”',
  '„': '“',
  '‘': '’',
  '「': '」',
};
const BRACKETS = /[()[\]（）]/g;
const CLOSING_BRACKETS = ')]）';

/** A query pair, a fragment or an address: text that continues a link after a raw space. */
const LINK_SYNTAX = /&[\w;-]+=|\S#|@[\w.-]+:\d|\.[a-z]+:\d/i;
const WEB_URLS = /https?:\/\/\S+/gi;
const SENTENCE_END = /[.,;!?،](?:\s|$)|[。，！]/;
const PUNCTUATION = /[.,;:!?…،。，！]/;
const LIST_SEPARATOR = /[\s,;]/;

/** Ends `text` at the first bracket that closes one from before the link. */
function truncateAtUnmatchedBracket(text: string): string {
  let depth = 0;
  for (const { 0: bracket, index } of text.matchAll(BRACKETS)) {
    depth += CLOSING_BRACKETS.includes(bracket) ? -1 : 1;
    if (depth < 0) {
      return text.slice(0, index);
    }
  }
  return text;
}

function extractName(text: string, isInSentence: boolean): string {
  const firstWord = truncateAt(text, /\s/);
  // A name that encodes its spaces cannot continue after a raw one.
  const name = firstWord.includes('%20') ? firstWord : text;
  return isInSentence ? truncateAt(name, SENTENCE_END) : name;
}

/** Returns the link at the start of `text`, without the prose that follows it. */
function extractLink(text: string, isInSentence: boolean): string {
  const [address, name] = splitAtFirst(text, '#');
  const firstWord = truncateAt(address, /[\s。，]/);
  const hasProseAfter =
    firstWord !== address &&
    !LINK_SYNTAX.test(text.slice(firstWord.length).replace(WEB_URLS, ''));
  if (name && !hasProseAfter) {
    return `${address}#${extractName(name, isInSentence)}`;
  }
  const link = hasProseAfter ? firstWord : address;
  // On a line of its own, punctuation at the end of a query value is data.
  const endsWithData = link.includes('?') && !isInSentence && !hasProseAfter;
  return endsWithData ? link : trimTrailing(link, PUNCTUATION);
}

/** Stops one match past MAX_SERVER_COUNT, which is enough to refuse the list. */
function findStartIndexes(line: string, startPattern: RegExp): number[] {
  const indexes: number[] = [];
  for (const { index } of line.matchAll(startPattern)) {
    indexes.push(index);
    if (indexes.length > MAX_SERVER_COUNT) {
      break;
    }
  }
  return indexes;
}

function findLinks(line: string, startPattern: RegExp): string[] {
  const startIndexes = findStartIndexes(line, startPattern);
  const hasTextBefore = startIndexes[0] !== 0;
  return startIndexes.map((start, index) => {
    const text = truncateAt(line.slice(start, startIndexes[index + 1]), /\t/);
    const closingQuote = CLOSING_QUOTES[line.charAt(start - 1)];
    if (closingQuote && text.includes(closingQuote)) {
      return extractLink(splitAtFirst(text, closingQuote)[0], false);
    }
    const candidate = hasTextBefore ? truncateAtUnmatchedBracket(text) : text;
    return extractLink(trimTrailing(candidate, LIST_SEPARATOR), hasTextBefore);
  });
}

/** Returns the server links in one line of a list or of a chat message. */
export function findServerLinks(line: string): string[] {
  const text = trimBlanks(line);
  if (COMMENT_START.test(text)) {
    return [];
  }
  const hasOneScheme = text.indexOf('://') === text.lastIndexOf('://');
  const links = findLinks(
    text,
    hasOneScheme ? SERVER_LINK_START : ADJACENT_LINK_START,
  );
  return links.length > 0 ? links : findLinks(text, UNKNOWN_LINK_START);
}

/** Returns the http, https and ssconf URLs in `text` that differ in more than their names. */
export function findSubscriptionUrls(text: string): string[] {
  const urls = [...iterateLinkLines(text.replace(/\r\n?/g, '\n'))].flatMap(
    line => findLinks(trimBlanks(line.text), SUBSCRIPTION_URL_START),
  );
  return [...new Map(urls.map(url => [truncateAt(url, /#/), url])).values()];
}
