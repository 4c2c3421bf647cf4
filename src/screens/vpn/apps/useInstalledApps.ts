import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import type { InstalledApp } from '../../../types/platform';

interface InstalledAppsState {
  /** Sorted by name. */
  apps: InstalledApp[] | 'loading' | 'failed';
  reloadApps: () => void;
}

export function useInstalledApps(): InstalledAppsState {
  const { installedApps, i18n } = useServices();
  const [apps, setApps] = useState<InstalledAppsState['apps']>('loading');

  const loadApps = useCallback(() => {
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
  }, [i18n, installedApps]);

  useEffect(loadApps, [loadApps]);

  function reloadApps(): void {
    setApps('loading');
    loadApps();
  }

  return { apps, reloadApps };
}
