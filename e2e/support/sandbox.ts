import { spawn } from 'node:child_process';
import { chmodSync, mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ADDRESSES } from './addresses';
import {
  buildPrograms,
  checkPrerequisites,
  PROJECT_DIRECTORY,
  SEARCH_PATH,
} from './programs';
import { type RunningProcess, trackProcess } from './runningProcess';

/**
 * The private PID, mount and network namespaces that hold one test network. Their
 * first process exits when its stdin closes, also when Node is killed. The kernel
 * then ends every process inside, and with them every nested namespace.
 */
export interface Sandbox {
  /** Readable by every UID, and removed with the sandbox. */
  directory: string;
  /** The variables of every process. None is inherited from Node. */
  environment: Record<string, string>;
  /** Returns an unused path in `directory` that ends with `name`. */
  createPath: (name: string) => string;
  /** Writes `content` to `createPath(name)` and returns that path. */
  writeFile: (name: string, content: string | Uint8Array) => string;
  spawn: (
    name: string,
    command: string[],
    environment?: Record<string, string>,
  ) => RunningProcess;
  close: () => Promise<void>;
}

// An empty /run keeps the names of `ip netns` private, and hides the sockets of the
// machine's name service daemons. /run/bin is reachable for every UID.
const INIT_SCRIPT = `
set -e
read -r outer_pid _ < /proc/self/stat
mount -t proc proc /proc
mount -t tmpfs -o mode=755 tmpfs /run
mkdir /run/bin /run/sshd
mount --bind "$PROGRAM_DIRECTORY" /run/bin
resolver_path=$(readlink -m /etc/resolv.conf)
case $resolver_path in /run/*) install -D /dev/null "$resolver_path" ;; esac
echo nameserver ${ADDRESSES.resolver.ipv4} > /run/resolv.conf
mount --bind /run/resolv.conf /etc/resolv.conf
echo "$outer_pid ready"
cat > /dev/null
exit`;

const SUPERVISOR_SCRIPT = `
unshare --mount --net --pid --kill-child sh -c "$INIT_SCRIPT"
rm -rf "$SANDBOX_DIRECTORY"`;

export async function createSandbox(): Promise<Sandbox> {
  checkPrerequisites();
  const programDirectory = buildPrograms();
  const directory = mkdtempSync('/tmp/homeport-network-');
  chmodSync(directory, 0o755);
  const supervisor = trackProcess(
    'the sandbox',
    spawn('sh', ['-c', SUPERVISOR_SCRIPT], {
      // Ctrl-C must not end the script before it has removed the directory.
      detached: true,
      env: {
        ...process.env,
        INIT_SCRIPT,
        PROGRAM_DIRECTORY: programDirectory,
        SANDBOX_DIRECTORY: directory,
      },
    }),
  );
  await supervisor.waitForOutput(' ready\n');
  const enterOptions = [
    `--target=${parseInt(supervisor.getOutput(), 10)}`,
    ...['--mount', '--net', '--pid', 'env', `--chdir=${PROJECT_DIRECTORY}`],
  ];
  const environment = { PATH: `/run/bin:${SEARCH_PATH}`, HOME: directory };
  let fileCount = 0;
  const createPath = (name: string): string =>
    path.join(directory, `${++fileCount}-${name}`);

  return {
    directory,
    environment,
    createPath,
    writeFile: (name, content) => {
      const filePath = createPath(name);
      writeFileSync(filePath, content);
      return filePath;
    },
    spawn: (name, command, variables) => {
      // After the exit, the target process id may belong to another process.
      if (supervisor.child.stdin.writableEnded || !supervisor.isRunning()) {
        throw new Error(`cannot run ${name}: the test network is closed`);
      }
      const env = { NODE_ENV: 'test' as const, ...environment, ...variables };
      const child = spawn('nsenter', [...enterOptions, ...command], { env });
      return trackProcess(name, child);
    },
    close: async () => {
      supervisor.child.stdin.end();
      await supervisor.result;
    },
  };
}
