import type { ServerConfig } from '../../types/server';

export type ConfigField = keyof ServerConfig;

/** ServerConfig fields as unchecked text. An empty string means absent. */
export type FieldValues = Partial<Record<ConfigField, string>>;

export interface EntryFields extends FieldValues {
  /** The entry depends on a wire-format option that ServerConfig cannot hold. */
  hasUnsupportedOption?: boolean;
}

export type LinkErrorCode =
  | 'unrecognized_link'
  | 'link_too_long'
  | 'unsupported_protocol'
  | 'invalid_host'
  | 'invalid_port'
  | 'missing_uuid'
  | 'missing_password'
  | 'unsupported_cipher'
  | 'unsupported_transport';

export interface LinkError {
  error: LinkErrorCode;
}

export type LinkResult = { config: ServerConfig } | LinkError;

/** Reads one entry on demand, so that a long list can be read in batches. */
export type EntryReader = () => EntryFields | LinkError;

export type SkipReason = LinkErrorCode | 'placeholder';

export interface SkippedEntry {
  reason: SkipReason;
  name?: string;
}

export type BodyErrorCode =
  | 'empty_subscription'
  | 'not_a_subscription'
  | 'body_too_large'
  | 'too_many_servers'
  | 'cancelled';

export interface PlanUsage {
  usedBytes?: number;
  totalBytes?: number;
  /** ISO 8601 in UTC. */
  expiresAt?: string;
}

export interface SubscriptionMetadata extends PlanUsage {
  title?: string;
  updateIntervalHours?: number;
}

/** A body whose format was detected, before its entries are read. */
export interface BodyContent {
  entries: EntryReader[];
  usage?: PlanUsage;
  error?: BodyErrorCode;
}

export interface ParsedSubscription extends SubscriptionMetadata {
  /** Present exactly when `servers` is empty. */
  error?: BodyErrorCode;
  /** In body order, without exact duplicates. */
  servers: ServerConfig[];
  skipped: SkippedEntry[];
  /** The names of placeholder entries. */
  providerMessages: string[];
}
