import { commitCatalog } from '../../src/reducers/servers/catalogThunks';
import {
  confirmFingerprint,
  confirmHomeOnly,
  confirmUnencrypted,
} from '../../src/reducers/servers/confirmationThunks';
import { selectServer } from '../../src/reducers/servers/selectionThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import {
  selectIsActiveServerRemoved,
  selectSelectedServer,
  selectStoredMeasurements,
} from '../../src/selectors/serverSelectors';
import { setUpSubscriber } from '../support/subscriptionFixture';

const subscriber = setUpSubscriber();
const { dispatch, subscribeTo, refreshWith, getServer, getServers } =
  subscriber;

const formatBody = (...links) =>
  links.map(link => `trojan://${link}`).join('\n');

// `expectedIndexes` holds each new server's former index, or -1 for a new id.
test.each([
  [
    'same endpoint and name',
    ['p@a.test#One', 'p@a.test#Two'],
    ['p@a.test#Two', 'p@a.test#One'],
    [1, 0],
  ],
  [
    'changed name and SNI',
    ['p@a.test?sni=x#9 GB', 'p@b.test#9 GB'],
    ['p@b.test#8 GB', 'p@a.test?sni=y#8 GB'],
    [1, 0],
  ],
  [
    'Host header before SNI',
    ['p@a.test?type=ws&host=h1&sni=s1#A', 'p@a.test?type=ws&host=h2&sni=s2#B'],
    ['p@a.test?type=ws&host=h2&sni=s1#C', 'p@a.test?type=ws&host=h1&sni=s2#D'],
    [1, 0],
  ],
  [
    'SNI before body order',
    ['p@a.test?sni=s1#A', 'p@a.test?sni=s2#B'],
    ['p@a.test?sni=s2#C', 'p@a.test?sni=s1#D'],
    [1, 0],
  ],
  [
    'body order',
    ['p@a.test#A', 'p@a.test#B'],
    ['p@a.test#C', 'p@a.test#D', 'p@a.test#E'],
    [0, 1, -1],
  ],
  [
    'rotated address and credential',
    ['p@a.test#One', 'p@b.test#Two'],
    ['q@c.test#Two', 'q@d.test#One'],
    [1, 0],
  ],
  ['ambiguous name', ['p@a.test#One', 'q@b.test#One'], ['r@c.test#One'], [-1]],
  [
    'ambiguous endpoint',
    ['p@a.test#A'],
    ['p@b.test#B', 'p@c.test#C'],
    [-1, -1],
  ],
  [
    'random address and changed plan figures in the name',
    ['p@x1.a.test#Oslo 9.5 GB 3 days', 'p@x2.a.test#Riga 9.5 GB 3 days'],
    ['p@x3.a.test#Riga 870 MB 1 day', 'p@x4.a.test#Oslo 870 MB 1 day'],
    [1, 0],
  ],
  [
    'random Host header',
    ['p@cdn.test?type=ws&host=x1.a.test#A'],
    ['p@cdn.test?type=ws&host=x2.a.test#A'],
    [0],
  ],
  [
    'rotated credential under a repeated name',
    ['p@a.test#A', 'p@b.test#A'],
    ['q@b.test#A', 'q@a.test#A'],
    [1, 0],
  ],
  [
    'another address and name',
    ['p@a.test:81#A', 'p@a.test:82#B'],
    ['p@b.test:82#C', 'p@c.test:81#D'],
    [-1, -1],
  ],
  [
    'another address and number',
    ['p@a.test#Istanbul 01'],
    ['p@b.test#Istanbul 02'],
    [-1],
  ],
  [
    'another Host header and name behind one CDN address',
    ['p@cdn.test?type=ws&host=a.test#A'],
    ['p@cdn.test?type=ws&host=b.test#B'],
    [-1],
  ],
  [
    'another SNI and name behind one CDN address',
    ['p@cdn.test?type=grpc&sni=a.test#A'],
    ['p@cdn.test?type=grpc&sni=b.test#B'],
    [-1],
  ],
  [
    'another SNI and name behind one TLS relay',
    ['p@relay.test?sni=a.test#A'],
    ['p@relay.test?sni=b.test#B'],
    [-1],
  ],
])('matching: %s', async (_title, oldLinks, newLinks, expectedIndexes) => {
  await subscribeTo(formatBody(...oldLinks));
  const oldIds = getServers().map(({ id }) => id);

  await refreshWith(formatBody(...newLinks));

  expect(getServers().map(({ id }) => oldIds.indexOf(id))).toEqual(
    expectedIndexes,
  );
});

test('the active server counts as removed when another with its login replaces it', async () => {
  await subscribeTo(formatBody('p@tr.test#Istanbul 01'));
  await dispatch(startSession('tunnel'));

  await refreshWith(formatBody('p@ru.test#Moscow 01'));

  expect(subscriber.app.select(selectIsActiveServerRemoved)).toBe(true);
});

test('a selected entry that becomes a notice gives the selection to its server', async () => {
  await subscribeTo(formatBody('p@a.test#Info', 'p@a.test#Oslo'));
  await dispatch(selectServer(getServer('Info').id));

  await refreshWith(formatBody('p@a.test#剩余流量：98.5 GB', 'p@a.test#Oslo'));

  expect(subscriber.app.select(selectSelectedServer).name).toBe('Oslo');
});

describe.each([
  [
    'confirmedCertificateSha256',
    id => confirmFingerprint(id, { kind: 'certificate', pin: 'ab12' }),
  ],
  [
    'confirmedHostKey',
    id => confirmFingerprint(id, { kind: 'hostKey', pin: 'ssh-ed25519 AAAA' }),
  ],
  [
    'confirmedAllowedIps',
    id => confirmHomeOnly({ id, allowedIps: '10.0.0.0/8' }),
  ],
  ['isUnencryptedConfirmed', confirmUnencrypted],
])('%s', (field, confirmServer) => {
  test.each([
    ['stays with a new password', 'q@a.test:443#Oslo', true],
    ['ends with the host', 'p@b.test:443#Oslo', false],
    ['ends with the port', 'p@a.test:444#Oslo', false],
  ])('%s', async (_title, newLink, isKept) => {
    await subscribeTo(formatBody('p@a.test:443#Oslo'));
    await dispatch(confirmServer(getServer('Oslo').id));

    await refreshWith(formatBody(newLink));

    expect(getServer('Oslo')[field] !== undefined).toBe(isKept);
  });
});

test.each([
  [
    'a rejected login stays without a change',
    { failureCode: 'login_rejected' },
    'p@a.test#Oslo',
    1,
  ],
  [
    'a rejected login ends with the password',
    { failureCode: 'login_rejected' },
    'q@a.test#Oslo',
    0,
  ],
  ['a latency ends with the address', { latencyMs: 20 }, 'p@b.test#Oslo', 0],
])('measurements: %s', async (_title, measurement, newLink, expectedCount) => {
  await subscribeTo(formatBody('p@a.test#Oslo'));
  await dispatch(
    commitCatalog({ measurements: { [getServer('Oslo').id]: measurement } }),
  );

  await refreshWith(formatBody(newLink));

  expect(
    Object.keys(subscriber.app.select(selectStoredMeasurements)),
  ).toHaveLength(expectedCount);
});
