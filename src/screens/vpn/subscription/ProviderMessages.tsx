import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';

const MAX_MESSAGE_COUNT = 8;

export function ProviderMessages({
  announcement,
  messages,
}: {
  announcement?: string;
  messages: string[];
}): ReactNode {
  const { t } = useTranslation();
  const lines = announcement ? [announcement, ...messages] : messages;
  return (
    lines.length > 0 && (
      <Banner
        tone="primary"
        title={t('subscription.providerMessage')}
        message={lines.slice(0, MAX_MESSAGE_COUNT).join('\n')}
      />
    )
  );
}
