export const SUBSCRIPTION_FAILURE_CODES = [
  'no_network',
  'unreachable',
  'timeout',
  'http_status',
  'link_rejected',
  'device_limit',
  'insecure_redirect',
  'invalid_redirect',
  'body_too_large',
  'too_many_servers',
  'empty_subscription',
  'not_a_subscription',
] as const;
export type SubscriptionFailureCode =
  (typeof SUBSCRIPTION_FAILURE_CODES)[number];

/** Never contains the subscription URL. */
export interface SubscriptionFailure {
  code: SubscriptionFailureCode;
  httpStatus?: number;
  /** The names of the placeholder nodes that the provider sent in place of servers. */
  providerMessages?: string[];
}

export interface Subscription {
  id: string;
  /** The name that the user typed. When empty, `title` is shown. */
  name: string;
  url: string;
  /** The random value of the `x-hwid` request header. */
  clientId: string;
  title?: string;
  /** The last successful refresh, as ISO 8601 in UTC. */
  lastRefreshAt: string;
  updateIntervalHours?: number;
  usedBytes?: number;
  totalBytes?: number;
  /** ISO 8601 in UTC. */
  expiresAt?: string;
  skippedCount: number;
  providerMessages: string[];
  /** Present while the latest refresh has failed. */
  failure?: SubscriptionFailure;
}
