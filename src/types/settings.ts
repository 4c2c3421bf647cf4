export const SPLIT_MODES = ['off', 'include', 'exclude'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export const APP_MODES = ['off', 'block', 'allow'] as const;
export type AppMode = (typeof APP_MODES)[number];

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

export interface VpnSettings {
  autoReconnect: boolean;
  /** Whether VPN home still suggests turning on the system kill switch. */
  killSwitchHint: boolean;
  lanBypass: boolean;
  failover: boolean;
  splitMode: SplitMode;
  splitApps: string[];
  /** Comma-separated addresses or one DoH URL. Empty selects the default. */
  tunnelDns: string;
  reminderMinutes: number;
}

/** Whether Control is enabled is session state, which the core owns. */
export interface ControlSettings {
  dnsProvider: DnsChoice;
  /** Comma-separated addresses or one DoH URL. */
  customDns: string;
  appMode: AppMode;
  apps: string[];
}

export interface Preferences {
  /** Null follows the phone's language. */
  language: string | null;
  firstRunDone: boolean;
  /** Null selects the address that the app was built with. */
  backendUrl: string | null;
}

export interface Settings {
  vpn: VpnSettings;
  control: ControlSettings;
  preferences: Preferences;
}
