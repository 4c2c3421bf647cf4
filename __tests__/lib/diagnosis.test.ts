import { getBannerText } from '../../src/lib/session/bannerText';
import {
  describeFailure,
  formatFailureReport,
  getStageResults,
} from '../../src/lib/session/diagnosis';
import { activateLanguage, createI18n } from '../../src/services/i18n';

const SERVER = {
  protocol: 'vmess',
  name: 'secret-name',
  host: 'secret.example.com',
  port: 48213,
  uuid: 'secret-id',
  path: '/secret-path',
  sni: 'secret.example.net',
  network: 'ws',
  security: 'tls',
};
const NO_RESPONSE = { code: 'no_response', stage: 'login' };
const i18n = createI18n();

beforeAll(() => activateLanguage(i18n, 'en'));

test('stages before the failed one pass and later ones are skipped', () => {
  const results = getStageResults({ code: 'tls_failed', stage: 'tls' }, SERVER);

  expect(results.map(({ result }) => result)).toEqual([
    'passed',
    'passed',
    'passed',
    'failed',
    'skipped',
    'skipped',
  ]);
});

test('a server without TLS has no TLS stage', () => {
  const results = getStageResults(NO_RESPONSE, { ...SERVER, security: 'none' });

  expect(results.map(({ stage }) => stage)).not.toContain('tls');
});

test('the report names the cause without an address or a credential', () => {
  const report = formatFailureReport(NO_RESPONSE, SERVER, '1.0.0');

  expect(report).toContain('cause: no_response');
  expect(report).not.toMatch(/secret|48213/);
});

test('the report lists the frames of a recovered panic', () => {
  const frames = ['relay.copyStream (tcpflow.go:54)'];

  const report = formatFailureReport(NO_RESPONSE, SERVER, '1.0.0', frames);

  expect(report).toContain('panic at relay.copyStream (tcpflow.go:54)');
});

test.each([
  ['vmess', true],
  ['trojan', false],
])('silence from a %s server mentions the clock: %s', (protocol, expected) => {
  const sentence = describeFailure(
    NO_RESPONSE,
    { ...SERVER, protocol },
    i18n.t,
  );

  expect(sentence.includes('clock')).toBe(expected);
});

test('an HTML banner loses its tags and keeps other angle brackets', () => {
  expect(
    getBannerText('<font color="red">Hi</font><br>Mail <ops@example.com>'),
  ).toBe('Hi\nMail <ops@example.com>');
});

test.each([
  [407, /proxy rejected the login/],
  [401, /proxy rejected the login/],
  [403, /proxy didn’t connect to the server \(HTTP 403\)/],
])('status %i from an HTTP proxy names the proxy', (httpStatus, expected) => {
  const server = { protocol: 'ssh', network: 'httpconnect' };

  expect(
    describeFailure({ code: 'http_status', httpStatus }, server, i18n.t),
  ).toMatch(expected);
});
