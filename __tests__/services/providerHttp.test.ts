import { ProbeError } from '../../src/services/probeRunner';
import { createProviderHttp } from '../../src/services/providerHttp';

const SEARCH = { resolvers: [], strategy: { mode: 'automatic' } };

async function listUsedClients({ mode, bypassesTunnel, coreErrorCode }) {
  const usedClients = [];
  const services = {
    tunnel: { getSession: async () => ({ mode }) },
    http: { get: async () => usedClients.push('system') },
    directHttp: {
      get: async (_, { search }) => {
        usedClients.push(search === SEARCH && 'core');
        if (coreErrorCode) {
          throw new ProbeError(coreErrorCode);
        }
      },
    },
  };
  await createProviderHttp(services, SEARCH, bypassesTunnel)
    .get('https://panel.example.com/sub', {})
    .catch(() => {});
  return usedClients;
}

test.each([
  [{}, ['core']],
  [{ mode: 'control' }, ['core']],
  [{ mode: 'tunnel' }, ['system']],
  [{ coreErrorCode: 'unreachable' }, ['core', 'system']],
  [{ coreErrorCode: 'response_too_large' }, ['core']],
  [
    { mode: 'tunnel', bypassesTunnel: true, coreErrorCode: 'unreachable' },
    ['core'],
  ],
])('a subscription request with %j uses %j', async (conditions, expected) => {
  expect(await listUsedClients(conditions)).toEqual(expected);
});
