import { HttpStatusCode } from 'axios';

import { MAX_BODY_BYTES } from '../lib/import/limits';
import type { Platform } from '../types/platform';
import { followRedirects } from './httpRequest';
import { SubscriptionError } from './subscriptionError';

export type RuleListErrorCode =
  | 'file_unreadable'
  | 'download_failed'
  | 'http_status'
  | 'too_large'
  | 'no_rules'
  | 'too_many_rules';

export class RuleListError extends Error {
  constructor(
    readonly code: RuleListErrorCode,
    readonly httpStatus?: number,
  ) {
    super(`rule list import failed with code ${code}`);
  }
}

export interface RuleListContent {
  name: string;
  text: string;
  url?: string;
}

/** Resolves to null when the user cancels. Rejects with a RuleListError. */
export async function pickRuleList({
  files,
}: Platform): Promise<RuleListContent | null> {
  const failReading = (): never => {
    throw new RuleListError('file_unreadable');
  };
  const file = await files.pickFile().catch(failReading);
  if (file && file.sizeBytes > MAX_BODY_BYTES) {
    throw new RuleListError('too_large');
  }
  return (
    file && { name: file.name, text: await file.readText().catch(failReading) }
  );
}

/** Rejects with a RuleListError. */
export async function downloadRuleList(
  { http, system }: Platform,
  url: string,
  signal: AbortSignal,
): Promise<RuleListContent> {
  const request = { url, signal, appVersion: system.appVersion };
  const { status, body } = await followRedirects(http, request).catch(
    (error: unknown) => {
      const isTooLarge =
        error instanceof SubscriptionError &&
        error.failure.code === 'body_too_large';
      throw new RuleListError(isTooLarge ? 'too_large' : 'download_failed');
    },
  );
  if (status !== HttpStatusCode.Ok) {
    throw new RuleListError('http_status', status);
  }
  const { hostname, pathname } = new URL(url);
  return { name: pathname.split('/').at(-1) || hostname, text: body, url };
}
