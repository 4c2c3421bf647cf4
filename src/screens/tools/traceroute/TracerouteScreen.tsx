import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runTraceroute } from '../../../services/tools/icmpTools';
import { HostForm } from '../common/HostForm';
import { RunOutput, ToolScreen } from '../common/ToolScreen';
import { useToolRun } from '../common/useToolRun';

export function TracerouteScreen(): ReactNode {
  const { t } = useTranslation();
  const run = useToolRun('traceroute');
  return (
    <ToolScreen tool="traceroute">
      <HostForm
        run={run}
        kind="host"
        countField={{
          label: t('traceroute.maxHops'),
          initialValue: 30,
          max: 64,
        }}
        onSubmit={({ host }, maxHops) =>
          run.startRun(
            context => runTraceroute({ host, maxHops }, context),
            host,
          )
        }
      />
      <RunOutput run={run} />
    </ToolScreen>
  );
}
