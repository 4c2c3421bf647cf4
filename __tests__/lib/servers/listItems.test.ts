import {
  getListItems,
  getSortedGroups,
  searchGroups,
} from '../../../src/lib/servers/listItems';
import { createConfig, getNames } from '../../support/serverFixtures';

const SERVERS = [
  createConfig('Node 10', { id: 'failed' }),
  createConfig('São Paulo', {
    id: 'untested',
    host: '192.0.2.77',
    protocol: 'ssh',
  }),
  createConfig('node 2', { id: 'highSpeed' }),
  createConfig('Москва', { id: 'lowSpeed' }),
  createConfig('Berlin', { id: 'noSpeed' }),
];
const MEASUREMENTS = {
  failed: { failureCode: 'timeout' },
  highSpeed: { latencyMs: 200, speedMbps: 90 },
  lowSpeed: { latencyMs: 50, speedMbps: 5 },
  noSpeed: { latencyMs: 20 },
};

function getGroups(sortOrder = 'added') {
  return getSortedGroups(
    { groups: { manual: SERVERS }, subscriptions: [] },
    sortOrder,
    MEASUREMENTS,
  );
}

test.each([
  ['added', ['Node 10', 'São Paulo', 'node 2', 'Москва', 'Berlin']],
  ['name', ['Berlin', 'node 2', 'Node 10', 'São Paulo', 'Москва']],
  ['latency', ['Berlin', 'Москва', 'node 2', 'São Paulo', 'Node 10']],
  ['speed', ['node 2', 'Москва', 'Berlin', 'São Paulo', 'Node 10']],
])('sorts by %s', (sortOrder, expectedNames) => {
  expect(getNames(getGroups(sortOrder)[0].servers)).toEqual(expectedNames);
});

test.each([
  ['sao', ['São Paulo']],
  ['МОСК', ['Москва']],
  [' ۱۰  node ', ['Node 10']],
  ['SSH', ['São Paulo']],
  ['2.77', ['São Paulo']],
  ['.*', []],
])('searches for %j', (query, expectedNames) => {
  const groups = searchGroups(getGroups(), query);

  expect(getNames(groups.flatMap(({ servers }) => servers))).toEqual(
    expectedNames,
  );
});

test('lists an empty subscription but no empty Manual group', () => {
  const catalog = { groups: { manual: [] }, subscriptions: [{ id: 'plan' }] };

  expect(getSortedGroups(catalog, 'added', {}).map(({ id }) => id)).toEqual([
    'plan',
  ]);
});

test('a collapsed group contributes only its header', () => {
  expect(getListItems(getGroups(), ['manual'])).toMatchObject([
    { type: 'group', isCollapsed: true },
  ]);
});
