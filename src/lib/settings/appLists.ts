import type { AppRule, Settings } from '../../types/settings';

type AppLists = Record<string, string[]>;

/** Returns the package names that each mode of `section` has. */
export function getAppLists(
  { vpn, control }: Settings,
  section: AppRule['section'],
): AppLists {
  return section === 'vpn'
    ? { ...vpn.inactiveAppLists, [vpn.splitMode]: vpn.splitApps }
    : { ...control.inactiveAppLists, [control.appMode]: control.apps };
}

/**
 * Returns the packages with which the app picker opens. Format 1 could store a
 * list with the mode `off`, and no mode takes that list without confirmation.
 */
export function getInitialSelection(
  settings: Settings,
  rule: AppRule,
): string[] {
  const { [rule.mode]: packages = [], off: unassignedPackages = [] } =
    getAppLists(settings, rule.section);
  return packages.length > 0 ? packages : unassignedPackages;
}
