import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';

const MAX_MESSAGE_COUNT = 8;

export function ProviderMessages({
  messages,
}: {
  messages: string[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    messages.length > 0 && (
      <Banner
        tone="primary"
        title={t('subscription.providerMessage')}
        message={messages.slice(0, MAX_MESSAGE_COUNT).join('\n')}
      />
    )
  );
}
