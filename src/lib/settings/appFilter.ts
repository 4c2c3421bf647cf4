import type { InstalledApp } from '../../types/platform';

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
  const query = filter.query.trim().toLowerCase();
  return apps.filter(({ name, packageName, isSystem }) => {
    if (!`${name} ${packageName}`.toLowerCase().includes(query)) {
      return false;
    }
    if (selectedPackages.includes(packageName)) {
      return true;
    }
    return (
      !filter.showsOnlySelected &&
      (!isSystem || filter.showsSystemApps || query !== '')
    );
  });
}
