import { formatLink } from '../../../src/lib/import/formatLink';
import { parseLink } from '../../../src/lib/import/parseLink';
import {
  parseServerList,
  parseSubscription,
} from '../../../src/lib/import/parseSubscription';
import linkCases from '../../fixtures/links.json';
import subscriptionCases from '../../fixtures/subscriptions.json';

const validLinkCases = linkCases.filter(({ expected }) => expected);

/** Returns the keys of `actual` that `expected` names. An absent value becomes null. */
function pickExpectedKeys(actual, expected) {
  if (Array.isArray(expected)) {
    return actual.map((item, index) => pickExpectedKeys(item, expected[index]));
  }
  if (typeof expected !== 'object' || expected === null) {
    return actual ?? null;
  }
  return Object.fromEntries(
    Object.keys(expected).map(key => [
      key,
      pickExpectedKeys(actual[key], expected[key]),
    ]),
  );
}

describe('parseLink', () => {
  test.each(validLinkCases)('parses $id', ({ input, expected }) => {
    const { config, error } = parseLink(input);

    expect(error).toBeUndefined();
    expect(pickExpectedKeys(config, expected)).toEqual(expected);
  });

  test.each(linkCases.filter(({ expectedError }) => expectedError))(
    'rejects $id',
    ({ input, expectedError }) => {
      expect(parseLink(input)).toEqual({ error: expectedError });
    },
  );
});

describe('parseSubscription', () => {
  test.each(subscriptionCases.filter(({ expected }) => expected))(
    'parses $id',
    async ({ body, headers, expected }) => {
      const result = await parseSubscription(body, headers);
      const actual = {
        ...result,
        serverCount: result.servers.length,
        skippedCount: result.skipped.length,
      };

      expect(result.error).toBeUndefined();
      expect(pickExpectedKeys(actual, expected)).toEqual(expected);
    },
  );

  test.each(subscriptionCases.filter(({ expectedError }) => expectedError))(
    'rejects $id',
    async ({ body, headers, expectedError }) => {
      expect(await parseSubscription(body, headers)).toMatchObject({
        error: expectedError,
        servers: [],
      });
    },
  );
});

test('every valid link gives the same server alone and as a line of a file', async () => {
  const links = validLinkCases.map(({ input }) => input);

  const { servers } = await parseServerList(links.join('\n'));

  expect(servers).toEqual(links.map(link => parseLink(link).config));
});

test('every server of the fixtures survives formatLink and parseLink', async () => {
  const subscriptions = await Promise.all(
    subscriptionCases.map(({ body }) => parseSubscription(body)),
  );
  const configs = [
    ...validLinkCases.map(({ input }) => parseLink(input).config),
    ...subscriptions.flatMap(({ servers }) => servers),
  ];

  expect(configs.map(config => parseLink(formatLink(config)).config)).toEqual(
    configs,
  );
});
