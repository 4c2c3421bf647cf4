import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/Toast';
import { useSave } from '../../../hooks/useSave';
import { findSameConnection } from '../../../lib/servers/replacements';
import { removeNameNumber } from '../../../lib/servers/uniqueNames';
import { replaceServers } from '../../../reducers/servers/replacementThunks';
import { selectAddedServer } from '../../../reducers/servers/selectionThunks';
import {
  addServer,
  loadServers,
  updateServer,
} from '../../../reducers/servers/serverThunks';
import { selectAllServers } from '../../../selectors/serverSelectors';
import type { AppThunk } from '../../../store';
import type { Server, ServerInput } from '../../../types/server';
import { useReplacementPrompt } from '../add/useReplacementPrompt';

interface NewServerSaver {
  replacementSheet: ReactNode;
  /** Resolves to false when the write failed or the user went back to the form. */
  saveNewServer: (input: ServerInput) => Promise<boolean>;
}

/** Saves a new server without creating a second row for one that is already saved. */
export function useSaveNewServer(): NewServerSaver {
  const { t } = useTranslation();
  const save = useSave();
  const { replacementSheet, requestReplacements } = useReplacementPrompt();

  function storeServer(input: ServerInput): AppThunk<Promise<Server | null>> {
    return async (dispatch, getState) => {
      await dispatch(loadServers());
      const saved = findSameConnection(selectAllServers(getState()), input);
      if (saved && removeNameNumber(saved).name === input.name) {
        if (input.expiresAt) {
          await dispatch(updateServer(saved.id, input));
        }
        showToast('success', t('import.alreadySaved', { name: saved.name }));
        return saved;
      }
      const replacements = await requestReplacements([input]);
      if (!replacements) {
        return null;
      }
      await dispatch(replaceServers(replacements));
      return replacements[0]?.server ?? dispatch(addServer(input));
    };
  }

  async function saveNewServer(input: ServerInput): Promise<boolean> {
    let isStored = false;
    await save(async dispatch => {
      const server = await dispatch(storeServer(input));
      if (server) {
        isStored = true;
        await dispatch(selectAddedServer(server.id));
      }
    });
    return isStored;
  }

  return { replacementSheet, saveNewServer };
}
