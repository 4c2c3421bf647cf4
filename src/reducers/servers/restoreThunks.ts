import { replaceGroup } from '../../lib/servers/catalog';
import { restoreDeletedServers } from '../../lib/servers/deletions';
import { dropOutdatedMeasurements } from '../../lib/servers/outdatedMeasurements';
import { resetServerEdits } from '../../lib/servers/serverEdits';
import {
  selectCatalog,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import type { AppThunk } from '../../store';
import { applyServerChange } from '../session/profileThunks';
import { changeCatalog, commitCatalog } from './catalogThunks';

export function restoreSubscriptionServers(subscriptionId: string): AppThunk {
  return changeCatalog(catalog =>
    restoreDeletedServers(catalog, subscriptionId),
  );
}

/** Discards the user's edits. A tunnel through an edited server follows the change. */
export function resetSubscriptionServers(groupId: string): AppThunk {
  return applyServerChange(async (dispatch, getState) => {
    const current = selectCatalog(getState());
    const previousServers = current.groups[groupId];
    if (!previousServers) {
      return;
    }
    const servers = previousServers.map(resetServerEdits);
    const measurements = await dropOutdatedMeasurements(
      selectStoredMeasurements(getState()),
      previousServers,
      servers,
    );
    const catalog = replaceGroup(current, groupId, servers);
    await dispatch(commitCatalog({ catalog, measurements }));
  });
}
