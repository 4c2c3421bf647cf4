import { getAppLists } from '../../lib/settings/appLists';
import type { AppThunk } from '../../store';
import type { AppRule } from '../../types/settings';
import { updateSettings } from './settingsThunks';

/**
 * Selects the mode of `rule` with `packages`, or else with the list that this
 * mode had before. Every other mode keeps its own list.
 */
export function saveAppRule(rule: AppRule, packages?: string[]): AppThunk {
  return (dispatch, getState) => {
    const lists = getAppLists(getState().settings, rule.section);
    if (packages) {
      lists[rule.mode] = packages;
      // The picker has offered this list: see getInitialSelection.
      delete lists.off;
    }
    const { [rule.mode]: apps = [], ...inactiveAppLists } = lists;
    return dispatch(
      rule.section === 'vpn'
        ? updateSettings('vpn', {
            splitMode: rule.mode,
            splitApps: apps,
            inactiveAppLists,
          })
        : updateSettings('control', {
            appMode: rule.mode,
            apps,
            inactiveAppLists,
          }),
    );
  };
}
