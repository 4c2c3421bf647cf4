import type {
  Subscription,
  SubscriptionFailure,
} from '../../types/subscription';
import {
  type Catalog,
  replaceGroup,
  upsertSubscription,
} from '../servers/catalog';
import { applyPlanExpiry } from '../servers/serverEdits';

/**
 * Records a failed refresh and keeps the servers. What the response stated about
 * the plan still applies, since an ended plan is the usual cause.
 */
export function applyFailure(
  catalog: Catalog,
  subscription: Subscription,
  { metadata, ...failure }: SubscriptionFailure,
): Catalog {
  if (!metadata) {
    return upsertSubscription(catalog, { ...subscription, failure });
  }
  const hasPlan =
    (metadata.usedBytes ?? metadata.totalBytes ?? metadata.expiresAt) !==
    undefined;
  const { usedBytes, totalBytes, expiresAt } = hasPlan
    ? metadata
    : subscription;
  const updated = upsertSubscription(catalog, {
    ...subscription,
    failure,
    usedBytes,
    totalBytes,
    expiresAt,
    announcement: metadata.announcement,
    supportUrl: metadata.supportUrl ?? subscription.supportUrl,
  });
  if (expiresAt === subscription.expiresAt) {
    return updated;
  }
  const servers = (catalog.groups[subscription.id] ?? []).map(server =>
    applyPlanExpiry(server, expiresAt),
  );
  return replaceGroup(updated, subscription.id, servers);
}
