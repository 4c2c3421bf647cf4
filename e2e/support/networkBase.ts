import { ADDRESSES } from './addresses';
import { type Certificate, createCertificate } from './certificates';
import { addProtectedSocketRules, configureUplink } from './phoneSystem';
import type { Sandbox } from './sandbox';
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
  /** Returns a port that no host of this network uses. */
  allocatePort: () => number;
}

const FIRST_ALLOCATED_PORT = 20_000;

const CERTIFICATE_NAMES = [
  ...['*.example.com', 'example.com', '*.example.net', 'example.net'],
  ...Object.values(ADDRESSES).flatMap(addresses => Object.values(addresses)),
];

export async function createNetworkBase(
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
  let nextPort = FIRST_ALLOCATED_PORT;
  const allocatePort = (): number => nextPort++;
  return {
    ...sandbox,
    hosts,
    authority,
    certificate,
    dnsRecords,
    allocatePort,
  };
}
