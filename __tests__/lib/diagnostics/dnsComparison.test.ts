import { compareDnsAnswers } from '../../../src/lib/diagnostics/dnsComparison';

const createAnswer = (type, values, ttl = 60) => ({
  rcode: 'NOERROR',
  records: values.map(value => ({ type, value, ttl })),
});
const listDifferentKeys = ({ rows }) =>
  rows.filter(row => row.isDifferent).map(row => row.key);

test('order, duplicates and TTL are no difference', () => {
  const comparison = compareDnsAnswers({
    device: createAnswer(
      'MX',
      ['20 b.example', '5 a.example', '5 a.example'],
      12,
    ),
    backend: createAnswer('MX', ['5 a.example', '20 b.example'], 300),
  });

  expect(comparison.agreement).toBe('same');
  expect(comparison.rows.map(row => row.key)).toEqual([
    'MX 5 a.example',
    'MX 20 b.example',
  ]);
});

test('only the records that one side lacks differ', () => {
  const comparison = compareDnsAnswers({
    device: createAnswer('A', ['192.0.2.1', '192.0.2.2']),
    backend: createAnswer('A', ['192.0.2.1', '192.0.2.3']),
  });

  expect(listDifferentKeys(comparison)).toEqual(['A 192.0.2.2', 'A 192.0.2.3']);
  expect(comparison.hasDifferentAddresses).toBe(true);
});

test('TXT records that differ in case differ, without the note on regions', () => {
  expect(
    compareDnsAnswers({
      device: createAnswer('TXT', ['key=a']),
      backend: createAnswer('TXT', ['key=A']),
    }),
  ).toMatchObject({ agreement: 'different', hasDifferentAddresses: false });
});

test('NXDOMAIN differs from an empty answer', () => {
  const { agreement } = compareDnsAnswers({
    device: { rcode: 'NXDOMAIN', records: [] },
    backend: createAnswer('A', []),
  });

  expect(agreement).toBe('different');
});

test.each([
  ['is pending', undefined],
  ['timed out', { error: 'backend_timeout' }],
  ['got SERVFAIL', { rcode: 'SERVFAIL', records: [] }],
])('nothing differs when one side %s', (_description, backend) => {
  const comparison = compareDnsAnswers({
    device: createAnswer('A', ['192.0.2.1']),
    backend,
  });

  expect(comparison).toMatchObject({
    agreement: 'unknown',
    rows: [{ isDifferent: false }],
  });
});
