import { isSameProvider } from '../../lib/subscriptions/provider';
import { selectSubscriptions } from '../../selectors/subscriptionSelectors';
import { CLIENT_IDS_DOCUMENT } from '../../services/storage/documentFormats';
import { classifyErrors } from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import {
  type ClientIds,
  clientIdsSchema,
  type Subscription,
} from '../../types/subscription';
import { runCatalogTransaction } from '../servers/catalogThunks';

const SECRET_NAME = 'homeport.clientIdSecret';
const CLIENT_ID_LENGTH = 32;

export interface ClientIdentity {
  clientId: string;
  /** Absent for a URL that was stored before, whose `clientId` its provider knows. */
  getTargetClientId?: (url: string) => string;
}

interface ClientIdState {
  /** Without this phone's secret, a digest reveals nothing about `text`. */
  getDigest: (text: string) => string;
  /** The values of the stored and the removed subscriptions. */
  knownIds: ClientIds;
}

/** An empty `host` or `finalHost` stands for any. */
function getRedirectKey(host: string, finalHost: string): string {
  return `${host}>${finalHost}`;
}

function listLookupKeys({ url, finalHost }: Subscription): string[] {
  const { host } = new URL(url);
  // A host without a known redirect counts as the provider, wherever it redirects.
  return finalHost && finalHost !== host
    ? [
        url,
        host,
        getRedirectKey(host, finalHost),
        getRedirectKey('', finalHost),
      ]
    : [url, host, getRedirectKey(host, '')];
}

function loadClientIdState(): AppThunk<Promise<ClientIdState>> {
  return async (_dispatch, getState, { cipher, documents, secureStore }) => {
    async function createSecret(): Promise<string> {
      const newSecret = cipher.generateKey();
      await secureStore.set(SECRET_NAME, newSecret);
      return newSecret;
    }

    const secret =
      (await classifyErrors('read_failed', () =>
        secureStore.get(SECRET_NAME),
      )) ?? (await classifyErrors('write_failed', createSecret));
    const retainedIds = await documents.readDocument(
      CLIENT_IDS_DOCUMENT,
      value => clientIdsSchema.parse(value),
      { isDisposable: true },
    );
    const getDigest = (text: string): string =>
      cipher.computeHmac(secret, text).slice(0, CLIENT_ID_LENGTH);
    const knownIds = { ...retainedIds };
    for (const subscription of selectSubscriptions(getState())) {
      for (const key of listLookupKeys(subscription)) {
        knownIds[getDigest(key)] = subscription.clientId;
      }
    }
    return { getDigest, knownIds };
  };
}

/**
 * Resolves to the `x-hwid` for `url`: the one that its provider already knows, or
 * else the digest of its host. A panel counts each new value as another device.
 */
export function getClientIdentity(
  url: string,
): AppThunk<Promise<ClientIdentity>> {
  return runCatalogTransaction(async (dispatch, getState) => {
    const subscriptions = selectSubscriptions(getState());
    const { getDigest, knownIds } = await dispatch(loadClientIdState());
    const findId = (key: string): string | undefined =>
      knownIds[getDigest(key)];
    const { host } = new URL(url);

    /** Providers can share either host: a link shortener, or a file host. */
    function getTargetClientId(targetUrl: string): string {
      const targetHost = new URL(targetUrl).host;
      const key = getRedirectKey(host, targetHost);
      return (
        findId(targetUrl) ??
        findId(key) ??
        findId(targetHost) ??
        findId(getRedirectKey(host, '')) ??
        getDigest(key)
      );
    }

    const urlClientId = findId(url);
    if (urlClientId) {
      return { clientId: urlClientId };
    }
    const clientId =
      subscriptions.find(stored => isSameProvider(stored.url, url))?.clientId ??
      findId(host) ??
      findId(getRedirectKey('', host)) ??
      getDigest(host);
    return { clientId, getTargetClientId };
  });
}

/**
 * Resolves to the documents to write with a change that can remove a subscription's
 * URL. They retain each `x-hwid`. It must run inside a transaction.
 */
export function getClientIdDocuments(): AppThunk<
  Promise<Record<string, ClientIds>>
> {
  return async dispatch => {
    const { knownIds } = await dispatch(loadClientIdState());
    return { [CLIENT_IDS_DOCUMENT]: knownIds };
  };
}
