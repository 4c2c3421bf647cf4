import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { runDiagnose } from '../../services/tools/diagnose';
import { RunNotice } from '../tools/common/Notices';
import { ResultActions, ResultHeading } from '../tools/common/ResultParts';
import { RunButton } from '../tools/common/RunButton';
import { HistoryButton } from '../tools/common/ToolScreen';
import { useToolRun } from '../tools/common/useToolRun';
import { DiagnoseResult } from '../tools/diagnose/DiagnoseResult';

export function DiagnoseScreen(): ReactNode {
  const { t } = useTranslation();
  const run = useToolRun('diagnose');
  const { isRunning } = run;
  // The verdict describes the present, so an outdated one is not shown at all.
  const result = run.isOutdated ? undefined : run.result;
  return (
    <Screen
      isTabRoot
      title={t('tabs.Diagnose')}
      actions={<HistoryButton tool="diagnose" />}
    >
      <RunNotice run={run} />
      {result && !isRunning && <ResultHeading result={result} />}
      <DiagnoseResult
        payload={result?.payload ?? { isCaptivePortal: false }}
        isRunning={isRunning}
      >
        <RunButton
          run={run}
          isEnabledOffline
          label={t('diagnose.run')}
          onStart={() => run.startRun(runDiagnose)}
        />
      </DiagnoseResult>
      {result && !isRunning && <ResultActions result={result} />}
    </Screen>
  );
}
