import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../contexts/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import type { InstalledApp } from '../../types/platform';

interface HiddenAppsBannerProps {
  apps: InstalledApp[];
  onAccessGranted: () => void;
}

/** Requests a vendor's permission to list apps, and explains a list that lacks them. */
export function HiddenAppsBanner({
  apps,
  onAccessGranted,
}: HiddenAppsBannerProps): ReactNode {
  const { t } = useTranslation();
  const { installedApps, system } = useServices();
  const [hasAccess, setHasAccess] = useState(true);
  useForegroundEffect(() => void installedApps.hasAccess().then(setHasAccess));

  const requestAccess = useEffectEvent(async () => {
    if (
      !(await installedApps.hasAccess()) &&
      (await installedApps.requestAccess())
    ) {
      onAccessGranted();
    }
  });
  useEffect(() => void requestAccess(), []);

  if (hasAccess && apps.some(app => !app.isSystem)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('appPicker.hiddenTitle')}
      message={t('appPicker.hiddenMessage')}
      actions={[
        {
          label: t('common.openSettings'),
          onPress: () => system.openSettings('app'),
        },
      ]}
    />
  );
}
