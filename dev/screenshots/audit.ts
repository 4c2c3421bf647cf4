import type { Page } from 'playwright-core';

import { MIN_TARGET_SIZE } from '../../src/theme/tokens';

// Each find function runs in the page, so it can reference only its parameters.

function findTargetFaults(elements: HTMLElement[], minSize: number): string[] {
  return elements.flatMap(element => {
    const name = element.ariaLabel ?? element.innerText.trim();
    const { offsetWidth, offsetHeight } = element;
    return [
      Math.min(offsetWidth, offsetHeight) < minSize &&
        `target is ${offsetWidth}x${offsetHeight}`,
      !element.matches('[role], input, textarea') && 'no role',
      !/[\p{L}\p{N}]/u.test(name) && 'no name',
      name.includes('.') &&
        homeport.services.i18n.exists(name) &&
        'name is a translation key',
    ].flatMap(fault => (fault ? [`${fault}: ${JSON.stringify(name)}`] : []));
  });
}

function findOverflowingTexts(elements: HTMLElement[]): string[] {
  return elements
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      const fontSize = parseFloat(getComputedStyle(element).fontSize);
      const parent = element.parentElement ?? element;
      const { paddingLeft, paddingRight } = getComputedStyle(parent);
      const availableWidth =
        parent.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      return (
        // CSS lets a long word exceed its parent; Android breaks the word.
        element.offsetWidth > availableWidth + 1 ||
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + fontSize / 2 ||
        left < 0 ||
        right > innerWidth + 1
      );
    })
    .map(element => `text overflows: ${JSON.stringify(element.innerText)}`);
}

function findClippedPlaceholders(inputs: HTMLInputElement[]): string[] {
  const context = document.createElement('canvas').getContext('2d')!;
  return inputs
    .filter(input => {
      const { font, paddingLeft } = getComputedStyle(input);
      context.font = font;
      const { width } = context.measureText(input.placeholder);
      return width > input.clientWidth - 2 * parseFloat(paddingLeft);
    })
    .map(input => `placeholder is clipped: "${input.placeholder}"`);
}

/** Addresses, and scripts that wrap between any two characters, are exempt. */
function findBrokenWords(elements: HTMLElement[]): string[] {
  const wordPattern =
    /(?<=^|[\s-])[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Arab}\p{sc=Deva}]+(?=[.,:?]?(?:$|[\s-]))/gu;
  return elements
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .flatMap(node =>
      [...(node.textContent ?? '').matchAll(wordPattern)].filter(match => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const tops = [...range.getClientRects()].map(({ top }) => top);
        return Math.max(...tops) - Math.min(...tops) > 8;
      }),
    )
    .map(([word]) => `word wraps: "${word}"`);
}

/** Returns the accessibility and layout faults of the visible screen. */
export async function auditPage(page: Page): Promise<string[]> {
  const isExposed = ':visible:not([aria-hidden=true], [aria-hidden=true] *)';
  // Empty elements are scrims and focus traps. The simulation label has hitSlop.
  const targets = page.locator(
    `:is([tabindex="0"]:not(:empty), button, input, textarea):not([data-testid=simulation-label])${isExposed}`,
  );
  const texts = page.locator(`[dir=auto]:not(input, textarea)${isExposed}`);
  const inputs = page.locator(`input:placeholder-shown${isExposed}`);
  const faults = await Promise.all([
    targets.evaluateAll(findTargetFaults, MIN_TARGET_SIZE),
    texts.evaluateAll(findOverflowingTexts),
    texts.evaluateAll(findBrokenWords),
    inputs.evaluateAll(findClippedPlaceholders),
  ]);
  return [...new Set(faults.flat())];
}
