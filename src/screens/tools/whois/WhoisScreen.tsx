import type { ReactNode } from 'react';

import { runWhois } from '../../../services/tools/domainTools';
import { HostForm } from '../shared/HostForm';
import { RunOutput, ToolScreen } from '../shared/ToolScreen';
import { useToolRun } from '../shared/useToolRun';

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
