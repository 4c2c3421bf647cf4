import type { ReactNode } from 'react';

import { runWhois } from '../../../services/tools/domainTools';
import { HostForm } from '../common/HostForm';
import { RunOutput, ToolScreen } from '../common/ToolScreen';
import { useToolRun } from '../common/useToolRun';

export function WhoisScreen(): ReactNode {
  const run = useToolRun('whois');
  return (
    <ToolScreen tool="whois">
      <HostForm
        run={run}
        kind="domain"
        onSubmit={({ host }) =>
          run.startRun(context => runWhois(host, context), host)
        }
      />
      <RunOutput run={run} />
    </ToolScreen>
  );
}
