import type { ListOptions } from '../../lib/servers/listOptions';
import { selectListOptions } from '../../selectors/serverSelectors';
import { LIST_OPTIONS_DOCUMENT } from '../../services/storage/documentFormats';
import type { AppThunk } from '../../store';
import { runCatalogTransaction } from './catalogThunks';
import { setListOptions } from './serversSlice';

export function updateListOptions(changes: Partial<ListOptions>): AppThunk {
  return runCatalogTransaction(async (dispatch, getState, { documents }) => {
    const listOptions = { ...selectListOptions(getState()), ...changes };
    await documents.writeDocuments({ [LIST_OPTIONS_DOCUMENT]: listOptions });
    dispatch(setListOptions(listOptions));
  });
}
