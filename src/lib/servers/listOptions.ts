import { z } from 'zod';

export const SORT_ORDERS = ['added', 'name', 'latency', 'speed'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const listOptionsSchema = z.object({
  sortOrder: z.enum(SORT_ORDERS),
  collapsedGroupIds: z.array(z.string()),
});

export type ListOptions = z.infer<typeof listOptionsSchema>;

export const DEFAULT_LIST_OPTIONS: ListOptions = {
  sortOrder: 'added',
  collapsedGroupIds: [],
};
