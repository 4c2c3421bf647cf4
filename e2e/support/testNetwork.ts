import { ADDRESSES } from './addresses';
import { type Certificate, createCertificate } from './certificates';
import { startDestination } from './destination';
import { createLinkController, type LinkConditions } from './linkConditions';
import { addProtectedSocketRules, configureUplink } from './phoneSystem';
import {
  type DnsService,
  type PublicResolver,
  startNetworkResolver,
  startPublicResolver,
} from './resolvers';
import { createSandbox, type Sandbox } from './sandbox';
import type { Service } from './service';
import { createHosts, type Hosts } from './topology';

export interface NetworkOptions {
  /** Zone file lines for every resolver. Their names end in `example.net.` */
  dnsRecords?: string[];
}

/** A network before its services have started. */
export interface NetworkBase extends Sandbox, Required<NetworkOptions> {
  hosts: Hosts;
  /** The CA that the core, curl, Node and Go programs in the network trust. */
  authority: Certificate;
  /** Valid for `*.example.com`, `*.example.net` and every entry of ADDRESSES. */
  certificate: Certificate;
}

export interface TestNetwork extends NetworkBase {
  /** The default tunnel and Control DNS, and the resolver of the other hosts. */
  resolver: PublicResolver;
  /** The resolver of WiFi and mobile data, on the router. */
  networkResolver: DnsService;
  destination: Service;
  /** Returns a port that no host of this network uses. */
  allocatePort: () => number;
  setLinkConditions: (conditions: LinkConditions) => Promise<void>;
}

const FIRST_ALLOCATED_PORT = 20_000;

const CERTIFICATE_NAMES = [
  ...['*.example.com', 'example.com', '*.example.net', 'example.net'],
  ...Object.values(ADDRESSES).flatMap(addresses => Object.values(addresses)),
];

async function createNetworkBase(
  sandbox: Sandbox,
  { dnsRecords = [] }: NetworkOptions,
): Promise<NetworkBase> {
  const hosts = await createHosts(sandbox);
  const [authority] = await Promise.all([
    createCertificate(sandbox, hosts.backbone, ['ca.example.net']),
    configureUplink(hosts.phone, 'wifi'),
    addProtectedSocketRules(hosts.phone),
  ]);
  const certificate = await createCertificate(
    sandbox,
    hosts.backbone,
    CERTIFICATE_NAMES,
    authority,
  );
  sandbox.environment.SSL_CERT_FILE = authority.certificatePath;
  sandbox.environment.NODE_EXTRA_CA_CERTS = authority.certificatePath;
  return { ...sandbox, hosts, authority, certificate, dnsRecords };
}

async function startServices(base: NetworkBase): Promise<TestNetwork> {
  const [resolver, networkResolver, destination] = await Promise.all([
    startPublicResolver(base, 'resolver'),
    startNetworkResolver(base),
    startDestination(base, base.hosts.destination, [
      ...Object.values(ADDRESSES.destination),
      ...Object.values(ADDRESSES.secondDestination),
    ]),
    startDestination(base, base.hosts.lan, [ADDRESSES.lan.host]),
  ]);
  let nextPort = FIRST_ALLOCATED_PORT;
  return {
    ...base,
    resolver,
    networkResolver,
    destination,
    allocatePort: () => nextPort++,
    setLinkConditions: createLinkController(base.hosts),
  };
}

/** The caller must call `close`, which also ends every process in the network. */
export async function createTestNetwork(
  options: NetworkOptions = {},
): Promise<TestNetwork> {
  const sandbox = await createSandbox();
  try {
    return await startServices(await createNetworkBase(sandbox, options));
  } catch (error) {
    await sandbox.close();
    throw error;
  }
}

/** Runs `action` on a new network, and closes it whether or not `action` throws. */
export async function runInTestNetwork<T>(
  action: (network: TestNetwork) => Promise<T>,
  options?: NetworkOptions,
): Promise<T> {
  const network = await createTestNetwork(options);
  try {
    return await action(network);
  } finally {
    await network.close();
  }
}
