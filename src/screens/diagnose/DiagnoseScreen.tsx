import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { runDiagnose } from '../../services/tools/diagnose';
import { InterruptionBanner } from '../tools/common/Notices';
import { ResultActions, RouteBadge } from '../tools/common/ResultParts';
import { RunButton } from '../tools/common/RunButton';
import { HistoryButton } from '../tools/common/ToolScreen';
import { useToolRun } from '../tools/common/useToolRun';
import { DiagnoseResult } from './DiagnoseResult';

export function DiagnoseScreen(): ReactNode {
  const { t } = useTranslation();
  const run = useToolRun('diagnose');
  const { status, errorCode, result, isRunning } = run;
  return (
    <Screen
      isTabRoot
      title={t('tabs.Diagnose')}
      actions={<HistoryButton tool="diagnose" />}
    >
      <InterruptionBanner status={status} errorCode={errorCode} />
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
      {result && <RouteBadge result={result} />}
      {result && !isRunning && <ResultActions result={result} />}
    </Screen>
  );
}
