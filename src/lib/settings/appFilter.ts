import type { InstalledApp } from '../../types/platform';
import { getSearchWords, normalizeSearchText } from '../searchText';

export interface AppFilter {
  query: string;
  showsOnlySelected: boolean;
  showsSystemApps: boolean;
}

/** A system app is also listed when it is selected or matches a search. */
export function filterApps(
  apps: InstalledApp[],
  selectedPackages: string[],
  filter: AppFilter,
): InstalledApp[] {
  const words = getSearchWords(filter.query);
  return apps.filter(({ name, packageName, isSystem }) => {
    const searchText = normalizeSearchText(`${name} ${packageName}`);
    if (!words.every(word => searchText.includes(word))) {
      return false;
    }
    if (selectedPackages.includes(packageName)) {
      return true;
    }
    return (
      !filter.showsOnlySelected &&
      (!isSystem || filter.showsSystemApps || words.length > 0)
    );
  });
}
