import { z } from 'zod';

export const RULE_ROUTES = ['direct', 'server', 'block'] as const;
export type RuleRoute = (typeof RULE_ROUTES)[number];

const ruleSchema = z.object({
  route: z.enum(RULE_ROUTES),
  /**
   * A lower-case ASCII domain, which includes its subdomains, a CIDR range,
   * `full:DOMAIN`, `keyword:TEXT` or `geoip:COUNTRY_CODE`.
   */
  target: z.string().regex(/^\S+$/),
});

export type Rule = z.infer<typeof ruleSchema>;

/** One `route target` line per Rule. Long lists are held in this form. */
export type RuleText = string;

const ruleListSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Present when the list was downloaded. */
  url: z.string().optional(),
  /** The route of the entries that state none. */
  route: z.enum(RULE_ROUTES),
  ruleCount: z.int(),
  skippedCount: z.int(),
});

/** An imported list. Its RuleText is a document of its own. */
export type RuleList = z.infer<typeof ruleListSchema>;

export const routingSchema = z.object({
  /** Changes with every edit, and is empty before the first. */
  revision: z.string().default(''),
  /** Upper-case ISO 3166-1 codes of the countries whose sites go direct. */
  countries: z.array(z.string().regex(/^[A-Z]{2}$/)).default([]),
  rules: z.array(ruleSchema).default([]),
  lists: z.array(ruleListSchema).default([]),
});

export type Routing = z.infer<typeof routingSchema>;

export const DEFAULT_ROUTING = routingSchema.parse({});

export const ruleOfferSchema = z.object({
  /** A RuleText in which the first match wins. `server` rules are exceptions. */
  rules: z.string(),
  directCount: z.int(),
  /** Rules that were not understood. */
  skippedCount: z.int(),
  /** Direct rules that cover too much. */
  refusedCount: z.int(),
});

/** The routing rules in a provider's latest response. */
export type RuleOffer = z.infer<typeof ruleOfferSchema>;

export const acceptedRulesSchema = z.object({
  /** Changes whenever `rules` does. */
  revision: z.string(),
  rules: z.string(),
});

/** The rules of a provider that the user has agreed to. */
export type AcceptedRules = z.infer<typeof acceptedRulesSchema>;

/** The content of the blob ROUTING_RULES_BLOB, which the core reads. */
export interface RoutingRules {
  lists: {
    source: 'user' | 'provider' | 'country';
    /** A RuleList id (empty for typed rules), a subscription id or a country code. */
    id: string;
    rules: RuleText;
  }[];
}

export const ROUTING_RULES_BLOB = 'routing-rules';

/** A route, and the reason why the core's policy chose it. */
export interface RouteDecision {
  route: RuleRoute;
  source:
    | RoutingRules['lists'][number]['source']
    | 'homeServer'
    | 'lanBypass'
    | 'default';
  /** `listId` and `target` identify the rule, and are empty when none matched. */
  listId: string;
  target: string;
}
