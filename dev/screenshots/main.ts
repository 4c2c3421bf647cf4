import { readdirSync } from 'node:fs';
import path from 'node:path';
import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import {
  type Browser,
  type BrowserContextOptions,
  chromium,
} from 'playwright-core';

import { createDriver } from './driver';
import { METRO_URL, startMetro } from './metro';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const LOAD_TIMEOUT_MS = 240_000;

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS: Record<string, BrowserContextOptions> = {
  dark: { colorScheme: 'dark', locale: 'en-US', viewport: PHONE },
  light: { colorScheme: 'light', locale: 'en-US', viewport: PHONE },
  de: { colorScheme: 'light', locale: 'de-DE', viewport: SMALL_PHONE },
  fa: { colorScheme: 'dark', locale: 'fa-IR', viewport: SMALL_PHONE },
  zh: { colorScheme: 'dark', locale: 'zh-CN', viewport: SMALL_PHONE },
};

async function captureScene(
  browser: Browser,
  sceneName: string,
  variantName: string,
): Promise<void> {
  const { runScene } = (await import(
    path.join(SCENE_DIRECTORY, `${sceneName}.ts`)
  )) as { runScene: Scene };
  const page = await browser.newPage(VARIANTS[variantName]);
  const driver = createDriver(page, path.join(OUTPUT_DIRECTORY, variantName));
  page.on('pageerror', error =>
    console.error(`${sceneName}: ${error.message}`),
  );
  try {
    // An unanswered socket keeps Fast Refresh from changing a scene midway.
    await page.routeWebSocket(/./, () => {});
    await page.goto(METRO_URL, { timeout: LOAD_TIMEOUT_MS });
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
        default: Object.keys(VARIANTS),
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
