import type { Page } from 'playwright-core';

import type { SimulationOptions } from '../fakes/simulation';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the dev entry by translation key, so a scene works in any language. */
export interface Driver {
  /** `page.evaluate` reaches the global `homeport` of dev/DevApp.tsx. */
  page: Page;
  translate: (key: string, values?: Record<string, unknown>) => Promise<string>;
  press: (key: string, role?: Role) => Promise<void>;
  /** Presses a control by text that is not translated, such as a server name. */
  pressText: (text: string) => Promise<void>;
  enterText: (labelKey: string, text: string) => Promise<void>;
  waitForText: (key: string) => Promise<void>;
  setOptions: (changes: Partial<SimulationOptions>) => Promise<void>;
  addSampleData: () => Promise<void>;
  /** Saves the viewport as NAME.png, and further pages of a screen that scrolls. */
  capture: (name: string) => Promise<void>;
}

/** Starts on a fresh install, without simulated delays. */
export type Scene = (driver: Driver) => Promise<void>;
