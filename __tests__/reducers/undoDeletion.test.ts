import { selectServer } from '../../src/reducers/servers/selectionThunks';
import {
  addServer,
  deleteServer,
  importServers,
} from '../../src/reducers/servers/serverThunks';
import { deleteSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import {
  createConfig,
  createConfigs,
  createLinkBody,
} from '../support/serverFixtures';
import { readStoredState } from '../support/startStore';
import { setUpSubscriber } from '../support/subscriptionFixture';

const subscriber = setUpSubscriber();
const {
  dispatch,
  subscribeTo,
  refreshWith,
  getServer,
  getNames,
  getSubscription,
} = subscriber;

const BODY = createLinkBody('oslo', 'riga');

beforeEach(() => subscribeTo(BODY));

test.each([
  ['a Manual server', 'Node 1', () => deleteServer(getServer('Node 1').id)],
  ["a subscription's server", 'oslo', () => deleteServer(getServer('oslo').id)],
  ['a subscription', 'oslo', () => deleteSubscription(getSubscription().id)],
])(
  'Undo restores %s with its position and selection',
  async (_title, selectedName, getDeletion) => {
    await dispatch(importServers(createConfigs(3)));
    await dispatch(selectServer(getServer(selectedName).id));
    const expectedState = await readStoredState(subscriber.app.storage);
    const undoDeletion = await dispatch(getDeletion());
    expect(getNames()).not.toContain(selectedName);

    await dispatch(undoDeletion);

    expect(await readStoredState(subscriber.app.storage)).toEqual(
      expectedState,
    );
  },
);

test('Undo keeps a server that was added and selected meanwhile', async () => {
  const undoDeletion = await dispatch(deleteSubscription(getSubscription().id));
  await dispatch(addServer(createConfig('Bern')));

  await dispatch(undoDeletion);

  expect(subscriber.app.select(selectSelectedServer).name).toBe('Bern');
});

test('a server that Undo restored between refreshes stays, once', async () => {
  const undoDeletion = await dispatch(deleteServer(getServer('oslo').id));
  await refreshWith(BODY);
  await dispatch(undoDeletion);
  await dispatch(undoDeletion);
  expect(getNames()).toEqual(['oslo', 'riga']);

  await refreshWith(BODY);

  expect(getNames()).toEqual(['oslo', 'riga']);
});

test('Undo does not restore a server whose subscription was deleted', async () => {
  const undoDeletion = await dispatch(deleteServer(getServer('oslo').id));
  await dispatch(deleteSubscription(getSubscription().id));

  await dispatch(undoDeletion);

  expect(getNames()).toEqual([]);
});

test('Undo does not duplicate a subscription that was added again', async () => {
  const undoDeletion = await dispatch(deleteSubscription(getSubscription().id));
  await subscribeTo(BODY);

  await dispatch(undoDeletion);

  expect(getNames()).toEqual(['oslo', 'riga']);
});
