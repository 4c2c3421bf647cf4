import fc from 'fast-check';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseConfig } from '../config';
import { loadAsnTable } from '../geoip/asnTable';
import { loadIpLookup } from '../geoip/lookup';
import { expectError } from './support/responses';
import { addCleanup, startApp } from './support/testApp';

/** Returns a function that requests /ip with the given X-Forwarded-For. */
async function startProxiedApp(environment = {}, dependencies = {}) {
  const { sendRequest } = await startApp({
    environment: { TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8', ...environment },
    ...dependencies,
  });
  return header =>
    sendRequest('/ip', { headers: { 'x-forwarded-for': header } });
}

describe('client address', () => {
  test.each(['', '10.0.0.0/8'])(
    'X-Forwarded-For is ignored when TRUSTED_PROXIES is "%s"',
    async TRUSTED_PROXIES => {
      const requestIp = await startProxiedApp({ TRUSTED_PROXIES });

      expect((await requestIp('203.0.113.7')).body.ip).toBe('127.0.0.1');
    },
  );

  test.each([
    ['198.51.100.1, 203.0.113.7, 10.1.2.3', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['2001:DB8:0:0::7', '2001:db8::7'],
  ])(
    'X-Forwarded-For "%s" from a trusted proxy gives %s',
    async (header, ip) => {
      const requestIp = await startProxiedApp();

      expect((await requestIp(header)).body.ip).toBe(ip);
    },
  );

  test('a forwarded value that is not an address is refused', async () => {
    const requestIp = await startProxiedApp();

    expectError(await requestIp('unknown'), 400, 'invalid_input');
  });

  test.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['203.0.113.7', '::ffff:203.0.113.7', 429],
    ['203.0.113.7', '203.0.113.8', 200],
  ])('after %s used its limit, %s gets %i', async (first, second, status) => {
    const requestIp = await startProxiedApp({ RATE_LIMIT_IP: '1' });
    await requestIp(first);

    expect((await requestIp(second)).status).toBe(status);
  });
});

describe('bundled data', () => {
  let lookupIp;
  beforeAll(async () => {
    lookupIp = await loadIpLookup(parseConfig({}));
  });

  test.each(['8.8.8.8', '2001:4860:4860::8888'])('describes %s', async ip => {
    const requestIp = await startProxiedApp({}, { lookupIp });

    expect((await requestIp(ip)).body).toEqual({
      ip,
      isp: 'Google LLC',
      asn: 15169,
      city: expect.any(String),
      country: expect.stringMatching(/^[A-Z]{2}$/),
      attribution: {
        text: expect.stringContaining('DB-IP'),
        url: 'https://db-ip.com',
      },
    });
  });

  test.each(['0.0.0.1', '127.0.0.1', '203.0.113.7', '::1', 'fd00::1'])(
    'has null fields for %s',
    ip => {
      const expected = { ip, isp: null, asn: null, city: null, country: null };

      expect(lookupIp(ip)).toMatchObject(expected);
    },
  );
});

describe('loadAsnTable', () => {
  async function loadCsv(csv) {
    const directory = await mkdtemp(join(tmpdir(), 'asn-'));
    addCleanup(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, 'asn.csv'), csv);
    return loadAsnTable(join(directory, 'asn.csv'));
  }

  test('agrees with a linear search', async () => {
    const boundsArbitrary = fc.uniqueArray(fc.nat(120), { minLength: 2 });
    const property = fc.asyncProperty(boundsArbitrary, async bounds => {
      bounds.sort((left, right) => left - right);
      const rows = bounds.flatMap((end, index) =>
        index % 2 === 1 ? [[bounds[index - 1], end, index, 'Name']] : [],
      );
      const findSystem = await loadCsv(`${rows.join('\n')}\n`);

      for (let value = 0; value <= 121; value++) {
        const row = rows.find(([start, end]) => start <= value && value <= end);
        expect(findSystem(BigInt(value))?.asn).toBe(row?.[2]);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test('decodes a quoted UTF-8 name in a file with CRLF', async () => {
    const findSystem = await loadCsv(
      '1,2,7,"Café ""Net"", Inc."\r\n3,4,8,B\r\n',
    );

    expect(findSystem(1n).name).toBe('Café "Net", Inc.');
  });

  test('rejects a file with addresses in dotted form', async () => {
    await expect(loadCsv('1.0.0.0,1.0.0.255,7,A\n')).rejects.toThrow(
      'numeric rows',
    );
  });
});
