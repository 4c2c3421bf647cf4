import { readdirSync } from 'node:fs';
import path from 'node:path';
import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from 'playwright-core';

import { createDriver } from './driver';
import { METRO_URL, startMetro } from './metro';
import type { Scene } from './scene';
import { DEFAULT_VARIANT_NAMES, getVariant } from './variants';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const LOAD_TIMEOUT_MS = 240_000;

async function captureScene(
  browser: Browser,
  sceneName: string,
  variantName: string,
): Promise<void> {
  const { runScene } = (await import(
    path.join(SCENE_DIRECTORY, `${sceneName}.ts`)
  )) as { runScene: Scene };
  const {
    fontScale = 1,
    insets = {},
    ...contextOptions
  } = getVariant(variantName);
  const page = await browser.newPage(contextOptions);
  const driver = createDriver(page, path.join(OUTPUT_DIRECTORY, variantName));
  page.on('pageerror', error =>
    console.error(`${sceneName}: ${error.message}`),
  );
  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // An unanswered socket keeps Fast Refresh from changing a scene midway.
    await page.routeWebSocket(/./, () => {});
    await page.goto(`${METRO_URL}/?fontScale=${fontScale}`, {
      timeout: LOAD_TIMEOUT_MS,
    });
    await page.getByTestId('simulation-label').waitFor();
    await driver.setOptions({ delayScale: 0 });
    await runScene(driver);
  } catch (error) {
    console.error(`scene ${sceneName} failed in variant ${variantName}`, error);
    await driver.capture(`${sceneName}-failed`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

/** Usage: npm run screenshots -- [SCENE...] [--variant NAME]... */
async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      variant: {
        type: 'string',
        multiple: true,
        default: DEFAULT_VARIANT_NAMES,
      },
    },
  });
  const sceneNames =
    positionals.length > 0
      ? positionals
      : readdirSync(SCENE_DIRECTORY).map(file => path.parse(file).name);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
  const stopMetro = await startMetro();
  try {
    for (const variantName of values.variant) {
      for (const sceneName of sceneNames) {
        await captureScene(browser, sceneName, variantName);
      }
    }
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    stopMetro();
  }
}

void captureScreenshots();
