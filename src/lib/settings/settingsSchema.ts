import { z } from 'zod';

import {
  APP_MODES,
  DNS_CHOICES,
  type Settings,
  SPLIT_MODES,
} from '../../types/settings';

export const MAX_REMINDER_MINUTES = 1440;

export const DEFAULT_SETTINGS: Settings = {
  vpn: {
    autoReconnect: true,
    killSwitchHint: true,
    lanBypass: false,
    failover: false,
    splitMode: 'off',
    splitApps: [],
    tunnelDns: '',
    reminderMinutes: 10,
  },
  control: {
    dnsProvider: 'cloudflare',
    customDns: '',
    appMode: 'off',
    apps: [],
  },
  preferences: { language: null, firstRunDone: false, backendUrl: null },
};

export const settingsSchema: z.ZodType<Settings> = z.object({
  vpn: z.object({
    autoReconnect: z.boolean(),
    killSwitchHint: z.boolean(),
    lanBypass: z.boolean(),
    failover: z.boolean(),
    splitMode: z.enum(SPLIT_MODES),
    splitApps: z.array(z.string()),
    tunnelDns: z.string(),
    reminderMinutes: z.int().min(1).max(MAX_REMINDER_MINUTES),
  }),
  control: z.object({
    dnsProvider: z.enum(DNS_CHOICES),
    customDns: z.string(),
    appMode: z.enum(APP_MODES),
    apps: z.array(z.string()),
  }),
  preferences: z.object({
    language: z.string().nullable(),
    firstRunDone: z.boolean(),
    backendUrl: z.string().nullable(),
  }),
});
