import { decodeLongBase64 } from '../encoding';
import { exceedsByteLimit, MAX_BODY_BYTES, MAX_SERVER_COUNT } from '../limits';
import type { HeaderList } from '../metadata';
import type { ProgressOptions } from '../../batches';
import { trimBlanks } from '../text';
import type { BodyContent } from '../types';
import { readClashBody } from './clashBody';
import { readJsonBody } from './jsonBody';
import { readLinkLines } from './linkLines';

const FIRST_CONTENT_LINE = /^[ \t]*(?!#|\/\/)\S/m;
const TITLE_LINE = /^(?![<[{#/]|.*:\/\/).*[\r\n]/;
const NO_BREAK_SPACE = '\u00a0';
const MARKDOWN_FENCES = /^```\w{0,10}$/gm;
const COMMENT_HEADERS = /^[ \t]*(?:#|\/\/) *([\w-]+) *:(.*)$/gm;
/** A panel's web page can quote links, and is still no subscription. */
const HTML_START = /^<(!|\?xml|(html|head|body|meta|script|title|div|h1)\b)/i;

export interface Body extends BodyContent {
  /** The headers that the body states in its leading comment lines. */
  headers: HeaderList;
}

function splitLeadingComments(body: string): {
  headers: HeaderList;
  text: string;
} {
  const text = trimBlanks(body)
    .replace(/\r\n?/g, '\n')
    .replaceAll(NO_BREAK_SPACE, ' ')
    .replace(MARKDOWN_FENCES, '');
  const start = FIRST_CONTENT_LINE.exec(text)?.index ?? text.length;
  const matches = text.slice(0, start).matchAll(COMMENT_HEADERS);
  return {
    headers: Array.from(matches, ([, name = '', value = '']) => [name, value]),
    text: trimBlanks(text.slice(start)),
  };
}

async function readPlainContent(
  text: string,
  signal?: AbortSignal,
): Promise<BodyContent | null> {
  if (text === '') {
    return { entries: [] };
  }
  if (HTML_START.test(text)) {
    return null;
  }
  return (
    readJsonBody(text) ?? readClashBody(text) ?? readLinkLines(text, signal)
  );
}

async function detectBody(
  body: string,
  options: ProgressOptions,
): Promise<Body> {
  const outer = splitLeadingComments(body);
  // Every plain format holds a character outside the base64 alphabets.
  const decodedBody = await decodeLongBase64(outer.text, options);
  const inner = decodedBody === null ? null : splitLeadingComments(decodedBody);
  const content = await readPlainContent((inner ?? outer).text, options.signal);
  return {
    ...(content ?? { entries: [], error: 'not_a_subscription' }),
    headers: [...(inner?.headers ?? []), ...outer.headers],
  };
}

/** Retries without the first line, which in a saved file can be a title. */
async function detectTitledBody(
  body: string,
  options: ProgressOptions,
): Promise<Body> {
  const text = trimBlanks(body);
  const remainder = text.replace(TITLE_LINE, '');
  // Under a title, a JSON array would be read as lines, with its escapes undecoded.
  const isJsonArray = /^\s*\[\s*"/.test(remainder);
  const content = await detectBody(isJsonArray ? remainder : text, options);
  if (content.error !== 'not_a_subscription' || remainder === text) {
    return content;
  }
  const untitledContent = await detectBody(remainder, options);
  return untitledContent.entries.length > 0 ? untitledContent : content;
}

/**
 * Detects the format of `body` from its content, and applies the size limits.
 * Only a base64 body reports progress.
 */
export async function readBody(
  body: string,
  options: ProgressOptions,
): Promise<Body> {
  if (exceedsByteLimit(body, MAX_BODY_BYTES)) {
    return { headers: [], entries: [], error: 'body_too_large' };
  }
  const content = await detectTitledBody(body, options);
  return content.entries.length > MAX_SERVER_COUNT
    ? { ...content, entries: [], error: 'too_many_servers' }
    : content;
}
