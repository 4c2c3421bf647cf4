import type { TFunction } from 'i18next';

import { APP_NAME } from '../../constants/app';
import type { ServerConfig } from '../../types/server';
import {
  CONNECTION_STAGES,
  type ConnectionFailure,
  type ConnectionStage,
} from '../../types/session';

export interface StageResult {
  stage: ConnectionStage;
  result: 'passed' | 'failed' | 'skipped';
}

/** tinyproxy answers a wrong password with 401. */
const PROXY_LOGIN_STATUSES = [401, 407];

/** VMess and Shadowsocks 2022 answer a wrong clock as they do a wrong credential. */
function isClockSensitive(server: ServerConfig | null): boolean {
  return (
    server?.protocol === 'vmess' || Boolean(server?.method?.startsWith('2022-'))
  );
}

/** Returns the cause of `failure` and the next step, in the user's language. */
export function describeFailure(
  failure: ConnectionFailure,
  server: ServerConfig | null,
  t: TFunction,
): string {
  if (failure.interference) {
    return t(`failure.interferences.${failure.interference}`);
  }
  if (failure.code === 'no_response' && isClockSensitive(server)) {
    return t('failure.causes.no_response_clock');
  }
  // WireGuard answers a wrong key with silence.
  if (
    failure.code === 'timeout' &&
    failure.stage === 'port' &&
    server?.protocol === 'wireguard'
  ) {
    return t('failure.causes.timeout_wireguard');
  }
  const { httpStatus, feature } = failure;
  if (httpStatus && server?.network === 'httpconnect') {
    return PROXY_LOGIN_STATUSES.includes(httpStatus)
      ? t('failure.causes.http_status_proxy_login')
      : t('failure.causes.http_status_proxy', { httpStatus });
  }
  return t(`failure.causes.${failure.code}`, { httpStatus, feature });
}

/** Lists the stages that apply to `server`, each with its outcome. */
export function getStageResults(
  failure: ConnectionFailure,
  server: ServerConfig | null,
): StageResult[] {
  const hasTlsStage =
    failure.stage === 'tls' || (server?.security ?? 'none') !== 'none';
  const stages = CONNECTION_STAGES.filter(
    stage => stage !== 'tls' || hasTlsStage,
  );
  const failedIndex = stages.findIndex(stage => stage === failure.stage);
  return stages.map((stage, index) => {
    if (index === failedIndex) {
      return { stage, result: 'failed' };
    }
    return { stage, result: index < failedIndex ? 'passed' : 'skipped' };
  });
}

/** Returns enumerated values and code locations only: no name, address or credential. */
export function formatFailureReport(
  failure: ConnectionFailure,
  server: ServerConfig | null,
  appVersion: string,
  panicFrames: string[] = [],
): string {
  const fields = {
    protocol: server?.protocol,
    transport: server?.network,
    security: server?.security,
    cause: failure.code,
    interference: failure.interference,
    httpStatus: failure.httpStatus,
    feature: failure.feature,
  };
  return [
    `${APP_NAME} ${appVersion}`,
    ...Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}: ${value}`),
    ...getStageResults(failure, server).map(
      ({ stage, result }) => `stage ${stage}: ${result}`,
    ),
    ...panicFrames.map(frame => `panic at ${frame}`),
  ].join('\n');
}
