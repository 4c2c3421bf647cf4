import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runPing } from '../../../services/tools/icmpTools';
import { HostForm } from '../common/HostForm';
import { RunOutput, ToolScreen } from '../common/ToolScreen';
import { useToolRun } from '../common/useToolRun';

export function PingScreen(): ReactNode {
  const { t } = useTranslation();
  const run = useToolRun('ping');
  return (
    <ToolScreen tool="ping">
      <HostForm
        run={run}
        kind="host"
        countField={{ label: t('ping.count'), initialValue: 10, max: 100 }}
        onSubmit={({ host }, count) =>
          run.startRun(context => runPing({ host, count }, context), host)
        }
      />
      <RunOutput run={run} />
    </ToolScreen>
  );
}
