import { dropOutdatedMeasurements } from '../../lib/servers/outdatedMeasurements';
import { getTunnelResolvers } from '../../lib/session/buildProfile';
import { applyFailure } from '../../lib/subscriptions/applyFailure';
import {
  applyRefresh,
  type SubscriptionSource,
} from '../../lib/subscriptions/applyRefresh';
import { isRefreshDue } from '../../lib/subscriptions/plan';
import {
  selectCatalog,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import { selectHasNetwork } from '../../selectors/sessionSelectors';
import { selectVpnSettings } from '../../selectors/settingsSelectors';
import {
  selectIsRefreshing,
  selectSubscriptionById,
  selectSubscriptions,
} from '../../selectors/subscriptionSelectors';
import { createProviderHttp } from '../../services/providerHttp';
import {
  fetchSubscription,
  type SubscriptionRequest,
  type SubscriptionResponse,
} from '../../services/subscriptionClient';
import { SubscriptionError } from '../../services/subscriptionError';
import type { AppThunk } from '../../store';
import type {
  Subscription,
  SubscriptionFailure,
} from '../../types/subscription';
import {
  commitCatalog,
  loadServers,
  runCatalogTransaction,
} from '../servers/catalogThunks';
import { applyDefaultSelection } from '../servers/selectionThunks';
import type { ClientIdentity } from './clientIdThunks';
import { endRefresh, startRefresh } from './subscriptionsSlice';

export interface RefreshOptions extends Pick<
  SubscriptionRequest,
  'signal' | 'onProgress'
> {
  /** Sends the request outside the tunnel. Only the user may choose this. */
  bypassesTunnel?: boolean;
}

export type RefreshResult =
  { content: SubscriptionResponse } | { failure: SubscriptionFailure };

export function requestContent(
  {
    url,
    clientId,
    getTargetClientId,
    userAgent,
  }: SubscriptionSource & ClientIdentity,
  { bypassesTunnel, ...options }: RefreshOptions,
): AppThunk<Promise<RefreshResult>> {
  return async (_dispatch, getState, services) => {
    const { tunnelDns, strategy } = selectVpnSettings(getState());
    const resolvers = getTunnelResolvers(tunnelDns, services.dnsProviders);
    const { appVersion } = services.system;
    try {
      const content = await fetchSubscription(
        createProviderHttp(services, { resolvers, strategy }, bypassesTunnel),
        { ...options, url, clientId, getTargetClientId, userAgent, appVersion },
      );
      return { content };
    } catch (error) {
      if (!(error instanceof SubscriptionError)) {
        throw error;
      }
      const hasNetwork = selectHasNetwork(getState());
      return { failure: hasNetwork ? error.failure : { code: 'no_network' } };
    }
  };
}

/** It must run inside a transaction. */
export function commitContent(
  source: SubscriptionSource,
  content: SubscriptionResponse,
  otherDocuments?: Record<string, unknown>,
): AppThunk {
  return async (dispatch, getState, { cipher }) => {
    const previous = selectCatalog(getState());
    const { url, clientId = source.clientId } = content.finalRequest;
    const refreshed = await applyRefresh(previous, {
      source: { ...source, clientId, finalHost: new URL(url).host },
      content,
      refreshedAt: new Date().toISOString(),
      generateId: cipher.generateUuid,
    });
    const state = getState();
    const servers = refreshed.groups[source.id] ?? [];
    const catalog = selectSubscriptionById(state, source.id)
      ? refreshed
      : applyDefaultSelection(state, refreshed, servers);
    const measurements = await dropOutdatedMeasurements(
      selectStoredMeasurements(state),
      previous.groups[source.id] ?? [],
      servers,
    );
    return dispatch(commitCatalog({ catalog, measurements, otherDocuments }));
  };
}

/** Discards the result when the subscription was deleted or got another URL meanwhile. */
function storeRefreshResult(
  { id: subscriptionId, url }: Subscription,
  result: RefreshResult,
): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const subscription = selectSubscriptionById(getState(), subscriptionId);
    if (subscription?.url !== url) {
      return;
    }
    if ('content' in result) {
      await dispatch(commitContent(subscription, result.content));
      return;
    }
    const catalog = applyFailure(
      selectCatalog(getState()),
      subscription,
      result.failure,
    );
    await dispatch(commitCatalog({ catalog }));
  });
}

/**
 * Never interrupts the running session. A failure is stored on the subscription
 * and keeps its servers. Resolves to whether the servers were updated.
 */
export function refreshSubscription(
  subscriptionId: string,
  options: Pick<RefreshOptions, 'bypassesTunnel' | 'onProgress'> = {},
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const subscription = selectSubscriptionById(getState(), subscriptionId);
    if (!subscription || selectIsRefreshing(getState(), subscriptionId)) {
      return false;
    }
    dispatch(startRefresh(subscriptionId));
    try {
      const result = await dispatch(requestContent(subscription, options));
      await dispatch(storeRefreshResult(subscription, result));
      return 'content' in result;
    } finally {
      dispatch(endRefresh(subscriptionId));
    }
  };
}

/** Loads the list, then refreshes what is due. A failed write stays due. */
export function refreshDueSubscriptions(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadServers());
    if (!selectHasNetwork(getState())) {
      return;
    }
    await Promise.allSettled(
      selectSubscriptions(getState())
        .filter(subscription => isRefreshDue(subscription, Date.now()))
        .map(({ id }) => dispatch(refreshSubscription(id))),
    );
  };
}
