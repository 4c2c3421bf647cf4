import type { TunnelProfile } from '../../src/types/profile';
import {
  createTestNetwork,
  createTunnelProfile,
  type LinkedVpnServer,
  type NetworkOptions,
  type Phone,
  type ServerKind,
  startPhone,
  startVpnServer,
  type TestNetwork,
} from '../support';

export interface Fixture {
  network: TestNetwork;
  phone: Phone;
}

/** Gives every test of the calling file a new network and a disconnected phone. */
export function setUpFixture(options?: NetworkOptions): Fixture {
  const fixture = {} as Fixture;
  beforeEach(async () => {
    fixture.network = await createTestNetwork(options);
    fixture.phone = await startPhone(fixture.network);
  });
  afterEach(() => fixture.network?.close());
  return fixture;
}

/** Starts a server of `kind`, and connects the phone to it. */
export async function connectToNewServer(
  { network, phone }: Fixture,
  kind: ServerKind,
  settings?: Partial<TunnelProfile>,
): Promise<LinkedVpnServer> {
  const vpnServer = await startVpnServer(network, kind);
  await phone.connect(createTunnelProfile(network, vpnServer.server, settings));
  return vpnServer;
}
