import { findReplacements } from '../../src/reducers/servers/replacementThunks';
import {
  addServer,
  importServers,
} from '../../src/reducers/servers/serverThunks';
import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import { createConfig, createLinkBody } from '../support/serverFixtures';
import { setUpSubscriber } from '../support/subscriptionFixture';

const subscriber = setUpSubscriber();
const { dispatch, subscribeTo, refreshWith, editServer, getServer, getNames } =
  subscriber;

const createNamedConfigs = names =>
  names.map((name, index) => createConfig(name, { host: `node${index}.test` }));
const formatBody = (...hosts) =>
  hosts.map(host => `trojan://p@${host}#Oslo`).join('\n');

test.each([
  [
    ['A', 'A', 'A'],
    ['A', 'A (2)', 'A (3)'],
  ],
  [
    ['A', 'A', 'A (2)'],
    ['A', 'A (3)', 'A (2)'],
  ],
  [
    ['A B', 'A \u200bB'],
    ['A B', 'A \u200bB (2)'],
  ],
])('importing %j gives %j', async (names, expectedNames) => {
  await dispatch(importServers(createNamedConfigs(names)));

  expect(getNames()).toEqual(expectedNames);
});

test('an added server is selected under its numbered name', async () => {
  for (const config of createNamedConfigs(['A', 'A'])) {
    await dispatch(addServer(config));
  }

  expect(subscriber.app.select(selectSelectedServer).name).toBe('A (2)');
});

test('a numbered server counts as saved when its list is imported again', async () => {
  const configs = createNamedConfigs(['A', 'A']);
  await dispatch(importServers(configs));

  expect(await dispatch(findReplacements(configs))).toEqual([]);
  expect(await dispatch(importServers(configs))).toEqual({
    addedCount: 0,
    duplicateCount: 2,
  });
});

test('a rename does not take the name of another server', async () => {
  await subscribeTo(createLinkBody('oslo', 'riga'));

  await editServer('oslo', { name: 'riga' });

  expect(getNames()).toEqual(['riga (2)', 'riga']);
});

test('each server keeps its number when the provider reorders and extends the list', async () => {
  await subscribeTo(formatBody('a.test', 'b.test'));

  await refreshWith(formatBody('c.test', 'b.test', 'a.test'));

  expect(getNames()).toEqual(['Oslo (3)', 'Oslo (2)', 'Oslo']);
});

test('the number is no edit', async () => {
  await subscribeTo(formatBody('a.test', 'b.test'));

  await editServer('Oslo (2)', {});

  expect(getServer('Oslo (2)').providerVersion).toBeUndefined();
});
