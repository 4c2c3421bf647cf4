import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { resetServer } from '../../../reducers/servers/serverThunks';
import type { Server } from '../../../types/server';
import { useResetEdits } from '../subscription/useResetEdits';

interface SubscriptionBannerProps {
  /** It belongs to a subscription. */
  server: Server;
  onReset: () => void;
}

export function SubscriptionBanner({
  server,
  onReset,
}: SubscriptionBannerProps): ReactNode {
  const { t } = useTranslation();
  const requestReset = useResetEdits();

  async function resetEdits(): Promise<void> {
    const question = t('editor.resetTitle', { name: server.name });
    if (await requestReset(resetServer(server.id), question)) {
      onReset();
    }
  }

  return server.providerVersion ? (
    <Banner
      tone="primary"
      message={t('editor.editedNote')}
      actions={[{ label: t('common.reset'), onPress: resetEdits }]}
    />
  ) : (
    <Banner tone="primary" message={t('editor.subscriptionNote')} />
  );
}
