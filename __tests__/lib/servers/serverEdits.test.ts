import fc from 'fast-check';

import { formatLink } from '../../../src/lib/import/formatLink';
import { parseLink } from '../../../src/lib/import/parseLink';
import { getConfigKey } from '../../../src/lib/protocols/fieldValues';
import {
  applyProviderUpdate,
  applyServerEdit,
  resetServerEdits,
} from '../../../src/lib/servers/serverEdits';
import {
  createDraft,
  validateDraft,
} from '../../../src/lib/validation/serverDraft';
import { PROPERTY_OPTIONS, serverArbitrary } from '../import/serverArbitrary';

const configArbitrary = serverArbitrary.map(
  config => parseLink(formatLink(config)).config,
);

function editConfig(config, values) {
  const server = { ...config, id: 'id', subscriptionId: 'plan' };
  return applyServerEdit(
    server,
    validateDraft({ ...createDraft(server), ...values }).config,
  );
}

function checkProperty(...parameters) {
  fc.assert(fc.property(...parameters), PROPERTY_OPTIONS);
}

test('saving an unchanged form is no edit', () => {
  checkProperty(configArbitrary, config => {
    expect(editConfig(config, {}).providerVersion).toBeUndefined();
  });
});

test('a renamed server follows every other field of an update', () => {
  checkProperty(configArbitrary, configArbitrary, (config, update) => {
    const server = applyProviderUpdate(
      editConfig(config, { name: 'Renamed' }),
      update,
    );

    expect(getConfigKey(server)).toBe(
      getConfigKey({ ...update, name: 'Renamed' }),
    );
  });
});

test('a reset returns exactly the latest update', () => {
  checkProperty(configArbitrary, configArbitrary, (config, update) => {
    const server = applyProviderUpdate(
      editConfig(config, { host: 'edited.example.org' }),
      update,
    );

    expect(getConfigKey(resetServerEdits(server))).toBe(getConfigKey(update));
  });
});

test('an update that is invalid with the edit leaves the connection as saved', () => {
  const { config } = parseLink(
    'ss://aes-128-gcm:AAAAAAAAAAAAAAAAAAAAAA%3D%3D@a.test:443#A',
  );
  const edited = editConfig(config, { method: '2022-blake3-aes-128-gcm' });

  const server = applyProviderUpdate(edited, {
    ...config,
    password: 'not a key',
  });

  expect(getConfigKey(server)).toBe(getConfigKey(edited));
});
