import { z } from 'zod';

import { CONFIG_FIELDS } from './server';

const SKIP_REASONS = [
  'unrecognized_link',
  'link_too_long',
  'locked_link',
  'linked_list',
  'unsupported_protocol',
  'unsupported_cipher',
  'unsupported_transport',
  'several_peers',
  'amnezia_wireguard',
  'invalid_host',
  'invalid_port',
  'invalid_field',
  'missing_uuid',
  'missing_password',
  'placeholder',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** Exactly one of `name`, `line` and `entryNumber` identifies the entry. */
export const skippedEntrySchema = z.object({
  reason: z.enum(SKIP_REASONS),
  /** Present with `invalid_field`. */
  field: z.enum(CONFIG_FIELDS).optional(),
  name: z.string().optional(),
  line: z.int().optional(),
  entryNumber: z.int().optional(),
});

export type SkippedEntry = z.infer<typeof skippedEntrySchema>;
