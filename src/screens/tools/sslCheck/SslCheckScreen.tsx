import type { ReactNode } from 'react';

import { formatHostPort } from '../../../lib/settings/urlInput';
import { runSslCheck } from '../../../services/tools/domainTools';
import { HostForm } from '../common/HostForm';
import { RunOutput, ToolScreen } from '../common/ToolScreen';
import { useToolRun } from '../common/useToolRun';

export function SslCheckScreen(): ReactNode {
  const run = useToolRun('sslCheck');
  return (
    <ToolScreen tool="sslCheck">
      <HostForm
        run={run}
        kind="hostPort"
        onSubmit={target =>
          run.startRun(
            context => runSslCheck(target, context),
            formatHostPort(target.host, target.port),
          )
        }
      />
      <RunOutput run={run} />
    </ToolScreen>
  );
}
