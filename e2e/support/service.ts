import { readProcessFile, type RunningProcess } from './runningProcess';

/** A service is ready once it has bound `port` or printed `readyText`. */
export type Readiness = { port: number } | { readyText: string };

export interface Service {
  getPid: () => number;
  /** Returns stdout and stderr since the last start. */
  getOutput: () => string;
  /** Kills the service, as a crash would. */
  stop: () => Promise<void>;
  /** Starts it again. Does nothing while it runs. */
  start: () => Promise<void>;
}

function isPortBound(pid: number, port: number): boolean {
  const hexPort = port.toString(16).toUpperCase().padStart(4, '0');
  // In /proc/net, state 0A is a listening TCP socket and 07 an unconnected UDP one.
  const pattern = new RegExp(`:${hexPort} 0+:0000 (0A|07) `);
  return ['tcp', 'tcp6', 'udp', 'udp6'].some(table =>
    pattern.test(readProcessFile(pid, `net/${table}`)),
  );
}

export async function startService(
  spawnProcess: () => RunningProcess,
  readiness: Readiness,
): Promise<Service> {
  async function startProcess(): Promise<RunningProcess> {
    const started = spawnProcess();
    await started.waitUntilReady(() =>
      'port' in readiness
        ? isPortBound(started.getPid(), readiness.port)
        : started.getOutput().includes(readiness.readyText),
    );
    return started;
  }

  let current = await startProcess();
  return {
    getPid: () => current.getPid(),
    getOutput: () => current.getOutput(),
    stop: () => current.kill(),
    start: async () => {
      if (!current.isRunning()) {
        current = await startProcess();
      }
    },
  };
}
