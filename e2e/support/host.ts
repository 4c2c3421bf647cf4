import type { ProcessResult, RunningProcess } from './runningProcess';
import type { Sandbox } from './sandbox';
import { type Readiness, type Service, startService } from './service';

export interface RunOptions {
  /** Also the group id. The default is root. */
  uid?: number;
  /** Capabilities that `uid` keeps, such as `net_admin`. */
  capabilities?: string[];
  environment?: Record<string, string>;
  /** Maps a path to the file that replaces it, for this process only. */
  bindMounts?: Record<string, string>;
  /** The stdin of `run` and `tryRun`. */
  input?: string | Uint8Array;
}

/** Runs programs in one network namespace. No shell interprets `command`. */
export interface Runner {
  spawn: (command: string[], options?: RunOptions) => RunningProcess;
  /** Returns stdout. Rejects unless the exit code is 0. */
  run: (command: string[], options?: RunOptions) => Promise<string>;
  tryRun: (command: string[], options?: RunOptions) => Promise<ProcessResult>;
  startService: (
    command: string[],
    options: RunOptions & Readiness,
  ) => Promise<Service>;
}

export type FirewallHook = 'input' | 'forward' | 'output' | 'postrouting';

export interface FirewallRules {
  /** Returns the packet count of each `counter` statement, in rule order. */
  getPacketCounts: () => Promise<number[]>;
  remove: () => Promise<void>;
}

export interface Host extends Runner {
  /** The name of its namespace. */
  name: string;
  /** Returns a Runner that applies `defaults` to every program. */
  createRunner: (defaults: RunOptions) => Runner;
  /** Runs a shell script that stops at the first failure. */
  runScript: (script: string) => Promise<string>;
  /** Adds nftables rules, such as `tcp dport 443 drop`, for both families. */
  addFirewallRules: (
    hook: FirewallHook,
    rules: string[],
  ) => Promise<FirewallRules>;
}

const BIND_SCRIPT = 'mount --bind "$1" "$2" && shift 2 && exec "$@"';

function getLauncher({
  uid,
  capabilities = [],
  bindMounts = {},
}: RunOptions): string[] {
  const launcher = Object.entries(bindMounts).flatMap(([target, source]) => [
    ...['sh', '-c', BIND_SCRIPT],
    ...['sh', source, target],
  ]);
  if (uid !== undefined) {
    const kept = ['-all', ...capabilities.map(name => `+${name}`)].join(',');
    launcher.push('setpriv', `--reuid=${uid}`, `--regid=${uid}`);
    launcher.push('--clear-groups', `--inh-caps=${kept}`);
    launcher.push(`--ambient-caps=${kept}`);
  }
  return launcher;
}

function createRunner(
  sandbox: Sandbox,
  hostName: string,
  defaults: RunOptions,
): Runner {
  const spawn: Runner['spawn'] = (command, overrides) => {
    const options = { ...defaults, ...overrides };
    // `ip netns exec` also gives the process a mount namespace of its own.
    return sandbox.spawn(
      `${command[0]} on ${hostName}`,
      ['ip', 'netns', 'exec', hostName, ...getLauncher(options), ...command],
      options.environment,
    );
  };
  const tryRun: Runner['tryRun'] = (command, options) => {
    const started = spawn(command, options);
    started.child.stdin.end(options?.input);
    return started.result;
  };
  return {
    spawn,
    tryRun,
    run: async (command, options) => {
      const { exitCode, stdout, stderr } = await tryRun(command, options);
      if (exitCode !== 0) {
        throw new Error(
          `${command.join(' ')} exited with code ${exitCode} on ${hostName}: ${stderr || stdout}`,
        );
      }
      return stdout;
    },
    startService: (command, options) =>
      startService(() => spawn(command, options), options),
  };
}

let firewallTableCount = 0;

async function addFirewallRules(
  runner: Runner,
  hook: FirewallHook,
  rules: string[],
): Promise<FirewallRules> {
  const table = `table inet test${++firewallTableCount}`;
  const chain = [`type filter hook ${hook} priority 0`, ...rules].join(';');
  await runner.run(['nft', `${table} { chain filter { ${chain}; }; }`]);
  return {
    getPacketCounts: async () => {
      const listing = await runner.run(['nft', `list ${table}`]);
      return [...listing.matchAll(/counter packets (\d+)/g)].map(match =>
        Number(match[1]),
      );
    },
    remove: async () => void (await runner.run(['nft', `delete ${table}`])),
  };
}

const SYSCTLS = [
  'net.ipv4.ip_forward=1',
  'net.ipv6.conf.all.forwarding=1',
  'net.ipv4.conf.all.rp_filter=0',
  'net.ipv4.conf.default.rp_filter=0',
  // Duplicate address detection would delay every new IPv6 address.
  'net.ipv6.conf.default.accept_dad=0',
  'net.ipv6.conf.default.router_solicitations=0',
  'net.ipv4.icmp_ratelimit=0',
  'net.ipv6.icmp.ratelimit=0',
  'net.ipv4.ping_group_range="0 2147483647"',
  'net.bridge.bridge-nf-call-iptables=0',
  'net.bridge.bridge-nf-call-ip6tables=0',
];

/** Creates a network namespace that has only a loopback interface. */
export async function createHost(
  sandbox: Sandbox,
  name: string,
): Promise<Host> {
  await sandbox.spawn('ip', ['ip', 'netns', 'add', name]).result;
  const runner = createRunner(sandbox, name, {});
  const host: Host = {
    ...runner,
    name,
    createRunner: defaults => createRunner(sandbox, name, defaults),
    runScript: script => runner.run(['sh', '-ec', script]),
    addFirewallRules: (hook, rules) => addFirewallRules(runner, hook, rules),
  };
  await host.runScript(`sysctl -qe ${SYSCTLS.join(' ')}; ip link set lo up`);
  return host;
}
