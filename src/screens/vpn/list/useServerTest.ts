import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import {
  type TestFailure,
  type TestOutcome,
  testServers,
} from '../../../reducers/serverTests/serverTestThunks';
import { selectIsTestRunning } from '../../../selectors/serverTestSelectors';
import type { Server } from '../../../types/server';

export interface ServerTest {
  isRunning: boolean;
  /** Why the latest test ended early. */
  failureMessage: string | null;
  startTest: (servers: Server[]) => Promise<void>;
  stopTest: () => void;
  dismissFailure: () => void;
}

/** A test stops when its screen closes, so it never uses data unnoticed. */
export function useServerTest(): ServerTest {
  const { t } = useTranslation();
  const save = useSave();
  const isRunning = useAppSelector(selectIsTestRunning);
  const [failure, setFailure] = useState<TestFailure | null>(null);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function reportOutcome(outcome: TestOutcome): void {
    if (outcome === 'completed') {
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(t('serverTest.finished'));
    } else if (outcome !== 'cancelled') {
      void notificationAsync(NotificationFeedbackType.Error);
      setFailure(outcome);
    }
  }

  async function startTest(servers: Server[]): Promise<void> {
    if (abortController.current) {
      return;
    }
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setFailure(null);
    await save(dispatch =>
      dispatch(testServers(servers, signal)).then(reportOutcome),
    );
    abortController.current = null;
  }

  return {
    isRunning,
    failureMessage:
      failure === 'no_network'
        ? t('common.noInternet')
        : failure && t(`serverTest.failures.${failure}`),
    startTest,
    stopTest: () => abortController.current?.abort(),
    dismissFailure: () => setFailure(null),
  };
}
