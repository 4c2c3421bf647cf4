import { randomUUID } from 'node:crypto';

import { createEmitter } from '../../src/lib/emitter';
import { createCoreEvents } from '../../src/services/coreEvents';
import { createProbeRunner } from '../../src/services/probeRunner';
import type { SessionProfile } from '../../src/types/profile';
import type {
  NetworkState,
  SessionSnapshot,
  SessionState,
} from '../../src/types/session';
import { APPS, installApps, type InstalledApps } from './apps';
import {
  type CallHost,
  connectLinuxHost,
  type DeviceState,
  type HostMessage,
  type SystemStatus,
  type VpnInterface,
} from './linuxHost';
import { createNativeCore } from './nativeCore';
import {
  configureUplink,
  createNetworkState,
  setLockdown,
  type Uplink,
  UPLINKS,
} from './phoneSystem';
import type { RunningProcess } from './runningProcess';
import type { TestNetwork } from './testNetwork';
import { waitUntil } from './waitUntil';

export interface PhoneOptions {
  /** Enables `callHost('writeProfile', 'heap', path)`, at some cost in memory. */
  isHeapProfiled?: boolean;
  environment?: Record<string, string>;
}

/** The app's process, and what Android does around it. One runs at a time. */
export class Phone {
  private readonly eventEmitter = createEmitter<string>();
  private readonly installedApps: InstalledApps;
  private readonly blobDirectory: string;
  private networkState = createNetworkState('wifi');
  private deviceState: Partial<DeviceState> = {};

  /** The linuxhost process. */
  process!: RunningProcess;
  callHost!: CallHost;
  /** Stays valid across `killProcess` and `startProcess`. */
  readonly nativeCore = createNativeCore(
    (...parameters) => this.callHost(...parameters),
    this.eventEmitter.subscribe,
  );
  readonly events = createCoreEvents(this.nativeCore);
  readonly probes = createProbeRunner(this.nativeCore, this.events, randomUUID);
  /** Each runs programs under one app's UID and with its DNS server. */
  readonly apps: InstalledApps['runners'];
  /** The snapshot of every state event so far. */
  readonly sessionHistory: SessionSnapshot[] = [];
  /** The latest notification, tile and reminder. */
  systemStatus?: SystemStatus;
  /** Present while the TUN is open. */
  vpn?: VpnInterface;

  constructor(
    private readonly network: TestNetwork,
    private readonly options: PhoneOptions,
  ) {
    this.installedApps = installApps(network);
    this.apps = this.installedApps.runners;
    this.blobDirectory = network.createPath('blobs');
    this.setVpn(undefined);
    this.events.subscribe(event => {
      if (event.type === 'state') {
        this.sessionHistory.push(event.session);
      }
    });
  }

  async startProcess(): Promise<void> {
    const packageUids = Object.values(APPS).map(app => [
      app.packageName,
      app.uid,
    ]);
    this.process = this.apps.homeport.spawn(
      [
        'linuxhost',
        `-packages=${JSON.stringify(Object.fromEntries(packageUids))}`,
        `-blob-directory=${this.blobDirectory}`,
        `-device-state=${JSON.stringify(this.deviceState)}`,
        `-root-certificates=${this.network.authority.certificatePath}`,
        `-profile-heap=${this.options.isHeapProfiled ?? false}`,
      ],
      {
        capabilities: ['net_admin', 'dac_override'],
        environment: this.options.environment,
      },
    );
    this.callHost = connectLinuxHost(this.process, message =>
      this.handleMessage(message),
    );
    await this.reportNetwork({});
  }

  /** Kills the process. The blobs and the lockdown setting remain. */
  async killProcess(): Promise<void> {
    await this.process.kill();
    this.setVpn(undefined);
  }

  /** `changes` make it a reboot or an update, or start another app's VPN meanwhile. */
  async restartProcess(changes: Partial<DeviceState> = {}): Promise<void> {
    await this.killProcess();
    this.deviceState = { ...this.deviceState, ...changes };
    await this.startProcess();
  }

  /** Ends the process, and leaves the network ready for another phone. */
  async close(): Promise<void> {
    await this.killProcess();
    await this.setLockdown(false);
    await configureUplink(this.network.hosts.phone, 'wifi');
  }

  async getSession(): Promise<SessionSnapshot> {
    return JSON.parse(await this.callHost('getSessionJson')) as SessionSnapshot;
  }

  startSession(profile: SessionProfile): Promise<void> {
    return this.nativeCore.startSession(JSON.stringify(profile));
  }

  /** Returns the states of `sessionHistory`, without repetitions. */
  getStateChanges(): SessionState[] {
    const states = this.sessionHistory.map(({ state }) => state);
    return states.filter(
      (state, index) => state !== (states[index - 1] ?? 'disconnected'),
    );
  }

  saveStartProfile(profile: SessionProfile): Promise<void> {
    return this.nativeCore.saveStartProfile(JSON.stringify(profile));
  }

  /** Starts or applies `profile`, and waits for the state `connected`. */
  async connect(profile: SessionProfile): Promise<SessionSnapshot> {
    await this.startSession(profile);
    return this.waitForState('connected');
  }

  /** Starts the stored profile, and waits for the state `connected`. */
  async connectWithoutApp(
    trigger: 'tile' | 'system',
  ): Promise<SessionSnapshot> {
    await this.callHost('startStoredSession', trigger);
    return this.waitForState('connected');
  }

  /** Polls the session. Use `sessionHistory` for a state that may be brief. */
  waitForSession(
    isExpected: (session: SessionSnapshot) => boolean,
    timeoutMs?: number,
  ): Promise<SessionSnapshot> {
    let session: SessionSnapshot;
    return waitUntil(
      () => `another session than ${JSON.stringify(session)}`,
      async () => {
        session = await this.getSession();
        return isExpected(session) && session;
      },
      timeoutMs,
    );
  }

  /** Also waits for `systemStatus`, which a polled snapshot can precede. */
  waitForState(
    state: SessionState,
    timeoutMs?: number,
  ): Promise<SessionSnapshot> {
    return this.waitForSession(
      session => session.state === state && this.systemStatus?.state === state,
      timeoutMs,
    );
  }

  /** Moves the phone to `uplink`, or to airplane mode, and tells the core. */
  async switchNetwork(uplink: Uplink | null): Promise<void> {
    await configureUplink(this.network.hosts.phone, uplink);
    await this.reportNetwork(createNetworkState(uplink));
  }

  /** Changes what Android reports about the network, such as a captive portal. */
  async reportNetwork(changes: Partial<NetworkState>): Promise<void> {
    this.networkState = { ...this.networkState, ...changes };
    this.setVpn(this.vpn);
    await this.callHost('setNetwork', JSON.stringify(this.networkState));
  }

  setLockdown(isEnabled: boolean): Promise<void> {
    return setLockdown(this.network.hosts.phone, isEnabled);
  }

  async setScreenOn(isScreenOn: boolean): Promise<void> {
    await this.callHost('setScreenOn', String(isScreenOn));
  }

  /** Returns at once. Only the core's elapsed real time advances. */
  async simulateSuspend(durationMs: number): Promise<void> {
    await this.callHost('simulateSuspend', String(durationMs));
  }

  private handleMessage({ type, value }: HostMessage): void {
    if (type === 'event') {
      this.eventEmitter.emit(value);
    } else if (type === 'systemStatus') {
      this.systemStatus = JSON.parse(value) as SystemStatus;
    } else {
      this.setVpn((JSON.parse(value) as VpnInterface | null) ?? undefined);
    }
  }

  private setVpn(vpn: VpnInterface | undefined): void {
    const [dnsServer = UPLINKS.wifi.dnsServer] = this.networkState.dnsServers;
    this.vpn = vpn;
    this.installedApps.assignDnsServers(dnsServer, vpn);
  }
}

/** Starts a disconnected core on WiFi, with no stored start profile. */
export async function startPhone(
  network: TestNetwork,
  options: PhoneOptions = {},
): Promise<Phone> {
  const phone = new Phone(network, options);
  await phone.startProcess();
  return phone;
}
