import type { RuleOffer } from '../../types/routing';
import type { ServerConfig } from '../../types/server';
import type { SkippedEntry, SkipReason } from '../../types/skippedEntry';
import type { PlanUsage, SubscriptionMetadata } from '../../types/subscription';
import type { FieldValues, FormField } from '../protocols/types';
import type { ProviderRule } from '../routing/ruleOffer';
import type { LimitErrorCode } from './limits';

export interface EntryFields extends FieldValues {
  /** The entry depends on a wire-format option that ServerConfig cannot hold. */
  hasUnsupportedOption?: boolean;
  /** Skips the entry, whatever its fields are. */
  refusal?: LinkErrorCode;
}

export type LinkErrorCode = Exclude<SkipReason, 'placeholder'>;

export interface LinkError {
  error: LinkErrorCode;
  /** Present with `invalid_field`. */
  field?: FormField;
}

export type LinkResult = { config: ServerConfig } | LinkError;

export interface Entry {
  /** Runs on demand, so that a long list can be read in batches. */
  readFields: () => EntryFields;
  /** Absent in JSON. */
  line?: number;
}

export type BodyErrorCode =
  | LimitErrorCode
  | 'empty_subscription'
  | 'no_supported_servers'
  | 'not_a_subscription'
  | 'cancelled';

/** A body whose format was detected, before its entries are read. */
export interface BodyContent {
  entries: Entry[];
  /** The URLs of further lists, each of which is also a `linked_list` entry. */
  listUrls?: string[];
  /** What the provider sent in place of entries. */
  messages?: string[];
  usage?: PlanUsage;
  /** Reads the routing rules of a format that has them. */
  readRules?: () => Promise<ProviderRule[]>;
  error?: BodyErrorCode;
}

export interface ParsedSubscription extends SubscriptionMetadata {
  /** Present exactly when `servers` is empty. */
  error?: BodyErrorCode;
  /** In body order, without exact duplicates. */
  servers: ServerConfig[];
  skipped: SkippedEntry[];
  /** The lists that a profile without servers of its own refers to. */
  listUrls?: string[];
  /** The names of placeholder entries, or the text of an error. */
  providerMessages: string[];
  ruleOffer?: RuleOffer;
}
