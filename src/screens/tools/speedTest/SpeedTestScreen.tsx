import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { useAppSelector } from '../../../hooks/useStore';
import { METERED_LIMITS } from '../../../lib/diagnostics/speedMetrics';
import { selectNetwork } from '../../../selectors/sessionSelectors';
import {
  EMPTY_SPEED_TEST,
  runSpeedTest,
} from '../../../services/tools/speedTest';
import { RunNotice } from '../common/Notices';
import { useTextContext } from '../common/presenter';
import { ResultPanel } from '../common/ResultParts';
import { RunButton } from '../common/RunButton';
import { ToolScreen } from '../common/ToolScreen';
import { useToolRun } from '../common/useToolRun';
import { SpeedTestResult } from './SpeedTestResult';

function DataUsageNote(): ReactNode {
  const { t, formatBytes } = useTextContext();
  const { isMetered } = useAppSelector(selectNetwork);
  const size = formatBytes(
    METERED_LIMITS.maxDownloadBytes + METERED_LIMITS.maxUploadBytes,
  );
  return (
    <AppText variant="note" color="textSecondary" isCentered>
      {isMetered
        ? t('speedTest.meteredNotice', { size })
        : t('tools.hints.speedTest')}
    </AppText>
  );
}

export function SpeedTestScreen(): ReactNode {
  const { t } = useTextContext();
  const run = useToolRun('speedTest');
  const { status, result, isRunning } = run;
  const footer = (
    <>
      {!isRunning && <DataUsageNote />}
      <RunButton
        run={run}
        label={status === 'idle' ? t('speedTest.start') : t('speedTest.again')}
        onStart={() => run.startRun(runSpeedTest)}
      />
    </>
  );
  return (
    <ToolScreen tool="speedTest" footer={footer}>
      <RunNotice run={run} />
      {result ? (
        <ResultPanel result={result} isRunning={isRunning} />
      ) : (
        <SpeedTestResult payload={EMPTY_SPEED_TEST} isRunning={isRunning} />
      )}
    </ToolScreen>
  );
}
