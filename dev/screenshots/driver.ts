import path from 'node:path';
import type { Page } from 'playwright-core';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/theme/tokens';
import { auditPage } from './audit';
import type { Driver } from './scene';

const ANIMATION_SETTLE_MS = 650;
const MAX_PAGE_COUNT = 4;

/** Scrolls the topmost scroll view to page `pageIndex`; false if it did not move. */
function scrollToPage(pageIndex: number): boolean {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
  while (
    element &&
    !(
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight > element.clientHeight
    )
  ) {
    element = element.parentElement;
  }
  if (!element) {
    return false;
  }
  const previousTop = element.scrollTop;
  element.scrollTop = pageIndex * element.clientHeight * 0.8;
  return element.scrollTop - previousTop > 24;
}

export function createDriver(page: Page, outputDirectory: string): Driver {
  const translate: Driver['translate'] = (key, values = {}) =>
    page.evaluate(
      message =>
        homeport.services.i18n.t(message.key, {
          ...message.values,
          defaultValue: message.key,
        }),
      { key, values },
    );

  async function capture(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.evaluate(scrollToPage, 0);
    for (const fault of await auditPage(page)) {
      console.warn(`${path.basename(outputDirectory)}/${name}: ${fault}`);
    }
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const suffix = pageIndex === 0 ? '' : `_${pageIndex + 1}`;
      await page.screenshot({
        path: path.join(outputDirectory, `${name}${suffix}.png`),
      });
      if (!(await page.evaluate(scrollToPage, pageIndex + 1))) {
        break;
      }
    }
    await page.evaluate(scrollToPage, 0);
  }

  let lastPressMs = 0;
  const visible = { visible: true };
  return {
    page,
    translate,
    capture,
    press: async (key, role = 'button') => {
      const name = await translate(key);
      const byLabel = page.getByRole(role, { name, exact: true });
      const byTitle = page
        .getByRole(role)
        .filter({ has: page.getByText(name, { exact: true }) });
      // A quicker press could count as the second half of a double tap.
      await page.waitForTimeout(
        Math.max(0, lastPressMs + DOUBLE_TAP_INTERVAL_MS - Date.now()),
      );
      await byLabel.or(byTitle).last().click();
      lastPressMs = Date.now();
    },
    pressText: text => page.getByText(text).filter(visible).last().click(),
    enterText: async (labelKey, text) =>
      page
        .getByLabel(await translate(labelKey), { exact: true })
        .filter(visible)
        .last()
        .fill(text),
    waitForText: async key =>
      page
        .getByText(await translate(key), { exact: true })
        .filter(visible)
        .last()
        .waitFor(),
    setOptions: changes =>
      page.evaluate(
        options => homeport.simulation.setOptions(options),
        changes,
      ),
    addSampleData: () => page.evaluate(() => homeport.addSampleData()),
  };
}
