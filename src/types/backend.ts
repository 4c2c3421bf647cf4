import { z } from 'zod';

import { DNS_RECORD_TYPES } from './probes';

// The backend's responses. docs/backend.md marks the optional fields as additive.

export const ipInfoSchema = z.object({
  ip: z.union([z.ipv4(), z.ipv6()]),
  isp: z.string().nullable(),
  asn: z.int().nullable(),
  city: z.string().nullable(),
  /** An ISO 3166-1 alpha-2 code. */
  country: z.string().nullable(),
  attribution: z
    .object({ text: z.string(), url: z.string().startsWith('https://') })
    .optional(),
});
export type IpInfo = z.infer<typeof ipInfoSchema>;

export const dnsAnswerSchema = z.object({
  rcode: z.string().default('NOERROR'),
  records: z.array(
    z.object({
      type: z.enum(DNS_RECORD_TYPES),
      value: z.string(),
      ttl: z.number(),
    }),
  ),
});

/** Only a date when the registry gives no time zone. */
const registryDateSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.date()])
  .nullable();

export const whoisRecordSchema = z.object({
  registrar: z.string().nullable(),
  registrant: z.string().nullable(),
  created: registryDateSchema,
  expires: registryDateSchema,
  nameservers: z.array(z.string()),
  /** The registrable domain that the input was reduced to. */
  domain: z.string().optional(),
  registered: z.boolean().default(true),
  redacted: z.boolean().default(false),
  partial: z.boolean().default(false),
});
export type WhoisRecord = z.infer<typeof whoisRecordSchema>;
