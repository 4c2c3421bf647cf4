import type { ParsedSubscription } from '../../lib/import/types';
import {
  removeSubscription,
  upsertSubscription,
} from '../../lib/servers/catalog';
import { undoSubscriptionDeletion } from '../../lib/servers/deletions';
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
  selectIsActiveSubscription,
  selectIsRefreshing,
  selectSubscriptionById,
  selectSubscriptions,
} from '../../selectors/subscriptionSelectors';
import { createProviderHttp } from '../../services/providerHttp';
import {
  fetchSubscription,
  type SubscriptionRequest,
} from '../../services/subscriptionClient';
import { SubscriptionError } from '../../services/subscriptionError';
import type { AppThunk } from '../../store';
import type {
  Subscription,
  SubscriptionFailure,
} from '../../types/subscription';
import {
  changeCatalog,
  commitCatalog,
  type DeletionThunk,
  loadServers,
  runCatalogTransaction,
} from '../servers/catalogThunks';
import { applyDefaultSelection } from '../servers/serverThunks';
import { stopSession } from '../session/sessionThunks';
import { getClientId, getClientIdDocuments } from './clientIdThunks';
import { endRefresh, startRefresh } from './subscriptionsSlice';

export interface RefreshOptions extends Pick<
  SubscriptionRequest,
  'signal' | 'onProgress'
> {
  /** Sends the request outside the tunnel. Only the user may choose this. */
  bypassesTunnel?: boolean;
}

export type SubscriptionInput = Pick<
  SubscriptionSource,
  'url' | 'name' | 'userAgent'
>;

export type RefreshResult =
  { content: ParsedSubscription } | { failure: SubscriptionFailure };

function requestContent(
  { url, clientId, userAgent }: SubscriptionSource,
  { bypassesTunnel, ...options }: RefreshOptions,
): AppThunk<Promise<RefreshResult>> {
  return async (_dispatch, getState, services) => {
    const { tunnelDns, strategy } = selectVpnSettings(getState());
    const resolvers = getTunnelResolvers(tunnelDns, services.dnsProviders);
    const { appVersion } = services.system;
    try {
      const content = await fetchSubscription(
        createProviderHttp(services, { resolvers, strategy }, bypassesTunnel),
        { ...options, url, clientId, userAgent, appVersion },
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
  otherDocuments?: Record<string, unknown>,
): AppThunk {
  return async (dispatch, getState, { cipher }) => {
    const previous = selectCatalog(getState());
    const refreshed = await applyRefresh(previous, {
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
    const measurements = await dropOutdatedMeasurements(
      selectStoredMeasurements(state),
      previous.groups[source.id] ?? [],
      servers,
    );
    return dispatch(commitCatalog({ catalog, measurements, otherDocuments }));
  };
}

/**
 * Stores a subscription once it has returned servers. A `url` that is already
 * stored refreshes that subscription. An aborted request stores nothing.
 */
export function addSubscription(
  { url, name, userAgent }: SubscriptionInput,
  options: RefreshOptions = {},
): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, { cipher }) => {
    const clientId = await dispatch(getClientId(url));
    const stored = selectSubscriptions(getState()).find(
      subscription => subscription.url === url,
    );
    const source = {
      id: stored?.id ?? cipher.generateUuid(),
      clientId,
      name: name || (stored?.name ?? ''),
      userAgent: userAgent || stored?.userAgent,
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

/** Stores `changes`, which apply from the next refresh. */
export function updateSubscription(
  subscriptionId: string,
  changes: Partial<SubscriptionInput>,
): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const subscription = selectSubscriptionById(getState(), subscriptionId);
    if (subscription) {
      const catalog = upsertSubscription(selectCatalog(getState()), {
        ...subscription,
        ...changes,
      });
      await dispatch(commitCatalog({ catalog }));
    }
  });
}

/** Stores `input` with its servers once its URL has returned some. A failure changes nothing. */
export function changeSubscriptionUrl(
  subscriptionId: string,
  input: SubscriptionInput,
  options: RefreshOptions = {},
): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState) => {
    const clientId = await dispatch(getClientId(input.url));
    const source = { ...input, id: subscriptionId, clientId };
    const result = await dispatch(requestContent(source, options));
    if ('content' in result && !options.signal?.aborted) {
      const storeContent: AppThunk = async () => {
        if (selectSubscriptionById(getState(), subscriptionId)) {
          const documents = await dispatch(getClientIdDocuments());
          await dispatch(commitContent(source, result.content, documents));
        }
      };
      await dispatch(runCatalogTransaction(storeContent));
    }
    return result;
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

/** Deletes a subscription with its servers, and disconnects a tunnel through one. */
export function deleteSubscription(subscriptionId: string): DeletionThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const isActive = selectIsActiveSubscription(getState(), subscriptionId);
    const previous = selectCatalog(getState());
    const catalog = removeSubscription(previous, subscriptionId);
    const otherDocuments = await dispatch(getClientIdDocuments());
    await dispatch(commitCatalog({ catalog, otherDocuments }));
    if (isActive) {
      await dispatch(stopSession());
    }
    return changeCatalog(current =>
      undoSubscriptionDeletion(current, previous, subscriptionId),
    );
  });
}
