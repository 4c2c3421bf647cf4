import fc from 'fast-check';

import { parseSubscriptionUrl } from '../../../src/lib/subscriptions/subscriptionUrl';

test.each([
  [
    ' HTTPS://Panel.Example.com/sub/AbC?x=1\n',
    {
      url: 'https://panel.example.com/sub/AbC?x=1',
      isSecure: true,
      suggestedName: '',
    },
  ],
  [
    '\u200fhttp://[2001:db8::1]:2096/sub',
    {
      url: 'http://[2001:db8::1]:2096/sub',
      isSecure: false,
      suggestedName: '',
    },
  ],
  [
    'ssconf://keys.example.com/a#My%20key #2',
    {
      url: 'https://keys.example.com/a',
      isSecure: true,
      suggestedName: 'My key #2',
    },
  ],
  [
    'https://example.com/sub/token\u061c',
    { url: 'https://example.com/sub/token', isSecure: true, suggestedName: '' },
  ],
  ['trojan://password@example.com', null],
  ['https://', null],
  ['', null],
])('parseSubscriptionUrl(%j)', (text, expected) => {
  expect(parseSubscriptionUrl(text)).toEqual(expected);
});

test('every accepted input is a valid URL', () => {
  const textArbitrary = fc.oneof(
    fc.webUrl({ withFragments: true, withQueryParameters: true }),
    fc.string().map(text => `https://${text}`),
  );

  fc.assert(
    fc.property(textArbitrary, text => {
      const parsed = parseSubscriptionUrl(text);
      return parsed === null || URL.canParse(parsed.url);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
