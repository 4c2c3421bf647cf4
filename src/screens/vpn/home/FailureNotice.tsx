import type { TFunction } from 'i18next';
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
import type {
  ConnectionFailure,
  SessionSnapshot,
} from '../../../types/session';
import { DiagnosisSheet } from './DiagnosisSheet';
import { FingerprintDialog } from './FingerprintDialog';

/** Returns undefined for a limited connection, which blocks nothing. */
function describeTraffic(
  { state, isTunOpen }: SessionSnapshot,
  t: TFunction,
): string | undefined {
  if (state === 'connected') {
    return undefined;
  }
  if (!isTunOpen) {
    return t('vpn.trafficNotTunneled');
  }
  return state === 'error' ? t('vpn.trafficBlocked') : t('vpn.trafficHeld');
}

function FailureBanner({ failure }: { failure: ConnectionFailure }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const server = useAppSelector(selectCurrentServer);
  const { fingerprint } = failure;
  const [overlay, setOverlay] = useState<'diagnosis' | 'fingerprint' | null>(
    fingerprint ? 'fingerprint' : null,
  );
  const closeOverlay = (): void => setOverlay(null);
  const cause = describeFailure(failure, server, t);

  const actions: ButtonAction[] = [
    { label: t('common.details'), onPress: () => setOverlay('diagnosis') },
  ];
  if (fingerprint && server) {
    actions.push({
      label: t('failure.checkFingerprint'),
      onPress: () => setOverlay('fingerprint'),
    });
  }
  if (failure.code !== 'fingerprint_unconfirmed' || !server) {
    actions.push({
      label: t('common.retry'),
      onPress: () => dispatch(retrySession()),
    });
  }

  return (
    <>
      <Banner
        tone={session.state === 'error' ? 'error' : 'warning'}
        title={describeTraffic(session, t)}
        message={
          session.hasGroupFailed && server && failure.stage !== 'network'
            ? t('automatic.noServerWorks', { name: server.name, cause })
            : cause
        }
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
