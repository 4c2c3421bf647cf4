import type { Rule, RuleText } from '../../types/routing';

export const EXACT_PREFIX = 'full:';
export const KEYWORD_PREFIX = 'keyword:';
export const COUNTRY_PREFIX = 'geoip:';

export function formatRuleText(rules: readonly Rule[]): RuleText {
  return rules.map(({ route, target }) => `${route} ${target}`).join('\n');
}

export function splitRuleText(text: RuleText): string[] {
  return text === '' ? [] : text.split('\n');
}

export function isDirectLine(line: string): boolean {
  return line.startsWith('direct ');
}
