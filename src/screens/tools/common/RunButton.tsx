import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHasNetwork } from '../../../selectors/sessionSelectors';
import type { Tool } from '../../../types/toolResult';
import type { ToolRun } from './useToolRun';

export type RunControls = Pick<
  ToolRun<Tool>,
  'isRunning' | 'stopRun' | 'resetRun'
>;

interface RunButtonProps {
  run: RunControls;
  label?: string;
  isEnabledOffline?: boolean;
  onStart: () => void;
}

/** The screen's primary action, which becomes Stop during a run. */
export function RunButton({
  run,
  label,
  isEnabledOffline,
  onStart,
}: RunButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const toggleRun = useDoubleTapGuard(run.isRunning ? run.stopRun : onStart);
  return run.isRunning ? (
    <Button
      isLarge
      variant="secondary"
      icon="stop"
      label={t('common.stop')}
      onPress={toggleRun}
    />
  ) : (
    <Button
      isLarge
      label={label ?? t('tools.run')}
      isDisabled={!hasNetwork && !isEnabledOffline}
      onPress={toggleRun}
    />
  );
}
