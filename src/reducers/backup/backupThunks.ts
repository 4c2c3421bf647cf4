import { type BackupContent, encryptBackup } from '../../lib/backup/backupFile';
import {
  selectCatalog,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import { selectTunnelState } from '../../selectors/sessionSelectors';
import { selectPreferences } from '../../selectors/settingsSelectors';
import { SETTINGS_DOCUMENT } from '../../services/storage/documentFormats';
import { classifyErrors } from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import { DEFAULT_ROUTING } from '../../types/routing';
import { loadRouting, publishRules } from '../routing/publishThunks';
import {
  getRoutingDocuments,
  readListTexts,
} from '../routing/routingDocuments';
import { setRouting } from '../routing/routingSlice';
import { commitCatalog, runCatalogTransaction } from '../servers/catalogThunks';
import { applyProfile } from '../session/profileThunks';
import { stopSession } from '../session/sessionThunks';
import { activateSettings } from '../settings/settingsThunks';
import { getClientIdDocuments } from '../subscriptions/clientIdThunks';

function getBackupContent(): AppThunk<Promise<BackupContent>> {
  return runCatalogTransaction(async (dispatch, getState, { documents }) => {
    const routing = await dispatch(loadRouting());
    return {
      createdAt: new Date().toISOString(),
      catalog: selectCatalog(getState()),
      measurements: selectStoredMeasurements(getState()),
      settings: getState().settings,
      routing,
      ruleLists: await readListTexts(documents, routing),
    };
  });
}

/** Offers the encrypted file to other apps. Rejects with a BackupError or a StorageError. */
export function exportBackup(passphrase: string): AppThunk {
  return async (dispatch, _getState, { cipher, files }) => {
    const content = await dispatch(getBackupContent());
    const fileText = await encryptBackup(cipher, content, passphrase);
    const [date] = content.createdAt.split('T');
    await classifyErrors('write_failed', () =>
      files.shareFile(`homeport-backup-${date}.json`, fileText),
    );
  };
}

function storeBackup(content: BackupContent): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    // It records a permission request, which belongs to this phone.
    const { firstRunDone } = selectPreferences(getState());
    const settings = {
      ...content.settings,
      preferences: { ...content.settings.preferences, firstRunDone },
    };
    const { routing = DEFAULT_ROUTING, ruleLists = {} } = content;
    const previousRouting = await dispatch(loadRouting());
    await dispatch(
      commitCatalog({
        catalog: content.catalog,
        measurements: content.measurements,
        otherDocuments: {
          [SETTINGS_DOCUMENT]: settings,
          ...getRoutingDocuments(previousRouting, routing, ruleLists),
          ...(await dispatch(getClientIdDocuments())),
        },
      }),
    );
    dispatch(setRouting(routing));
    await dispatch(activateSettings(settings));
  });
}

/**
 * Replaces the servers, subscriptions, rules and settings in one write. A running
 * tunnel moves to the backup's selected server, or stops when there is none.
 */
export function restoreBackup(content: BackupContent): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(storeBackup(content));
    await dispatch(publishRules());
    const isTunnelRunning = selectTunnelState(getState()) !== 'disconnected';
    const mustStop = isTunnelRunning && !content.catalog.selectedServer;
    await dispatch(mustStop ? stopSession() : applyProfile());
  };
}
