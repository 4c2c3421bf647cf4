import type { ParsedSubscription } from '../../lib/import/types';
import {
  removeSubscription,
  upsertSubscription,
} from '../../lib/servers/catalog';
import {
  applyRefresh,
  type SubscriptionSource,
} from '../../lib/subscriptions/applyRefresh';
import { isRefreshDue } from '../../lib/subscriptions/plan';
import { selectCatalog } from '../../selectors/serverSelectors';
import { selectHasNetwork } from '../../selectors/sessionSelectors';
import {
  selectIsActiveSubscription,
  selectIsRefreshing,
  selectSubscriptionById,
  selectSubscriptions,
} from '../../selectors/subscriptionSelectors';
import {
  fetchSubscription,
  type SubscriptionRequest,
} from '../../services/subscriptionClient';
import { SubscriptionError } from '../../services/subscriptionError';
import type { AppThunk } from '../../store';
import type { SubscriptionFailure } from '../../types/subscription';
import {
  commitCatalog,
  loadServers,
  runCatalogTransaction,
} from '../servers/catalogThunks';
import { applyDefaultSelection } from '../servers/serverThunks';
import { stopSession } from '../session/sessionThunks';
import { endRefresh, startRefresh } from './subscriptionsSlice';

export interface RefreshOptions extends Pick<
  SubscriptionRequest,
  'signal' | 'onProgress'
> {
  /** Sends the request outside the tunnel. Only the user may choose this. */
  bypassesTunnel?: boolean;
}

export type RefreshResult =
  { content: ParsedSubscription } | { failure: SubscriptionFailure };

function requestContent(
  { url, clientId }: SubscriptionSource,
  { bypassesTunnel, ...options }: RefreshOptions,
): AppThunk<Promise<RefreshResult>> {
  return async (_dispatch, getState, { http, directHttp, system }) => {
    try {
      const content = await fetchSubscription(
        bypassesTunnel ? directHttp : http,
        { ...options, url, clientId, appVersion: system.appVersion },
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

function commitContent(
  source: SubscriptionSource,
  content: ParsedSubscription,
): AppThunk {
  return async (dispatch, getState, { cipher }) => {
    const refreshed = await applyRefresh(selectCatalog(getState()), {
      source,
      content,
      refreshedAt: new Date().toISOString(),
      generateId: cipher.generateUuid,
    });
    const state = getState();
    const servers = refreshed.groups[source.id] ?? [];
    const catalog = selectSubscriptionById(state, source.id)
      ? refreshed
      : applyDefaultSelection(state, refreshed, servers);
    return dispatch(commitCatalog({ catalog }));
  };
}

/**
 * Stores a subscription once it has returned servers. A `url` that is already
 * stored refreshes that subscription. An aborted request stores nothing.
 */
export function addSubscription(
  { url, name }: Pick<SubscriptionSource, 'url' | 'name'>,
  options: RefreshOptions & { clientId?: string } = {},
): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, { cipher }) => {
    await dispatch(loadServers());
    const stored = selectSubscriptions(getState()).find(
      subscription => subscription.url === url,
    );
    const source = {
      id: stored?.id ?? cipher.generateUuid(),
      clientId: stored?.clientId ?? options.clientId ?? cipher.generateUuid(),
      name: name || (stored?.name ?? ''),
      url,
    };
    const result = await dispatch(requestContent(source, options));
    if ('content' in result && !options.signal?.aborted) {
      await dispatch(
        runCatalogTransaction(commitContent(source, result.content)),
      );
    }
    return result;
  };
}

function storeRefreshResult(
  subscriptionId: string,
  result: RefreshResult,
): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const subscription = selectSubscriptionById(getState(), subscriptionId);
    if (!subscription) {
      return;
    }
    if ('content' in result) {
      await dispatch(commitContent(subscription, result.content));
      return;
    }
    const catalog = upsertSubscription(selectCatalog(getState()), {
      ...subscription,
      failure: result.failure,
    });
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
      await dispatch(storeRefreshResult(subscriptionId, result));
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

/** Deletes a subscription with its servers, and disconnects a tunnel through one. */
export function deleteSubscription(subscriptionId: string): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const isActive = selectIsActiveSubscription(getState(), subscriptionId);
    const catalog = removeSubscription(
      selectCatalog(getState()),
      subscriptionId,
    );
    await dispatch(commitCatalog({ catalog }));
    if (isActive) {
      await dispatch(stopSession());
    }
  });
}
