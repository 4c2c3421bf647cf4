import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useStore';
import { findSameConnection } from '../../../lib/servers/replacements';
import { selectAllServers } from '../../../selectors/serverSelectors';
import type { ServerConfig } from '../../../types/server';

export function AlreadySavedBanner({
  config,
}: {
  config: ServerConfig;
}): ReactNode {
  const { t } = useTranslation();
  const servers = useAppSelector(selectAllServers);
  // Checked once, or the banner would appear when Save adds the server.
  const [saved] = useState(() => findSameConnection(servers, config));
  return (
    saved && (
      <Banner
        tone="primary"
        message={t('import.alreadySaved', { name: saved.name })}
      />
    )
  );
}
