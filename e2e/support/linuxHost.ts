import { createInterface } from 'node:readline';

import type { ExpiryReminder } from '../../src/types/profile';
import type { SessionState } from '../../src/types/session';
import type { RunningProcess } from './runningProcess';

/** The methods of core/cmd/linuxhost/stdio.go. */
export type HostMethod =
  | 'setNetwork'
  | 'saveStartProfile'
  | 'writeBlob'
  | 'setScreenOn'
  | 'simulateSuspend'
  | 'startSession'
  | 'startStoredSession'
  | 'recoverSession'
  | 'takeKillReport'
  | 'retrySession'
  | 'stopSession'
  | 'revokeSession'
  | 'getSessionJson'
  | 'setStatisticsEnabled'
  | 'startProbe'
  | 'cancelProbe'
  | 'getWidgetStatusJson'
  | 'getLockdownState'
  | 'getResourceUsageJson'
  | 'startCpuProfile'
  | 'stopCpuProfile'
  | 'writeProfile';

export type CallHost = (
  method: HostMethod,
  ...values: string[]
) => Promise<string>;

export interface HostMessage {
  type: 'result' | 'error' | 'event' | 'systemStatus' | 'vpn';
  id?: number;
  value: string;
}

/** The value of a `systemStatus` message: contract.SystemStatus. */
export interface SystemStatus {
  state: SessionState;
  notification?: {
    title: string;
    body: string;
    launchUrl: string;
    buttons: { action: 'stop' | 'retry'; label: string }[];
  };
  tile: {
    isActive: boolean;
    label: string;
    subtitle: string;
    action: 'start' | 'stop' | 'retry' | 'open';
    launchUrl: string;
  };
  reminder?: ExpiryReminder;
}

/** contract.DeviceState. */
export interface DeviceState {
  bootCount: number;
  appUpdateTimeMs: number;
  isOtherVpnActive: boolean;
}

/** The value of a `vpn` message, which is null once the TUN is closed. */
export interface VpnInterface {
  name: string;
  uidRanges: { first: number; last: number }[];
  config: { dnsServers: string[]; addresses: { address: string }[] };
}

/** Speaks the line protocol of a linuxhost process. */
export function connectLinuxHost(
  hostProcess: RunningProcess,
  onMessage: (message: HostMessage) => void,
): CallHost {
  const pendingCalls = new Map<number, (response: HostMessage) => void>();
  let callCount = 0;
  createInterface({ input: hostProcess.child.stdout }).on('line', line => {
    const message = JSON.parse(line) as HostMessage;
    if (message.id === undefined) {
      onMessage(message);
    } else {
      pendingCalls.get(message.id)?.(message);
    }
  });
  const exit = hostProcess.result.then(({ stderr }): HostMessage => ({
    type: 'error',
    value: `the process exited with the output: ${stderr}`,
  }));

  return async (method, ...values) => {
    const id = ++callCount;
    const request = JSON.stringify({ id, method, arguments: values });
    hostProcess.child.stdin.write(`${request}\n`);
    const response = await Promise.race([
      new Promise<HostMessage>(resolve => pendingCalls.set(id, resolve)),
      exit,
    ]);
    pendingCalls.delete(id);
    if (response.type === 'error') {
      throw new Error(`linuxhost ${method} failed: ${response.value}`);
    }
    return response.value;
  };
}
