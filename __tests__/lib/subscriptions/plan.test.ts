import {
  getPlanWarnings,
  getSubscriptionName,
  isRefreshDue,
} from '../../../src/lib/subscriptions/plan';

const NOW_MS = Date.parse('2030-01-10T12:00:00Z');

test.each([
  [{}, []],
  [{ usedBytes: 500 }, []],
  [{ usedBytes: 89, totalBytes: 100 }, []],
  [{ usedBytes: 90, totalBytes: 100 }, ['quotaLow']],
  [{ usedBytes: 120, totalBytes: 100 }, ['quotaExhausted']],
  [{ expiresAt: '2030-01-13T12:00:01Z' }, []],
  [{ expiresAt: '2030-01-13T12:00:00Z' }, ['expiring']],
  [
    { expiresAt: '2030-01-01T00:00:00Z', usedBytes: 95, totalBytes: 100 },
    ['expired', 'quotaLow'],
  ],
])('getPlanWarnings(%j) returns %j', (subscription, expected) => {
  expect(getPlanWarnings(subscription, NOW_MS)).toEqual(expected);
});

test.each([
  ['2030-01-10T06:00:01Z', 6, false],
  ['2030-01-10T06:00:00Z', 6, true],
  ['2030-01-09T12:00:01Z', undefined, false],
  ['2030-01-09T12:00:00Z', undefined, true],
  ['2031-01-01T00:00:00Z', 6, true],
])(
  'isRefreshDue after a refresh at %s with interval %s returns %s',
  (lastRefreshAt, updateIntervalHours, expected) => {
    expect(isRefreshDue({ lastRefreshAt, updateIntervalHours }, NOW_MS)).toBe(
      expected,
    );
  },
);

test.each([
  [{ name: 'Typed', title: 'Title' }, 'Typed'],
  [{ name: '', title: 'Title' }, 'Title'],
  [{ name: '' }, 'panel.example.com'],
])('getSubscriptionName(%j) returns %s', (fields, expected) => {
  expect(
    getSubscriptionName({ url: 'https://panel.example.com/token', ...fields }),
  ).toBe(expected);
});
