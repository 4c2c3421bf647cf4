import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { InstalledApp } from '../types/platform';
import { useForegroundEffect } from './useForegroundEffect';

interface InstalledAppsState {
  /** Sorted by name. */
  apps: InstalledApp[] | 'loading' | 'failed';
  reloadApps: () => void;
}

export function useInstalledApps(): InstalledAppsState {
  const { installedApps, i18n } = useServices();
  const [apps, setApps] = useState<InstalledAppsState['apps']>('loading');

  function loadApps(): void {
    const collator = new Intl.Collator(i18n.language);
    installedApps.listApps().then(
      list =>
        setApps(
          [...list].sort((left, right) =>
            collator.compare(left.name, right.name),
          ),
        ),
      () => setApps('failed'),
    );
  }

  // Apps are installed and uninstalled while Homeport is in the background.
  useForegroundEffect(loadApps);

  function reloadApps(): void {
    setApps('loading');
    loadApps();
  }

  return { apps, reloadApps };
}

/**
 * Returns the names of those `packages` that are installed. For as long as
 * Android lists no apps, every package counts and has an empty name.
 */
export function useAppNames(packages: string[]): string[] {
  const { apps } = useInstalledApps();
  if (!Array.isArray(apps) || apps.length === 0) {
    return packages.map(() => '');
  }
  return apps
    .filter(app => packages.includes(app.packageName))
    .map(app => app.name);
}
