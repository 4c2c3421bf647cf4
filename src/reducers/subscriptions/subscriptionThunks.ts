import {
  removeSubscription,
  upsertSubscription,
} from '../../lib/servers/catalog';
import { undoSubscriptionDeletion } from '../../lib/servers/deletions';
import type { SubscriptionSource } from '../../lib/subscriptions/applyRefresh';
import { selectCatalog } from '../../selectors/serverSelectors';
import {
  selectIsActiveSubscription,
  selectSubscriptionById,
  selectSubscriptions,
} from '../../selectors/subscriptionSelectors';
import type { AppThunk } from '../../store';
import {
  changeCatalog,
  commitCatalog,
  type DeletionThunk,
  runCatalogTransaction,
} from '../servers/catalogThunks';
import { stopSession } from '../session/sessionThunks';
import { getClientIdDocuments, getClientIdentity } from './clientIdThunks';
import {
  commitContent,
  type RefreshOptions,
  type RefreshResult,
  requestContent,
} from './refreshThunks';

export type SubscriptionInput = Pick<
  SubscriptionSource,
  'url' | 'name' | 'userAgent'
>;

/**
 * Stores a subscription once it has returned servers. A `url` that is already
 * stored refreshes that subscription. An aborted request stores nothing.
 */
export function addSubscription(
  { url, name, userAgent }: SubscriptionInput,
  options: RefreshOptions = {},
): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, { cipher }) => {
    const identity = await dispatch(getClientIdentity(url));
    const stored = selectSubscriptions(getState()).find(
      subscription => subscription.url === url,
    );
    const source = {
      id: stored?.id ?? cipher.generateUuid(),
      ...identity,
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
    const identity = await dispatch(getClientIdentity(input.url));
    const source = { ...input, ...identity, id: subscriptionId };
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
