import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { ButtonAction } from '../../../components/Button';
import { GroupNote } from '../../../components/ListGroup';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCanBypassTunnel } from '../../../selectors/subscriptionSelectors';
import type { SubscriptionFailure } from '../../../types/subscription';
import { SkippedEntries } from '../add/SkippedEntries';
import { useImportErrorText } from '../add/useImportErrorText';
import { ProviderMessages } from './ProviderMessages';

interface FailureBannerProps {
  failure: SubscriptionFailure;
  title?: string;
  announcement?: string;
  /** Repeats the request outside the tunnel. Offered only while one is open. */
  bypassAction: ButtonAction;
}

export function FailureBanner({
  failure: { code, httpStatus, providerMessages = [], skipped = [] },
  title,
  announcement,
  bypassAction,
}: FailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const getImportErrorText = useImportErrorText();
  const canBypassTunnel = useAppSelector(selectCanBypassTunnel);

  function getMessage(): string {
    switch (code) {
      case 'no_network':
        return t('common.noInternet');
      case 'body_too_large':
      case 'too_many_servers':
      case 'too_many_values':
        return getImportErrorText(code);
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
      <ProviderMessages
        announcement={announcement}
        messages={providerMessages}
      />
      <SkippedEntries skipped={skipped} />
    </>
  );
}
