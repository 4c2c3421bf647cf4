import { z } from 'zod';

import {
  type Subscription,
  SUBSCRIPTION_FAILURE_CODES,
} from '../../types/subscription';

export const subscriptionsSchema: z.ZodType<Subscription[]> = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    url: z.string(),
    clientId: z.string(),
    title: z.string().optional(),
    lastRefreshAt: z.string(),
    updateIntervalHours: z.number().optional(),
    usedBytes: z.number().optional(),
    totalBytes: z.number().optional(),
    expiresAt: z.string().optional(),
    skippedCount: z.number(),
    providerMessages: z.array(z.string()),
    failure: z
      .object({
        code: z.enum(SUBSCRIPTION_FAILURE_CODES),
        httpStatus: z.number().optional(),
        providerMessages: z.array(z.string()).optional(),
      })
      .optional(),
  } satisfies Record<keyof Subscription, z.ZodType>),
);
