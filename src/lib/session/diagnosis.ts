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
  if (failure.code === 'no_response' && isClockSensitive(server)) {
    return t('failure.causes.no_response_clock');
  }
  const { httpStatus, feature } = failure;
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

/** Returns a report of enumerated values only: no name, address or credential. */
export function formatFailureReport(
  failure: ConnectionFailure,
  server: ServerConfig | null,
  appVersion: string,
): string {
  const fields = {
    protocol: server?.protocol,
    transport: server?.network,
    security: server?.security,
    cause: failure.code,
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
  ].join('\n');
}
