import { getRoutingRevision } from '../lib/routing/buildRoutingRules';
import type { RoutingState } from '../reducers/routing/routingSlice';
import type { RootState } from '../store';
import type { Routing } from '../types/routing';
import { selectCatalogStatus } from './serverSelectors';
import { selectSubscriptions } from './subscriptionSelectors';

export function selectRouting(state: RootState): Routing {
  return state.routing.document;
}

/** Providers' rules are part of the catalog, so both must have loaded. */
export function selectRoutingStatus(state: RootState): RoutingState['status'] {
  const catalogStatus = selectCatalogStatus(state);
  return catalogStatus === 'ready' ? state.routing.status : catalogStatus;
}

export function selectRoutingRevision(state: RootState): string {
  return getRoutingRevision(selectRouting(state), selectSubscriptions(state));
}

/** Returns whether the core runs without the rules that the screens show. */
export function selectAreRulesUnapplied(state: RootState): boolean {
  return (
    state.routing.hasPublishFailed ||
    state.session.snapshot.hasRoutingFailure === true
  );
}
