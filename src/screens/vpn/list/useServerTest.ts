import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import {
  type TestOutcome,
  testServers,
} from '../../../reducers/serverTests/serverTestThunks';
import { selectIsTestRunning } from '../../../selectors/serverTestSelectors';
import type { Server } from '../../../types/server';

interface ServerTest {
  isRunning: boolean;
  /** The test outlives the screen that starts it. */
  startTest: (servers: Server[]) => Promise<unknown>;
}

export function useServerTest(): ServerTest {
  const { t } = useTranslation();
  const save = useSave();

  function reportOutcome(outcome: TestOutcome): void {
    if (outcome === 'completed') {
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(t('serverTest.finished'));
    } else if (outcome !== 'cancelled') {
      void notificationAsync(NotificationFeedbackType.Error);
    }
  }

  return {
    isRunning: useAppSelector(selectIsTestRunning),
    startTest: servers =>
      save(dispatch => dispatch(testServers(servers)).then(reportOutcome)),
  };
}
