import type { AcceptedRules, RuleText } from '../../types/routing';
import { isDirectLine, splitRuleText } from './ruleText';

/** Returns the number of direct rules in `offered` that `accepted` lacks. */
export function countAddedRules(accepted: RuleText, offered: RuleText): number {
  const acceptedLines = new Set(splitRuleText(accepted));
  return splitRuleText(offered).filter(
    line => isDirectLine(line) && !acceptedLines.has(line),
  ).length;
}

function getDistinctLines(text: RuleText): string[] {
  return [...new Set(splitRuleText(text))];
}

/** Returns whether an exception no longer precedes a direct rule that it preceded. */
function hasLostException(accepted: RuleText, offered: RuleText): boolean {
  const offeredIndexes = new Map(
    getDistinctLines(offered).map((line, index) => [line, index]),
  );
  let lastExceptionIndex = -1;
  for (const line of getDistinctLines(accepted)) {
    const index = offeredIndexes.get(line) ?? Infinity;
    if (!isDirectLine(line)) {
      lastExceptionIndex = Math.max(lastExceptionIndex, index);
    } else if (lastExceptionIndex > index) {
      return true;
    }
  }
  return false;
}

function removeWithdrawnRules(accepted: RuleText, offered: RuleText): RuleText {
  const offeredLines = new Set(splitRuleText(offered));
  return splitRuleText(accepted)
    .filter(line => !isDirectLine(line) || offeredLines.has(line))
    .join('\n');
}

/**
 * Returns the rules that apply after a refresh. They follow `offered` unless it
 * could send more traffic direct, which needs the user's agreement again.
 */
export function refreshAcceptedRules(
  accepted: AcceptedRules,
  offered: RuleText,
  generateId: () => string,
): AcceptedRules {
  const needsAgreement =
    countAddedRules(accepted.rules, offered) > 0 ||
    hasLostException(accepted.rules, offered);
  const rules = needsAgreement
    ? removeWithdrawnRules(accepted.rules, offered)
    : offered;
  return rules === accepted.rules
    ? accepted
    : { revision: generateId(), rules };
}
