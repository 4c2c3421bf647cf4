import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/ConfirmContext';
import { startSession } from '../reducers/session/sessionThunks';
import { selectSelectedServer } from '../selectors/serverSelectors';
import { selectSession } from '../selectors/sessionSelectors';
import type { SessionMode } from '../types/session';
import { useConfirmServer } from './useConfirmServer';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

interface SessionStarter {
  isOtherModeOn: boolean;
  /** Starts the mode. While the other mode runs, it asks to switch first. */
  requestStart: () => Promise<void>;
}

export function useStartSession(mode: SessionMode): SessionStarter {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();
  const confirmServer = useConfirmServer();
  const server = useAppSelector(selectSelectedServer);
  const runningMode = useAppSelector(state => selectSession(state).mode);
  const isOtherModeOn = runningMode !== undefined && runningMode !== mode;

  async function requestStart(): Promise<void> {
    if (mode === 'tunnel' && server && !(await confirmServer(server))) {
      return;
    }
    const isConfirmed =
      !isOtherModeOn ||
      (await requestConfirmation({
        title: t(`switchPrompt.${mode}.title`),
        message: t(`switchPrompt.${mode}.message`),
        confirmLabel: t('switchPrompt.confirm'),
      }));
    if (isConfirmed) {
      await save(startSession(mode));
    }
  }

  return { isOtherModeOn, requestStart };
}
