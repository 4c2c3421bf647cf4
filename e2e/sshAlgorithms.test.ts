import { setUpFixture } from './jest/fixture';
import { createTunnelProfile, startSshServer } from './support';

const fixture = setUpFixture();

test.each([
  ['KexAlgorithms=diffie-hellman-group-exchange-sha256', undefined],
  ['KexAlgorithms=diffie-hellman-group16-sha512', undefined],
  ['KexAlgorithms=diffie-hellman-group1-sha1', 'algorithm_unsupported'],
  ['Ciphers=aes128-cbc', 'algorithm_unsupported'],
])('sshd with %s gives the failure %s', async (option, expectedCode) => {
  const { network, phone } = fixture;
  const { server } = await startSshServer(network, {
    extraArguments: ['-o', option],
  });

  await phone.startSession(createTunnelProfile(network, server));
  const session = await phone.waitForSession(
    ({ state, failure }) => state === 'connected' || Boolean(failure),
  );

  expect(session.failure?.code).toBe(expectedCode);
});
