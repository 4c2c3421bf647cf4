import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../hooks/useStore';
import { selectCurrentServer } from '../../../selectors/serverSelectors';
import { selectSession } from '../../../selectors/sessionSelectors';
import type { Server } from '../../../types/server';

interface AutomaticStatus {
  /** Null until a race has a winner. */
  chosenServer: Server | null;
  description: string;
}

/** Describes the session of a selected Automatic. */
export function useAutomaticStatus(): AutomaticStatus {
  const { t } = useTranslation();
  const { mode, activeServerId, hasGroupFailed, failure } =
    useAppSelector(selectSession);
  const server = useAppSelector(selectCurrentServer);
  if (server && activeServerId && !hasGroupFailed) {
    const description = t('automatic.using', { name: server.name });
    return { chosenServer: server, description };
  }
  const isRacing = mode === 'tunnel' && !activeServerId && !failure;
  const description = isRacing ? t('automatic.searching') : t('automatic.note');
  return { chosenServer: null, description };
}
