import { findSubscription } from '../lib/servers/catalog';
import type { RootState } from '../store';
import type { Subscription } from '../types/subscription';
import {
  selectCatalog,
  selectCurrentServer,
  selectGroups,
} from './serverSelectors';
import { selectSession } from './sessionSelectors';

export function selectSubscriptions(state: RootState): Subscription[] {
  return selectCatalog(state).subscriptions;
}

export function selectSubscriptionById(
  state: RootState,
  subscriptionId: string,
): Subscription | undefined {
  return findSubscription(selectCatalog(state), subscriptionId);
}

export function selectSubscriptionServerCount(
  state: RootState,
  subscriptionId: string,
): number {
  return selectGroups(state)[subscriptionId]?.length ?? 0;
}

export function selectIsRefreshing(
  state: RootState,
  subscriptionId: string,
): boolean {
  return state.subscriptions.refreshingIds.includes(subscriptionId);
}

/** Returns whether the tunnel runs through, or races, the subscription's servers. */
export function selectIsActiveSubscription(
  state: RootState,
  subscriptionId: string,
): boolean {
  return (
    selectSession(state).mode === 'tunnel' &&
    selectCurrentServer(state)?.subscriptionId === subscriptionId
  );
}

/** Returns whether the app's own requests enter a tunnel that they could bypass. */
export function selectCanBypassTunnel(state: RootState): boolean {
  return selectSession(state).mode === 'tunnel';
}
