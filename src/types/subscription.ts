import { z } from 'zod';

import { acceptedRulesSchema, ruleOfferSchema } from './routing';
import { serverSchema } from './server';
import { skippedEntrySchema } from './skippedEntry';

/** The subscriptions are one document, which every refresh rewrites. */
export const MAX_STORED_SKIPPED_COUNT = 1000;

const SUBSCRIPTION_FAILURE_CODES = [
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
  'too_many_values',
  'empty_subscription',
  'no_supported_servers',
  'not_a_subscription',
] as const;
export type SubscriptionFailureCode =
  (typeof SUBSCRIPTION_FAILURE_CODES)[number];

/** Format 1 can hold null here, which is JSON's form of an overflowed sum. */
const byteCountSchema = z.number().optional().catch(undefined);

const metadataSchema = z.object({
  title: z.string().optional(),
  updateIntervalHours: z.number().optional(),
  usedBytes: byteCountSchema,
  totalBytes: byteCountSchema,
  /** ISO 8601 in UTC. */
  expiresAt: z.string().optional(),
  announcement: z.string().optional(),
  supportUrl: z.string().optional(),
});

/** What the headers of a provider's response state. */
export type SubscriptionMetadata = z.infer<typeof metadataSchema>;

export type PlanUsage = Pick<
  SubscriptionMetadata,
  'usedBytes' | 'totalBytes' | 'expiresAt'
>;

const failureSchema = z.object({
  code: z.enum(SUBSCRIPTION_FAILURE_CODES),
  httpStatus: z.number().optional(),
  /** The names of the placeholder nodes that the provider sent in place of servers. */
  providerMessages: z.array(z.string()).optional(),
  /** Present when the response stated any. It is stored on the subscription. */
  metadata: metadataSchema.optional(),
  /** Present with `no_supported_servers`. */
  skipped: z.array(skippedEntrySchema).optional(),
});

/** Never contains the subscription URL. */
export type SubscriptionFailure = z.infer<typeof failureSchema>;

const hiddenServerSchema = z.object({
  server: serverSchema,
  /** The user deleted it. */
  isDeleted: z.literal(true).optional(),
  /** The provider no longer lists it. */
  isWithdrawn: z.literal(true).optional(),
});

/** A server outside the list, which is kept for the user's deletion or edits. */
export type HiddenServer = z.infer<typeof hiddenServerSchema>;

const subscriptionSchema = metadataSchema.extend({
  id: z.string(),
  /** The name that the user typed. When empty, `title` is shown. */
  name: z.string(),
  url: z.string(),
  /** The value of the `x-hwid` request header. */
  clientId: z.string(),
  /** The host that served the last successful refresh, after any redirects. */
  finalHost: z.string().optional(),
  /** Replaces Homeport's own `User-Agent` request header. */
  userAgent: z.string().optional(),
  /** The last successful refresh, as ISO 8601 in UTC. */
  lastRefreshAt: z.string(),
  hiddenServers: z.array(hiddenServerSchema).optional(),
  skippedCount: z.number(),
  /** The first MAX_STORED_SKIPPED_COUNT of them. */
  skipped: z.array(skippedEntrySchema).optional(),
  providerMessages: z.array(z.string()),
  ruleOffer: ruleOfferSchema.optional(),
  acceptedRules: acceptedRulesSchema.optional(),
  /** Present while the latest refresh has failed. */
  failure: failureSchema.optional(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionsSchema = z.array(subscriptionSchema);

export const clientIdsSchema = z.record(z.string(), z.string());

/** Values of `x-hwid`, keyed by the digest of a subscription's URL, host or redirect. */
export type ClientIds = z.infer<typeof clientIdsSchema>;
