import {
  createTestNetwork,
  type NetworkOptions,
  type Phone,
  startPhone,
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
