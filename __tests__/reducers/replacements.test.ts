import {
  findReplacements,
  replaceServers,
} from '../../src/reducers/servers/replacementThunks';
import { selectAddedServer } from '../../src/reducers/servers/selectionThunks';
import {
  addServer,
  importServers,
} from '../../src/reducers/servers/serverThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import { createConfig } from '../support/serverFixtures';
import { startStore } from '../support/startStore';

const OSLO = createConfig('Oslo');
const NEW_OSLO = { ...OSLO, password: 'new' };
const LOGIN_REJECTED = { code: 'login_rejected', stage: 'login' };

let app;
beforeEach(async () => {
  app = await startStore();
  await app.dispatch(importServers([OSLO, createConfig('Riga')]));
});

async function dispatchUntilState(thunk, expectedState) {
  const stateChange = new Promise(resolve =>
    app.services.tunnel.onState(
      ({ state }) => state === expectedState && resolve(),
    ),
  );
  await app.dispatch(thunk);
  await stateChange;
}

test.each([
  ['a new password', [NEW_OSLO], ['Oslo']],
  ['a new address', [{ ...OSLO, host: 'new.example.com' }], ['Oslo']],
  ['a new name and password', [{ ...NEW_OSLO, name: 'Oslo 2' }], ['Oslo']],
  ['another server', [createConfig('Bern')], []],
  ['the same server', [OSLO], []],
  ['a list that also holds the saved version', [OSLO, NEW_OSLO], []],
])('findReplacements for %s', async (_, inputs, expectedNames) => {
  const replacements = await app.dispatch(findReplacements(inputs));

  expect(replacements.map(({ server }) => server.name)).toEqual(expectedNames);
});

test('of two similar servers, the selected one is offered for replacement', async () => {
  await app.dispatch(importServers([{ ...OSLO, password: 'second' }]));

  const [{ server }] = await app.dispatch(findReplacements([NEW_OSLO]));

  expect(server).toEqual(app.select(selectSelectedServer));
});

test('replacing a failing server connects through its new version', async () => {
  const { id } = app.select(selectSelectedServer);
  app.simulation.setOptions({ failure: LOGIN_REJECTED });
  await dispatchUntilState(startSession('tunnel'), 'error');
  app.simulation.setOptions({ failure: null });

  const replacements = await app.dispatch(findReplacements([NEW_OSLO]));
  await dispatchUntilState(replaceServers(replacements), 'connected');

  expect(app.select(selectSelectedServer)).toMatchObject({
    id,
    password: 'new',
  });
});

test.each([
  ['error', 'Bern', LOGIN_REJECTED],
  ['connected', 'Oslo', null],
])(
  'adding Bern in the state %s leaves %s selected',
  async (state, expectedName, failure) => {
    app.simulation.setOptions({ failure });
    await dispatchUntilState(startSession('tunnel'), state);

    const { id } = await app.dispatch(addServer(createConfig('Bern')));
    await app.dispatch(selectAddedServer(id));

    expect(app.select(selectSelectedServer).name).toBe(expectedName);
  },
);

test.each([
  ['tunnelDns', '192.0.2.53', '192.0.2.53'],
  ['expiresAt', '2999-01-01T00:00:00.000Z', '2999-01-01T00:00:00.000Z'],
  ['expiresAt', '2001-01-01T00:00:00.000Z', undefined],
])('a replaced server with %s %s has %s', async (field, value, expected) => {
  await app.dispatch(addServer(createConfig('Bern', { [field]: value })));
  const input = createConfig('Bern', { password: 'new' });

  await app.dispatch(
    replaceServers(await app.dispatch(findReplacements([input]))),
  );

  expect(app.select(selectSelectedServer)[field]).toBe(expected);
});
