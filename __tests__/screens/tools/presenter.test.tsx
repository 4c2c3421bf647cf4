import { joinParts } from '../../../src/screens/tools/common/presenter';

test.each([
  ['TTL 300', 'MX · TTL 300'],
  ['TTL ۳۰۰', 'MX، TTL ۳۰۰'],
])(
  'joinParts puts no middle dot near a Persian digit: %s',
  (part, expectedText) => {
    expect(joinParts('MX', part)).toBe(expectedText);
  },
);
