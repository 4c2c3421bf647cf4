import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { ButtonAction } from '../../../components/Button';
import { GroupNote } from '../../../components/ListGroup';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import { MAX_BODY_BYTES, MAX_SERVER_COUNT } from '../../../lib/import/limits';
import { selectCanBypassTunnel } from '../../../selectors/subscriptionSelectors';
import type { SubscriptionFailure } from '../../../types/subscription';
import { ProviderMessages } from './ProviderMessages';

interface FailureBannerProps {
  failure: SubscriptionFailure;
  title?: string;
  /** Repeats the request outside the tunnel. Offered only while one is open. */
  bypassAction: ButtonAction;
}

export function FailureBanner({
  failure: { code, httpStatus, providerMessages = [] },
  title,
  bypassAction,
}: FailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const canBypassTunnel = useAppSelector(selectCanBypassTunnel);

  function getMessage(): string {
    switch (code) {
      case 'no_network':
        return t('common.noInternet');
      case 'body_too_large':
        return t('import.errors.body_too_large', {
          size: formatBytes(MAX_BODY_BYTES),
        });
      case 'too_many_servers':
        return t('import.errors.too_many_servers', { limit: MAX_SERVER_COUNT });
      default:
        return t(`subscription.failures.${code}`, { httpStatus });
    }
  }

  return (
    <>
      <Banner
        tone="error"
        title={title}
        message={getMessage()}
        actions={canBypassTunnel ? [bypassAction] : []}
      />
      {canBypassTunnel && <GroupNote note={t('subscription.withoutVpnNote')} />}
      <ProviderMessages messages={providerMessages} />
    </>
  );
}
