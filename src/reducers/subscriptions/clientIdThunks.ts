import { isSameProvider } from '../../lib/subscriptions/provider';
import { selectSubscriptions } from '../../selectors/subscriptionSelectors';
import { CLIENT_IDS_DOCUMENT } from '../../services/storage/documentFormats';
import { classifyErrors } from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import { type ClientIds, clientIdsSchema } from '../../types/subscription';
import { runCatalogTransaction } from '../servers/catalogThunks';

const SECRET_NAME = 'homeport.clientIdSecret';
const CLIENT_ID_LENGTH = 32;

interface ClientIdState {
  /** Without this phone's secret, a digest reveals nothing about `text`. */
  getDigest: (text: string) => string;
  retainedIds: ClientIds;
}

function loadClientIdState(): AppThunk<Promise<ClientIdState>> {
  return async (_dispatch, _getState, { cipher, documents, secureStore }) => {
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
    return {
      getDigest: text =>
        cipher.computeHmac(secret, text).slice(0, CLIENT_ID_LENGTH),
      retainedIds: retainedIds ?? {},
    };
  };
}

/**
 * Resolves to the `x-hwid` for `url`: the one that its provider already knows, or
 * else the digest of its host. A panel counts each new value as another device.
 */
export function getClientId(url: string): AppThunk<Promise<string>> {
  return runCatalogTransaction(async (dispatch, getState) => {
    const subscriptions = selectSubscriptions(getState());
    const { getDigest, retainedIds } = await dispatch(loadClientIdState());
    const hostDigest = getDigest(new URL(url).host);
    return (
      subscriptions.find(stored => stored.url === url)?.clientId ??
      retainedIds[getDigest(url)] ??
      subscriptions.find(stored => isSameProvider(stored.url, url))?.clientId ??
      retainedIds[hostDigest] ??
      hostDigest
    );
  });
}

/**
 * Resolves to the documents to write with a change that can remove a subscription's
 * URL. They retain each `x-hwid` that is not the digest of its host, such as one
 * from a backup. It must run inside a transaction.
 */
export function getClientIdDocuments(): AppThunk<
  Promise<Record<string, ClientIds>>
> {
  return async (dispatch, getState) => {
    const { getDigest, retainedIds } = await dispatch(loadClientIdState());
    for (const { url, clientId } of selectSubscriptions(getState())) {
      const hostDigest = getDigest(new URL(url).host);
      if (clientId !== hostDigest || hostDigest in retainedIds) {
        retainedIds[getDigest(url)] = clientId;
        retainedIds[hostDigest] = clientId;
      }
    }
    return { [CLIENT_IDS_DOCUMENT]: retainedIds };
  };
}
