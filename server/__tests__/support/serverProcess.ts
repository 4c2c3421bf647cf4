import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const BACKEND_ENTRY_PATH = path.join(__dirname, '../../main.ts');

export interface ServerProcess {
  child: ChildProcess;
  url: string;
  /** Returns stdout and stderr so far. */
  getOutput: () => string;
  /** Sends `signal` and resolves with the exit code. */
  stopProcess: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a TypeScript server on a free loopback port, and waits for it to print its URL. */
export async function startServerProcess(
  entryPath: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: path.dirname(entryPath),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const appendOutput = (chunk: Buffer): void => {
      output += chunk.toString();
      const match = /http:\S+(?=\n)/.exec(output);
      if (match) resolve(match[0]);
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', () =>
      reject(new Error(`${entryPath} exited: ${output}`)),
    );
  });
  return {
    child,
    url,
    getOutput: () => output,
    async stopProcess(signal) {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
