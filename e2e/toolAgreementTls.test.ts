import { readFileSync } from 'node:fs';

import {
  ADDRESSES,
  type Certificate,
  createTestNetwork,
  HOSTNAMES,
  type Phone,
  startPhone,
  type TestNetwork,
} from './support';
import {
  type CertificateOptions,
  issueCertificate,
} from './support/toolAgreement/certificateAuthority';
import { runOpensslClient } from './support/toolAgreement/openssl';

let network: TestNetwork;
let phone: Phone;
let intermediate: Certificate;
let userAuthority: Certificate;
let rootsPath: string;

beforeAll(async () => {
  network = await createTestNetwork();
  const root = await issueCertificate(network, { subject: '/CN=System Root' });
  userAuthority = await issueCertificate(network, { subject: '/CN=User Root' });
  intermediate = await issueCertificate(network, {
    subject: '/C=NO/O=Example, Inc./CN=Issuing CA/emailAddress=ca@example.com',
    issuer: root,
  });
  rootsPath = network.writeFile(
    'roots.pem',
    [root, userAuthority]
      .map(({ certificatePath }) => readFileSync(certificatePath, 'utf8'))
      .join(''),
  );
  // As on Android, Go reads only the system roots, and the host adds the user's.
  phone = await startPhone(
    { ...network, authority: { ...root, certificatePath: rootsPath } },
    { environment: { SSL_CERT_FILE: root.certificatePath } },
  );
});

afterAll(() => network?.close());

/** Serves a new certificate, and returns our result once it equals OpenSSL's. */
async function compareWithOpenssl(
  options: Partial<CertificateOptions>,
  serverOptions: string[] = [],
  host = HOSTNAMES.destination,
) {
  const leaf = await issueCertificate(network, {
    subject: '/CN=Site',
    alternativeNames: `DNS:*.example.com,IP:${ADDRESSES.destination.ipv6}`,
    ...options,
  });
  const port = network.allocatePort();
  await network.hosts.destination.startService(
    [
      ...['openssl', 's_server', '-www', '-port', String(port)],
      ...['-cert', leaf.certificatePath, '-key', leaf.keyPath],
      ...serverOptions,
    ],
    { port },
  );
  const result = await phone.probes.runProbe('sslCheck', {
    host,
    port,
    route: 'direct',
  });
  expect({ ...result, findings: [...result.findings].sort() }).toEqual(
    await runOpensslClient(network.hosts.phone, host, port, rootsPath),
  );
  return result;
}

const getChainOptions = () => ['-cert_chain', intermediate.certificatePath];

test.each([HOSTNAMES.destination, ADDRESSES.destination.ipv6])(
  'SSL Check agrees with openssl on a valid chain for %s',
  async host => {
    const result = await compareWithOpenssl(
      { issuer: intermediate },
      getChainOptions(),
      host,
    );

    expect(result).toMatchObject({ tlsVersion: 'TLS 1.3', findings: [] });
    expect(result.chain).toHaveLength(2);
  },
);

test('SSL Check agrees with openssl on an expired certificate', async () => {
  const { findings } = await compareWithOpenssl(
    { issuer: intermediate, expiryYear: 2021 },
    getChainOptions(),
  );

  expect(findings).toEqual(['expired']);
});

test('SSL Check agrees with openssl on a self-signed certificate', async () => {
  const { findings } = await compareWithOpenssl({});

  expect(findings).toEqual(['self_signed']);
});

test('SSL Check agrees with openssl on a certificate for another name', async () => {
  const { findings } = await compareWithOpenssl(
    { issuer: intermediate, alternativeNames: 'DNS:other.example.com' },
    getChainOptions(),
  );

  expect(findings).toEqual(['name_mismatch']);
});

test('SSL Check agrees with openssl on an incomplete chain', async () => {
  const { findings } = await compareWithOpenssl({ issuer: intermediate });

  expect(findings).toEqual(['unknown_issuer']);
});

test('SSL Check agrees with openssl on several faults at once', async () => {
  const { findings } = await compareWithOpenssl({
    alternativeNames: 'DNS:other.example.com',
    expiryYear: 2021,
  });

  expect(findings).toEqual(['expired', 'name_mismatch', 'self_signed']);
});

test('SSL Check trusts a user-installed CA', async () => {
  const { findings } = await compareWithOpenssl({ issuer: userAuthority });

  expect(findings).toEqual([]);
});

test('SSL Check agrees with openssl on a server limited to TLS 1.2', async () => {
  const { tlsVersion } = await compareWithOpenssl({}, ['-tls1_2']);

  expect(tlsVersion).toBe('TLS 1.2');
});
