import type { ProgressOptions } from '../../batches';
import { decodeLongBase64 } from '../../encoding';
import { mapChunks } from '../../splitText';
import { countLineBreaks, exceedsByteLimit, trimBlanks } from '../../text';
import { checkServerCount, LimitError, MAX_BODY_BYTES } from '../limits';
import type { HeaderList } from '../metadata';
import type { BodyContent } from '../types';
import { listBase64BlockEntries } from './base64Blocks';
import { readClashBody } from './clashBody';
import { readJsonBody } from './jsonBody';
import { listLinkEntries } from './linkLines';
import { readOutlineBody } from './outline';
import { listWgQuickEntries } from './wireGuard';

const FIRST_CONTENT_LINE = /^[ \t]*(?!#|\/\/)\S/m;
const TITLE_LINE = /^(\n*)(?![<[{#/\n]|.*:\/\/).*(?=\n)/;
const NO_BREAK_SPACE = '\u00a0';
const MARKDOWN_FENCES = /^```\w{0,10}$/gm;
const COMMENT_HEADERS = /^[ \t]*(?:#|\/\/) *([\w-]+) *:(.*)$/gm;
const MAX_COMMENT_HEADERS_LENGTH = 1_000_000;
/** A panel's web page can quote links, and is still no subscription. */
const HTML_START = /^<(!|\?xml|(html|head|body|meta|script|title|div|h1)\b)/i;

export interface Body extends BodyContent {
  /** The headers that the body states in its leading comment lines. */
  headers: HeaderList;
}

/** Keeps the number of each line. */
function normalizeDocument(body: string): string {
  const text = mapChunks(body, (chunk, nextChunk) => {
    const endsInsideCrlf = chunk.endsWith('\r') && nextChunk?.startsWith('\n');
    return (endsInsideCrlf ? chunk.slice(0, -1) : chunk)
      .split(/\r\n?/)
      .join('\n')
      .split(NO_BREAK_SPACE)
      .join(' ');
  });
  const content = trimBlanks(text);
  const blankLineCount = countLineBreaks(
    text.slice(0, text.indexOf(content.charAt(0))),
  );
  return '\n'.repeat(blankLineCount) + content.replace(MARKDOWN_FENCES, '');
}

function splitLeadingComments(document: string): {
  headers: HeaderList;
  text: string;
} {
  const start = FIRST_CONTENT_LINE.exec(document)?.index ?? document.length;
  const matches = document
    .slice(0, Math.min(start, MAX_COMMENT_HEADERS_LENGTH))
    .matchAll(COMMENT_HEADERS);
  return {
    headers: Array.from(matches, ([, name = '', value = '']) => [name, value]),
    text: trimBlanks(document.slice(start)),
  };
}

async function readPlainBody(
  document: string,
  options: ProgressOptions,
): Promise<Body> {
  const { headers, text } = splitLeadingComments(document);
  const content = HTML_START.test(text)
    ? null
    : (readJsonBody(text) ??
      (await readClashBody(document, options)) ??
      readOutlineBody(text) ??
      (await readTextBody(document, options.signal)));
  const error = text === '' ? undefined : 'not_a_subscription';
  return { headers, ...(content ?? { entries: [], error }) };
}

/** Reads wg-quick configurations, links and base64 lists, which one message can hold together. */
async function readTextBody(
  document: string,
  signal?: AbortSignal,
): Promise<BodyContent | null> {
  const entries = listWgQuickEntries(document).concat(
    await listLinkEntries(document, signal),
    await listBase64BlockEntries(document, signal),
  );
  return entries.length > 0 ? { entries } : null;
}

async function detectBody(
  document: string,
  options: ProgressOptions,
): Promise<Body> {
  const outer = splitLeadingComments(document);
  // Every plain format holds a character outside the base64 alphabets.
  const decodedBody = await decodeLongBase64(outer.text, options);
  if (!decodedBody) {
    return readPlainBody(document, options);
  }
  const inner = await readPlainBody(normalizeDocument(decodedBody), {
    signal: options.signal,
  });
  // Words below a line of hashtags and links are valid base64 too.
  return inner.error === 'not_a_subscription'
    ? readPlainBody(document, { signal: options.signal })
    : { ...inner, headers: [...inner.headers, ...outer.headers] };
}

/** Retries without the first line, which in a saved file can be a title. */
async function detectTitledBody(
  document: string,
  options: ProgressOptions,
): Promise<Body> {
  const remainder = document.replace(TITLE_LINE, '$1');
  // Under a title, JSON would be read as lines, with its escapes undecoded.
  const isJson = /^\s*(\[\s*)?[[{]\s*"/.test(remainder);
  const content = await detectBody(isJson ? remainder : document, options);
  if (content.error !== 'not_a_subscription' || remainder === document) {
    return content;
  }
  const untitledContent = await detectBody(remainder, options);
  return untitledContent.entries.length > 0 ? untitledContent : content;
}

/**
 * Detects the format of `body` from its content, and applies the size limits.
 * Only base64 and YAML report progress.
 */
export async function readBody(
  body: string,
  options: ProgressOptions,
): Promise<Body> {
  try {
    if (exceedsByteLimit(body, MAX_BODY_BYTES)) {
      throw new LimitError('body_too_large');
    }
    const content = await detectTitledBody(normalizeDocument(body), options);
    checkServerCount(content.entries);
    return content;
  } catch (error) {
    if (error instanceof LimitError) {
      return { headers: [], entries: [], error: error.code };
    }
    throw error;
  }
}
