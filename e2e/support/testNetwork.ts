import { ADDRESSES } from './addresses';
import { startDestination } from './destination';
import { createLinkController, type LinkConditions } from './linkConditions';
import {
  createNetworkBase,
  type NetworkBase,
  type NetworkOptions,
} from './networkBase';
import {
  type DnsService,
  type PublicResolver,
  startNetworkResolver,
  startPublicResolver,
} from './resolvers';
import { createSandbox } from './sandbox';
import type { Service } from './service';

export interface TestNetwork extends NetworkBase {
  /** The default tunnel and Control DNS, and the resolver of the other hosts. */
  resolver: PublicResolver;
  /** The resolver of WiFi and mobile data, on the router. */
  networkResolver: DnsService;
  destination: Service;
  setLinkConditions: (conditions: LinkConditions) => Promise<void>;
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
  return {
    ...base,
    resolver,
    networkResolver,
    destination,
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
