import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { waitUntil } from './waitUntil';

export interface ProcessResult {
  /** Null after a signal. */
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningProcess {
  child: ChildProcessWithoutNullStreams;
  /** Resolves on exit, whatever the exit code. */
  result: Promise<ProcessResult>;
  isRunning: () => boolean;
  /** The program's process id outside the sandbox, for /proc and signals. */
  getPid: () => number;
  /** Returns stdout followed by stderr. */
  getOutput: () => string;
  /** Rejects when the process exits before `isReady` returns true. */
  waitUntilReady: (isReady: () => boolean) => Promise<void>;
  waitForOutput: (text: string) => Promise<void>;
  /** Sends SIGKILL to the program and its descendants. */
  kill: () => Promise<void>;
}

/** Returns '' when the process is gone. */
export function readProcessFile(pid: number | undefined, name: string): string {
  try {
    return readFileSync(`/proc/${pid}/${name}`, 'utf8');
  } catch {
    return '';
  }
}

/** Lists each parent before its children. */
function getDescendantPids(pid: number | undefined): number[] {
  return readProcessFile(pid, `task/${pid}/children`)
    .split(' ')
    .filter(Boolean)
    .map(Number)
    .flatMap(childPid => [childPid, ...getDescendantPids(childPid)]);
}

function killDescendants(pid: number | undefined): void {
  for (const descendantPid of getDescendantPids(pid)) {
    try {
      process.kill(descendantPid, 'SIGKILL');
    } catch {
      // It exited after it was listed.
    }
  }
}

/** `child` is a launcher, such as nsenter, that exits with the program it runs. */
export function trackProcess(
  name: string,
  child: ChildProcessWithoutNullStreams,
): RunningProcess {
  const output = { stdout: '', stderr: '' };
  let isRunning = true;
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8');
    child[stream].on('data', (text: string) => (output[stream] += text));
  }
  // A program may exit without reading its input.
  child.stdin.on('error', () => {});
  const result = new Promise<ProcessResult>((resolve, reject) => {
    child.once('error', reject).once('close', exitCode => {
      isRunning = false;
      resolve({ exitCode, ...output });
    });
  });
  const getOutput = (): string => output.stdout + output.stderr;

  async function waitUntilReady(isReady: () => boolean): Promise<void> {
    await waitUntil(
      () => `${name}, whose output is: ${getOutput()}`,
      () => !isRunning || isReady(),
    );
    if (!isRunning && !isReady()) {
      throw new Error(`${name} exited with the output: ${getOutput()}`);
    }
  }

  async function kill(): Promise<void> {
    await waitUntil(`the exit of ${name}`, () => {
      if (child.exitCode === null && child.signalCode === null) {
        killDescendants(child.pid);
      }
      return !isRunning;
    });
  }

  return {
    child,
    result,
    isRunning: () => isRunning,
    getPid: () => getDescendantPids(child.pid)[0] ?? NaN,
    getOutput,
    waitUntilReady,
    waitForOutput: text => waitUntilReady(() => getOutput().includes(text)),
    kill,
  };
}
