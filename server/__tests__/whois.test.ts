import { expectError } from './support/responses';
import {
  BOOTSTRAP_URL,
  createRdapEntity,
  createRdapResponse,
  createRegistryText,
  NO_RESPONSE,
  REGISTRY_DATA,
  startWhoisApp,
} from './support/whoisApp';

const REGISTRY_URL = 'https://rdap.registry.example/domain/example.org';
const REGISTRAR_URL = 'https://rdap.registrar.example/domain/example.org';
const PORT_43_REGISTRY = { 'whois.registry.example': createRegistryText() };
const NO_PORT_43_REGISTRY = { 'whois.iana.org': 'domain: COM\nwhois:\n' };

describe('input', () => {
  test.each([
    ['www.example.co.uk', 'example.co.uk'],
    ['user.github.io', 'github.io'],
    ['WWW.München.de.', 'xn--mnchen-3ya.de'],
  ])('%s is reduced to %s', async (input, domain) => {
    const { lookupDomain, queries } = await startWhoisApp({
      whois: PORT_43_REGISTRY,
    });

    expect((await lookupDomain(input)).body.domain).toBe(domain);
    expect(queries.at(-1)).toBe(`${domain}\r\n`);
  });

  test.each([
    ['192.0.2.1', 400, 'invalid_input'],
    ['2001:db8::1', 400, 'invalid_input'],
    ['com', 400, 'invalid_input'],
    ['co.uk', 400, 'invalid_input'],
    ['-h.example.com', 400, 'invalid_input'],
    ['example.com\r\nhelp', 400, 'invalid_input'],
    ['example.invalid', 422, 'unsupported_tld'],
  ])('%j is refused before any connection', async (input, status, code) => {
    const { lookupDomain, resolveHost } = await startWhoisApp();

    expectError(await lookupDomain(input), status, code);
    expect(resolveHost).not.toHaveBeenCalled();
  });
});

describe('RDAP', () => {
  async function lookupWithRdap(registryResponse, registrarResponse) {
    const { lookupDomain } = await startWhoisApp({
      whois: PORT_43_REGISTRY,
      http: {
        [REGISTRY_URL]: registryResponse,
        [REGISTRAR_URL]: registrarResponse,
      },
    });
    return (await lookupDomain('example.org')).body;
  }
  const REFERRING_RESPONSE = createRdapResponse({ referrals: [REGISTRAR_URL] });

  test("the registrar adds the registrant, and the registry's dates stay", async () => {
    const registrarResponse = createRdapResponse({
      entities: [createRdapEntity('registrant', 'Example Org')],
      events: [
        { eventAction: 'expiration', eventDate: '2040-01-01T00:00:00Z' },
      ],
    });

    expect(await lookupWithRdap(REFERRING_RESPONSE, registrarResponse)).toEqual(
      {
        ...REGISTRY_DATA,
        domain: 'example.org',
        registrant: 'Example Org',
        redacted: false,
        partial: false,
        source: 'rdap',
      },
    );
  });

  test.each([
    { entities: [createRdapEntity('registrant', 'REDACTED FOR PRIVACY')] },
    { redacted: [{ name: { type: 'Registrant Name' } }] },
  ])('a redacted registrant is null (%#)', async fields => {
    expect(await lookupWithRdap(createRdapResponse(fields))).toMatchObject({
      registrant: null,
      redacted: true,
    });
  });

  test('404 means that the domain is not registered', async () => {
    expect(await lookupWithRdap({ status: 404 })).toMatchObject({
      registered: false,
      registrar: null,
      registrant: null,
      created: null,
      expires: null,
      nameservers: [],
    });
  });

  test('a creation date outranks the status "pending release"', async () => {
    const response = createRdapResponse({ status: ['pending release'] });

    expect((await lookupWithRdap(response)).registered).toBe(true);
  });

  test('a date without a time is returned without one', async () => {
    const events = [{ eventAction: 'registration', eventDate: '2011-03-04' }];

    const { created } = await lookupWithRdap(createRdapResponse({ events }));

    expect(created).toBe('2011-03-04');
  });

  test('a redirect is followed', async () => {
    const redirect = { status: 302, headers: { location: REGISTRAR_URL } };

    expect(await lookupWithRdap(redirect, createRdapResponse())).toMatchObject({
      source: 'rdap',
      partial: false,
    });
  });

  const FAILURES = [
    ['is throttled', { status: 429 }],
    ['returns unrelated JSON', { body: { message: 'maintenance' } }],
    [
      'returns an HTML 404',
      { status: 404, headers: { 'content-type': 'text/html' } },
    ],
    ['exceeds 1 MB', createRdapResponse({ padding: 'a'.repeat(1_000_000) })],
    [
      'redirects in a loop',
      { status: 302, headers: { location: 'example.org' } },
    ],
    ['is silent', NO_RESPONSE],
  ];

  test.each(FAILURES)(
    'port 43 is used when the registry %s',
    async (_title, response) => {
      expect(await lookupWithRdap(response)).toMatchObject({
        ...REGISTRY_DATA,
        source: 'whois',
      });
    },
  );

  test.each(FAILURES)(
    'the result is partial when the registrar %s',
    async (_title, response) => {
      expect(await lookupWithRdap(REFERRING_RESPONSE, response)).toMatchObject({
        ...REGISTRY_DATA,
        source: 'rdap',
        partial: true,
      });
    },
  );

  test('at most 2 referrals are requested', async () => {
    const referrals = [1, 2, 3].map(index => `https://r${index}.example/`);
    const { lookupDomain, requestedUrls } = await startWhoisApp({
      http: { [REGISTRY_URL]: createRdapResponse({ referrals }) },
    });

    await lookupDomain('example.org');

    expect(requestedUrls.slice(2)).toEqual(referrals.slice(0, 2));
  });
});

describe('RDAP and port 43 together', () => {
  test('port 43 is not queried when RDAP responds in time', async () => {
    const { lookupDomain, queries } = await startWhoisApp({
      whois: PORT_43_REGISTRY,
      http: { [REGISTRY_URL]: createRdapResponse() },
    });

    await lookupDomain('example.org');

    expect(queries).toEqual([]);
  });

  test.each([
    ['does not exist', NO_PORT_43_REGISTRY],
    ['is silent', { 'whois.registry.example': NO_RESPONSE }],
  ])('a slow RDAP response is used when port 43 %s', async (_title, whois) => {
    const { lookupDomain, queries } = await startWhoisApp({
      whois,
      http: { [REGISTRY_URL]: { ...createRdapResponse(), delayMs: 2200 } },
    });

    const { body } = await lookupDomain('example.org');

    expect(body).toMatchObject({ ...REGISTRY_DATA, source: 'rdap' });
    expect(queries).toContain('org\r\n');
  });
});

describe('bootstrap', () => {
  const UNLISTED_URL = 'https://rdap.nic.ch/domain/example.ch';

  test.each([
    [
      'example.io',
      'https://rdap.identitydigital.services/rdap/domain/example.io',
    ],
    [
      'example.me',
      'https://rdap.identitydigital.services/rdap/domain/example.me',
    ],
    ['example.ch', UNLISTED_URL],
  ])('%s uses RDAP although the file omits it', async (domain, url) => {
    const { lookupDomain } = await startWhoisApp({
      http: { [url]: createRdapResponse() },
    });

    expect((await lookupDomain(domain)).body.source).toBe('rdap');
  });

  test('an unlisted server is used when the download fails', async () => {
    const { lookupDomain } = await startWhoisApp({
      http: {
        [BOOTSTRAP_URL]: { status: 503 },
        [UNLISTED_URL]: createRdapResponse(),
      },
    });

    expect((await lookupDomain('example.ch')).body.source).toBe('rdap');
  });

  test('an entry in the file replaces an unlisted server', async () => {
    const services = [[['ch'], ['https://rdap.registry.example/v1']]];
    const { lookupDomain, requestedUrls } = await startWhoisApp({
      http: { [BOOTSTRAP_URL]: { body: { services } } },
    });

    await lookupDomain('example.ch');

    expect(requestedUrls).toEqual([
      BOOTSTRAP_URL,
      'https://rdap.registry.example/v1/domain/example.ch',
    ]);
  });

  test('the file and the port 43 server are requested from IANA once', async () => {
    const { lookupDomain, requestedUrls, queries } = await startWhoisApp({
      whois: PORT_43_REGISTRY,
    });

    await lookupDomain('a.com');
    await lookupDomain('b.com');

    expect(requestedUrls).toEqual([BOOTSTRAP_URL]);
    expect(queries).toEqual(['com\r\n', 'a.com\r\n', 'b.com\r\n']);
  });

  test('port 43 is used until a failed download is retried', async () => {
    const bootstrapResponse = {};
    const { lookupDomain } = await startWhoisApp({
      whois: PORT_43_REGISTRY,
      http: {
        [BOOTSTRAP_URL]: bootstrapResponse,
        [REGISTRY_URL]: createRdapResponse(),
      },
    });
    expect((await lookupDomain('example.org')).body.source).toBe('whois');

    bootstrapResponse.body = {
      services: [[['org'], ['https://rdap.registry.example/']]],
    };
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 60_000);

    expect((await lookupDomain('example.org')).body.source).toBe('rdap');
  });

  test.each([
    ['example.com', 422, 'unsupported_tld'],
    ['example.org', 502, 'upstream_failure'],
  ])(
    'without port 43 or working RDAP, %s gives %i',
    async (domain, status, code) => {
      const { lookupDomain } = await startWhoisApp({
        whois: NO_PORT_43_REGISTRY,
      });

      expectError(await lookupDomain(domain), status, code);
    },
  );
});

describe('port 43', () => {
  async function lookupWithReferral(registrarText, otherResponses) {
    const { lookupDomain } = await startWhoisApp({
      whois: {
        'whois.registry.example': createRegistryText('whois.registrar.example'),
        'whois.registrar.example': registrarText,
        ...otherResponses,
      },
    });
    return (await lookupDomain('example.com')).body;
  }
  const REGISTRAR_TEXT = `Registrar WHOIS Server: WHOIS.registrar.example
Creation Date: 2001-01-01T00:00:00Z
Registrar Registration Expiration Date: 2040-01-01T00:00:00Z
Registrant Organization: Example Org`;

  test("the registrar adds the registrant, and the registry's dates stay", async () => {
    expect(await lookupWithReferral(REGISTRAR_TEXT)).toEqual({
      ...REGISTRY_DATA,
      domain: 'example.com',
      registrant: 'Example Org',
      redacted: false,
      partial: false,
      source: 'whois',
    });
  });

  test.each([
    ['refuses the connection', undefined],
    ['is throttled', 'Query limit exceeded'],
    ['does not know the domain', 'No match for "EXAMPLE.COM"'],
    ['is silent', NO_RESPONSE],
  ])('the result is partial when the registrar %s', async (_title, text) => {
    expect(await lookupWithReferral(text)).toMatchObject({
      ...REGISTRY_DATA,
      partial: true,
    });
  });

  test.each([
    ['the second referral is followed', REGISTRAR_TEXT, 'Example Org'],
    [
      'the third referral is not followed',
      createRegistryText('third.example'),
      null,
    ],
  ])('%s', async (_title, secondText, registrant) => {
    const result = await lookupWithReferral(
      createRegistryText('second.example'),
      {
        'second.example': secondText,
        'third.example': REGISTRAR_TEXT,
      },
    );

    expect(result.registrant).toBe(registrant);
  });

  test.each([
    ['refuses the connection', undefined, 502, 'upstream_failure'],
    ['is throttled', '% Too many requests', 502, 'upstream_failure'],
    [
      'exceeds 1 MB',
      createRegistryText().padEnd(1_000_001),
      502,
      'upstream_failure',
    ],
    ['is silent', NO_RESPONSE, 504, 'upstream_timeout'],
  ])(
    'it is an error when the registry %s',
    async (_title, text, status, code) => {
      const { lookupDomain } = await startWhoisApp({
        whois: { 'whois.registry.example': text },
      });

      expectError(await lookupDomain('example.com'), status, code);
    },
  );
});
