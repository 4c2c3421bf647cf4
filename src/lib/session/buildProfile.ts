import type { TFunction } from 'i18next';

import { APP_NAME, APP_PACKAGE_NAME } from '../../constants/app';
import { DEFAULT_TUNNEL_PROVIDER_IDS } from '../../constants/dnsProviders';
import type {
  DnsProvider,
  ExpiryReminder,
  ProbeHost,
  Resolver,
  SessionProfile,
  SystemText,
} from '../../types/profile';
import type { Server } from '../../types/server';
import type { SessionMode } from '../../types/session';
import type { ControlSettings, Settings } from '../../types/settings';
import { getReminderTimeMs } from '../expiry';
import { createFormatter } from '../format/formatter';
import { isUnconfirmedUnencrypted } from '../servers/encryption';
import { parseResolverInput } from '../settings/resolverInput';
import { getServerProblem } from '../validation/serverProblem';

/** The core replaces it with the name of the active server. */
const SERVER_NAME_PLACEHOLDER = '{{name}}';

export interface ProfileInput {
  mode: SessionMode;
  server: Server | null;
  failoverServers: Server[];
  isAutomatic?: boolean;
  settings: Settings;
  routingRevision?: string;
  dnsProviders: DnsProvider[];
  probeHosts?: ProbeHost[];
  backendUrl: string;
  language: string;
  t: TFunction;
}

/** The core reaches the default by TCP, DoH or UDP, whichever the server passes. */
export function getTunnelResolvers(
  tunnelDns: string,
  dnsProviders: DnsProvider[],
): Resolver[] {
  const defaultResolvers = dnsProviders
    .filter(({ id }) => DEFAULT_TUNNEL_PROVIDER_IDS.includes(id))
    .map(({ name, ...resolver }) => resolver);
  const customResolver = parseResolverInput(tunnelDns);
  return customResolver
    ? [{ ...customResolver, bootstrapResolvers: defaultResolvers }]
    : defaultResolvers;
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

function buildReminder(
  expiresAt: string,
  { settings, language, t }: ProfileInput,
): ExpiryReminder {
  const time = createFormatter(language, t).formatDateTime(expiresAt);
  return {
    timeMs: getReminderTimeMs(expiresAt, settings.vpn.reminderMinutes),
    expiryTimeMs: Date.parse(expiresAt),
    title: t('reminder.title'),
    body: t('reminder.body', { name: SERVER_NAME_PLACEHOLDER, time }),
    channelName: t('vpnSettings.reminder'),
  };
}

function buildReminders(
  servers: Server[],
  input: ProfileInput,
): Record<string, ExpiryReminder> {
  const expiries = new Set(servers.map(({ expiresAt }) => expiresAt ?? ''));
  return Object.fromEntries(
    [...expiries]
      .filter(expiresAt => Number.isFinite(Date.parse(expiresAt)))
      .map(expiresAt => [expiresAt, buildReminder(expiresAt, input)]),
  );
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
    trafficHeld: t('vpn.trafficHeld'),
    limited: t('vpn.states.limited'),
    controlLimited: t('control.limited'),
    limitedCauses: {
      no_network: t('failure.causes.no_network'),
      captive_portal: t('failure.causes.captive_portal'),
      plan_expired: t('failure.causes.plan_expired'),
      server_offline: t('system.serverOffline'),
      tunnel_dns_failed: t('system.tunnelDnsFailed'),
      clock_incorrect: t('system.clockIncorrect'),
      resolver_failed: t('system.resolverFailed'),
    },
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
  const { dnsProviders } = input;
  const server =
    input.server && isUnconfirmedUnencrypted(input.server)
      ? null
      : input.server;
  const { vpn, control } = input.settings;
  return {
    formatVersion: 1,
    mode: input.mode,
    tunnel: server && {
      server: {
        ...server,
        unsupportedFeature: getServerProblem(server).unsupportedFeature,
      },
      failoverServers: input.failoverServers,
      isAutomatic: input.isAutomatic,
      autoReconnect: vpn.autoReconnect,
      lanBypass: vpn.lanBypass,
      splitMode: vpn.splitMode,
      splitApps: vpn.splitApps,
      resolvers: getTunnelResolvers(vpn.tunnelDns, dnsProviders),
      probeHosts: input.probeHosts,
      reminders: buildReminders([server, ...input.failoverServers], input),
      strategy: vpn.strategy,
    },
    control: {
      resolvers: getControlResolvers(control, dnsProviders),
      appMode: control.appMode,
      apps: control.apps,
    },
    routingRevision: input.routingRevision || undefined,
    connectAfterRestart: vpn.connectAfterRestart,
    appPackageName: APP_PACKAGE_NAME,
    backendUrl: input.backendUrl,
    text: buildSystemText(input.t),
  };
}
