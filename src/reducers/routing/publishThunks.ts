import { buildRoutingRules } from '../../lib/routing/buildRoutingRules';
import {
  selectAreRulesUnapplied,
  selectRouting,
  selectRoutingRevision,
} from '../../selectors/routingSelectors';
import { selectCatalogStatus } from '../../selectors/serverSelectors';
import { selectSubscriptions } from '../../selectors/subscriptionSelectors';
import { PUBLISHED_REVISION_DOCUMENT } from '../../services/storage/documentFormats';
import { StorageError } from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import { type Routing, ROUTING_RULES_BLOB } from '../../types/routing';
import { saveStartProfile } from '../session/profileThunks';
import {
  readListTexts,
  readPublishedRevision,
  readRouting,
} from './routingDocuments';
import {
  setPublishedRevision,
  setPublishFailed,
  setRouting,
  setRoutingFailure,
} from './routingSlice';

export function loadPublishedRevision(): AppThunk {
  return async (dispatch, _getState, { documents }) => {
    dispatch(setPublishedRevision(await readPublishedRevision(documents)));
  };
}

/** Reads the document unless it is loaded. It must run inside a transaction. */
export function loadRouting(): AppThunk<Promise<Routing>> {
  return async (dispatch, getState, { documents }) => {
    try {
      if (getState().routing.status !== 'ready') {
        dispatch(setRouting(await readRouting(documents)));
      }
      return selectRouting(getState());
    } catch (error) {
      const code = error instanceof StorageError ? error.code : 'read_failed';
      dispatch(setRoutingFailure(code));
      throw error;
    }
  };
}

/** Resolves to whether the blob had to be written. */
function writeRulesBlob(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { documents, tunnel }) => {
    const routing = await dispatch(loadRouting());
    const state = getState();
    const revision = selectRoutingRevision(state);
    const isCurrent = revision === state.routing.publishedRevision;
    if (isCurrent && !selectAreRulesUnapplied(state)) {
      return false;
    }
    const rules = buildRoutingRules(
      routing,
      await readListTexts(documents, routing),
      selectSubscriptions(state),
    );
    await tunnel.writeBlob(ROUTING_RULES_BLOB, JSON.stringify(rules));
    await documents.writeDocuments({ [PUBLISHED_REVISION_DOCUMENT]: revision });
    dispatch(setPublishedRevision(revision));
    return true;
  };
}

/**
 * Gives the stored rules to the core, unless it has them. The start profile names
 * their revision, and saving it applies them to a running session.
 */
export function publishRules(): AppThunk {
  return async (dispatch, getState, { runTransaction }) => {
    if (selectCatalogStatus(getState()) !== 'ready') {
      return;
    }
    await runTransaction(async () => {
      try {
        if (await dispatch(writeRulesBlob())) {
          dispatch(setPublishFailed(false));
          await dispatch(saveStartProfile());
        }
      } catch {
        dispatch(setPublishFailed(true));
      }
    });
  };
}
