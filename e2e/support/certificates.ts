import { isIP } from 'node:net';

import type { Runner } from './host';
import type { Sandbox } from './sandbox';

export interface Certificate {
  certificatePath: string;
  keyPath: string;
}

/**
 * Creates a P-256 certificate for hostnames or addresses. Without `issuer` it is
 * self-signed and can act as a CA.
 */
export async function createCertificate(
  sandbox: Sandbox,
  runner: Runner,
  names: string[],
  issuer?: Certificate,
): Promise<Certificate> {
  const certificatePath = sandbox.createPath('certificate.pem');
  const keyPath = sandbox.createPath('key.pem');
  const alternativeNames = names.map(
    name => `${isIP(name) ? 'IP' : 'DNS'}:${name}`,
  );
  const command = [
    ...['openssl', 'req', '-x509', '-noenc', '-days', '30'],
    ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ...['-subj', `/CN=${names[0]}`],
    ...['-addext', `subjectAltName=${alternativeNames.join(',')}`],
    ...['-out', certificatePath, '-keyout', keyPath],
  ];
  if (issuer) {
    command.push('-CA', issuer.certificatePath, '-CAkey', issuer.keyPath);
    command.push('-addext', 'basicConstraints=critical,CA:FALSE');
  }
  await runner.run(command);
  return { certificatePath, keyPath };
}
