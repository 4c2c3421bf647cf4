import type { Rule, RuleRoute } from '../../types/routing';
import { processInBatches, type ProgressOptions } from '../batches';
import { removeInvisibleMarks } from '../invisibleMarks';
import { LIST_SEPARATOR, truncateAt } from '../text';
import { isClashRule, parseClashRule } from './clashRule';
import { isGenericDomain } from './countries';
import { MAX_LIST_RULE_COUNT } from './limits';
import {
  hasWildcardLabel,
  isPlainDomain,
  isTopLevelDomain,
  parseExactTarget,
  parsePrefixedTarget,
  parseTarget,
} from './targets';

const LINES_PER_BATCH = 500;
/** Leaves room for a comment between each two rules. */
const MAX_LINE_COUNT = 2 * MAX_LIST_RULE_COUNT;
/** A line is parsed without yielding, so a longer one is skipped. */
const MAX_LINE_LENGTH = 50_000;
const COMMENT = /^[!;].*|(?:^|\s)(?:#|\/\/).*/;
/** As in V2Ray's `a.example:@ads,@cn`. After a Clash rule's comma, `@name` is its policy. */
const ATTRIBUTES = /(?<![\s:,])[\s:]+@[\w!-]+(?:[\s:,]@[\w!-]+){0,7}$/;
/** The forms in which an ad blocker and dnsmasq name a domain with its subdomains. */
const WRAPPED_DOMAIN =
  /^\|\|([\w.-]+)\^?$|^(?:server|address|local|ipset|nftset)=\/([\w.-]+)\/[^/]*$/;
/** In markup and in a JSON object, a line's meaning depends on the lines around it. */
const DOCUMENT_START = /^(?:<|(?:\[\s*)?\{)/;
const PROFILE_KEY = /^(?:proxies|proxy-groups|dns):/m;
const TOP_LEVEL_KEY = /[\r\n][^\s#-]/;
const SPACED_NETMASK = /^([\d.]+)\s+(?=255\.[\d.]+$)/;
const YAML_STRUCTURE = /^(?:payload:|rules:|---)$/;
const LIST_MARKER = /^(?:[-*•]|\d+[.)])\s+/;
const QUOTES = /["'“”«»]/g;
const SPACED_RANGE_DASH = /([\da-f:]) ?[-–] ?(?=\d+\.\d+\.\d+\.\d+$)/i;
const HOSTS_ADDRESS = /^(?:\d+(?:\.\d+){3}|[\da-f]*:[\da-f]*:[\w:%]*)$/i;
/** The names that a hosts file gives to the machine itself. */
const HOSTS_OWN_NAME = /^(?:[^.]+|localhost\.localdomain|0\.0\.0\.0)$/;
const HOSTS_OWN_ADDRESS = /^(?:127\.|0\.|255\.|::|f[ef])/i;
/** An ad blocker's rule for a part of a site, such as `a.example##.ad`. */
const PARTIAL_SITE_FILTER = /^(?!https?:\/\/)[^/?#]*[a-z](?:[?#]|\/\D)/i;

export interface RuleSource {
  text: string;
  /** The route of the entries that state none. */
  route: RuleRoute;
  /** In typed text, `a.example/page` means that site. A list skips it. */
  isTyped: boolean;
}

export interface ParsedRules {
  /** One rule per target. */
  rules: Rule[];
  /** Parsing stopped, because the text has too many rules or lines. */
  isTruncated?: boolean;
  /** The lines that were not understood. */
  skippedCount: number;
  firstSkippedLine?: string;
}

/** A bare word is a top-level domain only if it is a known one, alone on its line. */
function parseEntry(entry: string, isAlone: boolean): string[] {
  return parseTarget(entry).filter(
    target =>
      !isTopLevelDomain(target) ||
      hasWildcardLabel(entry) ||
      (isAlone && !isGenericDomain(target)),
  );
}

/** Only a list that the user imported as Direct may send traffic direct. */
function getPolicyRoute(policy: string, source: RuleSource): RuleRoute {
  if (
    /^direct$/i.test(policy) &&
    (source.isTyped || source.route === 'direct')
  ) {
    return 'direct';
  }
  return /^reject/i.test(policy) ? 'block' : 'server';
}

/** Returns the targets of each entry on a line of a plain list or a hosts file. */
function parseEntries(line: string, isTyped: boolean): string[][] {
  const isUrl = line.includes('://') && !/\s/.test(line);
  const entries = isUrl
    ? line.split(/[,;](?=https?:)/)
    : line
        .replace(SPACED_RANGE_DASH, '$1-')
        .replace(SPACED_NETMASK, '$1/')
        .split(LIST_SEPARATOR)
        .filter(Boolean);
  const [first = '', ...others] = entries;
  const names = others.filter(name => !HOSTS_OWN_NAME.test(name));
  const isHostsLine =
    others.length > 0 &&
    HOSTS_ADDRESS.test(first) &&
    !/[,;/]/.test(line) &&
    others.every(name => name === first || !HOSTS_ADDRESS.test(name));
  if (isHostsLine) {
    const isUnderstood = names.length > 0 || HOSTS_OWN_ADDRESS.test(first);
    return isUnderstood ? names.map(parseExactTarget) : [[]];
  }
  return entries.map(entry =>
    !isTyped && PARTIAL_SITE_FILTER.test(entry)
      ? []
      : (parsePrefixedTarget(entry) ?? parseEntry(entry, entries.length === 1)),
  );
}

/** Returns null when `rawLine` is not understood, and no rule for a comment. */
function parseLine(rawLine: string, source: RuleSource): Rule[] | null {
  const { route, isTyped } = source;
  if (rawLine.length > MAX_LINE_LENGTH) {
    return null;
  }
  if (isPlainDomain(rawLine)) {
    return [{ route, target: rawLine }];
  }
  const line = removeInvisibleMarks(rawLine)
    .trim()
    .replace(COMMENT, '')
    .replace(LIST_MARKER, '')
    .replace(QUOTES, '')
    .trim()
    .replace(ATTRIBUTES, '')
    .replace(WRAPPED_DOMAIN, '$1$2');
  if (YAML_STRUCTURE.test(line)) {
    return [];
  }
  const clashRule = isClashRule(line) ? parseClashRule(line) : null;
  const entries = clashRule ? [clashRule.targets] : parseEntries(line, isTyped);
  const lineRoute = clashRule?.policy
    ? getPolicyRoute(clashRule.policy, source)
    : route;
  return entries.every(targets => targets.length > 0)
    ? entries.flat().map(target => ({ route: lineRoute, target }))
    : null;
}

/** Returns the part of `text` in which each line is a rule, or null without one. */
function extractRuleSection(text: string): string | null {
  if (!PROFILE_KEY.test(text)) {
    return DOCUMENT_START.test(text) ? null : text;
  }
  const start = text.search(/^rules:/m);
  return start < 0 ? null : truncateAt(text.slice(start), TOP_LEVEL_KEY);
}

/**
 * Parses domains, URLs, addresses, ranges, a hosts file or a Clash rule list. Of
 * several lines for one target the first wins. It yields to the event loop.
 */
export async function parseRules(
  source: RuleSource,
  options: ProgressOptions = {},
): Promise<ParsedRules> {
  const parsed: ParsedRules = { rules: [], skippedCount: 0 };
  const targets = new Set<string>();

  function addLine(line: string): void {
    const rules = parsed.isTruncated ? [] : parseLine(line, source);
    if (!rules) {
      parsed.skippedCount += 1;
      parsed.firstSkippedLine ??= line.trim();
    }
    for (const rule of rules ?? []) {
      if (!targets.has(rule.target)) {
        targets.add(rule.target);
        parsed.rules.push(rule);
      }
    }
    if (targets.size > MAX_LIST_RULE_COUNT) {
      parsed.isTruncated = true;
    }
  }

  const text = source.text.trimStart();
  const section = extractRuleSection(text);
  if (section === null) {
    const firstSkippedLine = truncateAt(text, /[\r\n]/);
    return { rules: [], skippedCount: 1, firstSkippedLine };
  }
  const lines = section.split(/[\r\n]+/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    return { ...parsed, isTruncated: true };
  }
  await processInBatches(lines, LINES_PER_BATCH, addLine, options);
  return parsed;
}
