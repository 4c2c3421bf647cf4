import fc from 'fast-check';
import JSON5 from 'json5';

import { formatLink } from '../../../src/lib/import/formatLink';
import { parseLink } from '../../../src/lib/import/parseLink';
import {
  parseServerList,
  parseSubscription,
} from '../../../src/lib/import/parseSubscription';
import { CONFIG_FIELDS } from '../../../src/types/server';
import linkCases from '../../fixtures/links.json';
import subscriptionCases from '../../fixtures/subscriptions.json';
import { PROPERTY_OPTIONS, serverArbitrary } from './serverArbitrary';

const noise = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'@:/?#&=%[]{}"\',-*! \n\t\0\ud83d') }),
);

/** Generates one of `samples` with a range of it replaced by noise. */
function createMutations(samples) {
  return fc
    .tuple(fc.constantFrom(...samples), fc.nat(), fc.nat(20), noise)
    .map(([sample, offset, length, insertion]) => {
      const start = offset % (sample.length + 1);
      return sample.slice(0, start) + insertion + sample.slice(start + length);
    });
}

/** Returns `document` as JSON text, with its node at `nodeIndex` replaced. */
function replaceJsonNode(document, nodeIndex, replacement) {
  let index = 0;
  return JSON.stringify(document, (_, value) =>
    index++ === nodeIndex ? replacement : value,
  );
}

async function expectServersOrError(body, headers) {
  const { servers, error } = await parseSubscription(body, headers);
  expect(servers.length > 0).toBe(error === undefined);
}

test('the generated servers cover every field of ServerConfig', () => {
  const fields = fc
    .sample(serverArbitrary, PROPERTY_OPTIONS)
    .flatMap(Object.keys);

  expect(new Set(fields)).toEqual(new Set(CONFIG_FIELDS));
});

test('formatting and parsing a link returns the same server', () => {
  fc.assert(
    fc.property(serverArbitrary, config => {
      expect(parseLink(formatLink(config))).toEqual({ config });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a formatted link is found whole inside a sentence', async () => {
  await fc.assert(
    fc.asyncProperty(serverArbitrary, async config => {
      const { servers } = await parseServerList(
        `Try this: ${formatLink(config)}, it works.`,
      );
      expect(servers).toEqual([config]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives an error code or a server that can be shared again', () => {
  const inputs = fc.oneof(
    noise,
    createMutations(linkCases.map(({ input }) => input)),
  );
  fc.assert(
    fc.property(inputs, input => {
      const { config, error } = parseLink(input);
      expect(error ?? parseLink(formatLink(config)).config.host).toEqual(
        expect.any(String),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 3000 },
  );
});

test('any body gives servers or an error code', async () => {
  const bodies = fc.oneof(
    noise,
    createMutations(subscriptionCases.map(({ body }) => body)),
  );
  await fc.assert(
    fc.asyncProperty(bodies, body => expectServersOrError(body, {})),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

test('a JSON body with a value of the wrong type gives servers or an error code', async () => {
  const documents = subscriptionCases
    .filter(({ body, expected }) => expected && /^[[{]/.test(body))
    .map(({ body }) => JSON5.parse(body));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...documents),
      fc.nat(80),
      fc.jsonValue(),
      (document, nodeIndex, replacement) =>
        expectServersOrError(
          replaceJsonNode(document, nodeIndex, replacement),
          {},
        ),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1500 },
  );
});

test('a malformed header never fails the import', async () => {
  const headers = fc.record({
    'subscription-userinfo': createMutations([
      'upload=1; download=2; total=3; expire=1e308',
    ]),
    'profile-title': createMutations(['base64:UGxhbg==']),
    'content-disposition': createMutations([
      "attachment; filename*=UTF-8''%E7%A4%BA",
    ]),
    'profile-update-interval': noise,
  });
  await fc.assert(
    fc.asyncProperty(headers, async values => {
      const { servers } = await parseSubscription(
        'trojan://fake@node.example.com',
        values,
      );
      expect(servers).toHaveLength(1);
    }),
    PROPERTY_OPTIONS,
  );
});
