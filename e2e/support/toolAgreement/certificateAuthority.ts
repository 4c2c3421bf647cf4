import type { Certificate, TestNetwork } from '..';

export interface CertificateOptions {
  subject: string;
  /** The value of subjectAltName. Without it, the certificate is a CA. */
  alternativeNames?: string;
  /** Without it, the certificate is self-signed. */
  issuer?: Certificate;
  expiryYear?: number;
}

function writeConfig(network: TestNetwork, alternativeNames?: string): string {
  return network.writeFile(
    'ca.cnf',
    `[authority]
    database = ${network.writeFile('index.txt', '')}
    new_certs_dir = ${network.directory}
    rand_serial = yes
    default_md = sha256
    policy = policy
    x509_extensions = extensions
    [policy]
    [extensions]
    ${alternativeNames ? `subjectAltName = ${alternativeNames}` : 'basicConstraints = critical,CA:TRUE'}`,
  );
}

/** Uses `openssl ca`, the only command that accepts dates in the past. */
export async function issueCertificate(
  network: TestNetwork,
  { subject, alternativeNames, issuer, expiryYear = 2099 }: CertificateOptions,
): Promise<Certificate> {
  const { run } = network.hosts.destination;
  const keyPath = network.createPath('key.pem');
  const requestPath = network.createPath('request.pem');
  const certificatePath = network.createPath('certificate.pem');
  await run([
    ...['openssl', 'req', '-noenc', '-subj', subject],
    ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ...['-keyout', keyPath, '-out', requestPath],
  ]);
  await run([
    ...['openssl', 'ca', '-batch', '-notext', '-preserveDN'],
    ...['-config', writeConfig(network, alternativeNames)],
    ...['-name', 'authority', '-in', requestPath, '-out', certificatePath],
    ...['-startdate', '20200102030405Z'],
    ...['-enddate', `${expiryYear}0607080910Z`],
    ...['-keyfile', issuer?.keyPath ?? keyPath],
    ...(issuer ? ['-cert', issuer.certificatePath] : ['-selfsign']),
  ]);
  return { certificatePath, keyPath };
}
