import type { TFunction } from 'i18next';

import { APP_NAME, APP_PACKAGE_NAME } from '../../constants/app';
import { DEFAULT_TUNNEL_PROVIDER_IDS } from '../../constants/dnsProviders';
import type {
  DnsProvider,
  ExpiryReminder,
  Resolver,
  SessionProfile,
  SystemText,
} from '../../types/profile';
import type { Server } from '../../types/server';
import type { SessionMode } from '../../types/session';
import type { ControlSettings, Settings } from '../../types/settings';
import { getReminderTimeMs } from '../expiry';
import { createFormatter } from '../format/formatter';
import { parseResolverInput } from '../settings/resolverInput';

export interface ProfileInput {
  mode: SessionMode;
  server: Server | null;
  failoverServers: Server[];
  settings: Settings;
  dnsProviders: DnsProvider[];
  backendUrl: string;
  nowMs: number;
  language: string;
  t: TFunction;
}

/** The tunnel already encrypts these queries, so the default needs no DoH. */
export function getTunnelResolvers(
  tunnelDns: string,
  dnsProviders: DnsProvider[],
): Resolver[] {
  const customResolver = parseResolverInput(tunnelDns);
  if (customResolver) {
    return [customResolver];
  }
  return dnsProviders
    .filter(({ id }) => DEFAULT_TUNNEL_PROVIDER_IDS.includes(id))
    .map(({ id, addresses }) => ({ id, addresses }));
}

function getControlResolvers(
  { dnsProvider, customDns }: ControlSettings,
  dnsProviders: DnsProvider[],
): Resolver[] {
  if (dnsProvider === 'custom') {
    const customResolver = parseResolverInput(customDns);
    return customResolver ? [customResolver] : [];
  }
  return dnsProviders
    .filter(({ id }) => dnsProvider === 'auto' || id === dnsProvider)
    .map(({ name, ...resolver }) => resolver);
}

function buildReminder({
  server,
  settings,
  nowMs,
  language,
  t,
}: ProfileInput): ExpiryReminder | null {
  if (!server?.expiresAt || Date.parse(server.expiresAt) <= nowMs) {
    return null;
  }
  const time = createFormatter(language, t).formatDateTime(server.expiresAt);
  return {
    timeMs: getReminderTimeMs(server.expiresAt, settings.vpn.reminderMinutes),
    title: t('reminder.title'),
    body: t('reminder.body', { name: server.name, time }),
    channelName: t('vpnSettings.reminder'),
  };
}

function buildSystemText(t: TFunction): SystemText {
  return {
    appName: APP_NAME,
    channelName: t('system.channelName'),
    disconnected: t('vpn.states.disconnected'),
    connecting: t('vpn.states.connecting'),
    connected: t('vpn.states.connected'),
    reconnecting: t('vpn.states.reconnecting'),
    error: t('vpn.states.error'),
    trafficBlocked: t('vpn.trafficBlocked'),
    connectionFrozen: t('system.connectionFrozen'),
    confirmFingerprint: t('system.confirmFingerprint'),
    failedOver: t('system.failedOver'),
    controlOn: t('control.on'),
    controlSummary: t('system.controlSummary'),
    disconnect: t('vpn.disconnect'),
    retry: t('common.retry'),
    turnOff: t('system.turnOff'),
    online: t('system.online'),
    offline: t('system.offline'),
  };
}

export function buildProfile(input: ProfileInput): SessionProfile {
  const { server, dnsProviders } = input;
  const { vpn, control } = input.settings;
  return {
    formatVersion: 1,
    mode: input.mode,
    tunnel: server && {
      server,
      failoverServers: vpn.failover ? input.failoverServers : [],
      autoReconnect: vpn.autoReconnect,
      lanBypass: vpn.lanBypass,
      splitMode: vpn.splitMode,
      splitApps: vpn.splitApps,
      resolvers: getTunnelResolvers(vpn.tunnelDns, dnsProviders),
      reminder: buildReminder(input),
    },
    control: {
      resolvers: getControlResolvers(control, dnsProviders),
      appMode: control.appMode,
      apps: control.apps,
    },
    appPackageName: APP_PACKAGE_NAME,
    backendUrl: input.backendUrl,
    text: buildSystemText(input.t),
  };
}
