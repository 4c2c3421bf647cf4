import { isIP } from 'node:net';

import { parse as parseAddress } from 'ipaddr.js';

import type {
  CertificateDetails,
  ProbeResult,
  SslFinding,
} from '../../../src/types/probes';
import { formatEndpoint, type Runner } from '..';

/** The X509_V_ERR codes of OpenSSL's x509_vfy.h. */
const FINDINGS_BY_ERROR: Record<string, SslFinding> = {
  9: 'not_yet_valid',
  10: 'expired',
  18: 'self_signed',
  19: 'unknown_issuer',
  20: 'unknown_issuer',
  21: 'unknown_issuer',
  62: 'name_mismatch',
  64: 'name_mismatch',
};

async function describeCertificate(
  runner: Runner,
  pem: string,
): Promise<CertificateDetails> {
  const output = await runner.run(
    [
      ...['openssl', 'x509', '-noout', '-nameopt', 'RFC2253', '-subject'],
      ...['-issuer', '-dates', '-sha256', '-fingerprint'],
      ...['-ext', 'subjectAltName'],
    ],
    { input: pem },
  );
  const getField = (name: string): string =>
    new RegExp(`^${name}=(.*)`, 'm').exec(output)?.[1] ?? '';
  const names = output.match(/(?<=DNS:|IP Address:)[^,\s]+/g) ?? [];
  return {
    subject: getField('subject'),
    issuer: getField('issuer'),
    notBeforeMs: Date.parse(getField('notBefore')),
    notAfterMs: Date.parse(getField('notAfter')),
    alternativeNames: names.map(name =>
      isIP(name) ? parseAddress(name).toString() : name,
    ),
    sha256: getField('sha256 Fingerprint'),
  };
}

/** Returns what `openssl s_client` sees, with sorted findings. */
export async function runOpensslClient(
  runner: Runner,
  host: string,
  port: number,
  rootsPath: string,
): Promise<ProbeResult<'sslCheck'>> {
  const { stdout, stderr } = await runner.tryRun([
    ...['openssl', 's_client', '-showcerts', '-no-CApath', '-no-CAstore'],
    ...['-connect', formatEndpoint(host, port), '-CAfile', rootsPath],
    ...[isIP(host) ? '-verify_ip' : '-verify_hostname', host],
  ]);
  const pems = stdout.match(/-+BEGIN CERT[^]+?END CERTIFICATE-+/g) ?? [];
  const errorCodes = stderr.match(/(?<=verify error:num=)\d+/g) ?? [];
  const findings = errorCodes.map(code => FINDINGS_BY_ERROR[code] ?? code);
  return {
    tlsVersion: `TLS ${/^New, TLSv([\d.]+)/m.exec(stdout)?.[1]}`,
    chain: await Promise.all(pems.map(pem => describeCertificate(runner, pem))),
    findings: [...new Set(findings)].sort() as SslFinding[],
  };
}
