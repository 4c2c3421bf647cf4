import { z } from 'zod';

import { strategySettingSchema } from './strategy';

export const SPLIT_MODES = ['off', 'include', 'exclude'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export const APP_MODES = ['off', 'block', 'allow'] as const;
export type AppMode = (typeof APP_MODES)[number];

/** A mode of split tunneling or of Control. Each has its own list of apps. */
export type AppRule =
  { section: 'vpn'; mode: SplitMode } | { section: 'control'; mode: AppMode };

const DNS_PROVIDER_IDS = [
  'cloudflare',
  'google',
  'quad9',
  'controld',
  'adguard',
] as const;
export type DnsProviderId = (typeof DNS_PROVIDER_IDS)[number];

export const DNS_CHOICES = [...DNS_PROVIDER_IDS, 'custom', 'auto'] as const;
export type DnsChoice = (typeof DNS_CHOICES)[number];

export const MAX_REMINDER_MINUTES = 1440;

// Every setting has a default, so data that was stored without it still opens.

/** The package names that each mode other than the selected one keeps. */
const appListsSchema = z.record(z.string(), z.array(z.string())).default({});

const vpnSettingsSchema = z.object({
  autoReconnect: z.boolean().default(true),
  connectAfterRestart: z.boolean().default(false),
  /** Whether VPN home still offers the exact alarm permission. */
  exactAlarmHint: z.boolean().default(true),
  /** Whether VPN home still suggests turning on the system kill switch. */
  killSwitchHint: z.boolean().default(true),
  lanBypass: z.boolean().default(false),
  failover: z.boolean().default(false),
  strategy: strategySettingSchema.prefault({}),
  splitMode: z.enum(SPLIT_MODES).default('off'),
  /** The list of `splitMode`. */
  splitApps: z.array(z.string()).default([]),
  inactiveAppLists: appListsSchema,
  /** Comma-separated addresses or one DoH URL. Empty selects the default. */
  tunnelDns: z.string().default(''),
  reminderMinutes: z.int().min(1).max(MAX_REMINDER_MINUTES).default(10),
});

/** Whether Control is enabled is session state, which the core owns. */
const controlSettingsSchema = z.object({
  dnsProvider: z.enum(DNS_CHOICES).default('cloudflare'),
  /** Comma-separated addresses or one DoH URL. */
  customDns: z.string().default(''),
  appMode: z.enum(APP_MODES).default('off'),
  /** The list of `appMode`. */
  apps: z.array(z.string()).default([]),
  inactiveAppLists: appListsSchema,
});

const preferencesSchema = z.object({
  /** Null follows the phone's language. */
  language: z.string().nullable().default(null),
  firstRunDone: z.boolean().default(false),
  /** Null selects the address that the app was built with. */
  backendUrl: z.string().nullable().default(null),
});

export const settingsSchema = z.object({
  vpn: vpnSettingsSchema.prefault({}),
  control: controlSettingsSchema.prefault({}),
  preferences: preferencesSchema.prefault({}),
});

export type Settings = z.infer<typeof settingsSchema>;
export type VpnSettings = Settings['vpn'];
export type ControlSettings = Settings['control'];
export type Preferences = Settings['preferences'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
