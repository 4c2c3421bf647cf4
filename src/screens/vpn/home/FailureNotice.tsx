import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { ButtonAction } from '../../../components/Button';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { describeFailure } from '../../../lib/session/diagnosis';
import { retrySession } from '../../../reducers/session/sessionThunks';
import { selectCurrentServer } from '../../../selectors/serverSelectors';
import {
  selectSession,
  selectTunnelFailure,
} from '../../../selectors/sessionSelectors';
import type { ConnectionFailure } from '../../../types/session';
import { DiagnosisSheet } from './DiagnosisSheet';
import { FingerprintDialog } from './FingerprintDialog';

function FailureBanner({ failure }: { failure: ConnectionFailure }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { state, isTunOpen } = useAppSelector(selectSession);
  const server = useAppSelector(selectCurrentServer);
  const { fingerprint } = failure;
  const [overlay, setOverlay] = useState<'diagnosis' | 'fingerprint' | null>(
    fingerprint ? 'fingerprint' : null,
  );
  const closeOverlay = (): void => setOverlay(null);
  const trafficText = isTunOpen
    ? t('vpn.trafficBlocked')
    : t('vpn.trafficNotTunneled');

  const actions: ButtonAction[] = [
    { label: t('common.details'), onPress: () => setOverlay('diagnosis') },
  ];
  if (fingerprint && server) {
    actions.push({
      label: t('failure.checkFingerprint'),
      onPress: () => setOverlay('fingerprint'),
    });
  } else if (state !== 'connected') {
    actions.push({
      label: t('common.retry'),
      onPress: () => dispatch(retrySession()),
    });
  }

  return (
    <>
      <Banner
        tone={state === 'error' ? 'error' : 'warning'}
        title={state === 'error' ? trafficText : undefined}
        message={describeFailure(failure, server, t)}
        actions={actions}
      />
      {overlay === 'diagnosis' && (
        <DiagnosisSheet
          failure={failure}
          server={server}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'fingerprint' && fingerprint && server && (
        <FingerprintDialog
          server={server}
          fingerprint={fingerprint}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

export function FailureNotice(): ReactNode {
  const failure = useAppSelector(selectTunnelFailure);
  // The key reopens the dialog for each new fingerprint.
  return (
    failure && (
      <FailureBanner key={failure.fingerprint?.pin} failure={failure} />
    )
  );
}
