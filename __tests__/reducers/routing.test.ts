import {
  decryptBackup,
  readBackupEnvelope,
} from '../../src/lib/backup/backupFile';
import { MAX_LIST_RULE_COUNT } from '../../src/lib/routing/limits';
import {
  exportBackup,
  restoreBackup,
} from '../../src/reducers/backup/backupThunks';
import { publishRules } from '../../src/reducers/routing/publishThunks';
import {
  deleteList,
  saveCountries,
  saveList,
  saveRules,
  setAcceptedRules,
} from '../../src/reducers/routing/routingThunks';
import { loadServers } from '../../src/reducers/servers/catalogThunks';
import {
  addSubscription,
  deleteSubscription,
} from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectRouting } from '../../src/selectors/routingSelectors';
import { selectSubscriptions } from '../../src/selectors/subscriptionSelectors';
import {
  createHttp,
  formatClashBody,
  getCoreRules,
} from '../support/routingFixtures';
import { startStore } from '../support/startStore';

const PASSPHRASE = 'test passphrase';
const BANK_RULE = { route: 'direct', target: 'bank.example' };

function saveBlockList(id, targets) {
  return saveList(
    { id, name: 'list.txt', route: 'block' },
    {
      rules: targets.map(target => ({ route: 'block', target })),
      skippedCount: 0,
    },
  );
}

async function startWithAcceptedRules() {
  const http = createHttp(() => formatClashBody(['GEOIP,CN,DIRECT']));
  const app = await startStore({ services: { http } });
  await app.dispatch(
    addSubscription({ url: 'https://provider.example/sub', name: '' }),
  );
  const [{ id, ruleOffer }] = app.select(selectSubscriptions);
  await app.dispatch(setAcceptedRules(id, ruleOffer.rules));
  return { ...app, subscriptionId: id };
}

async function createBackup({ dispatch, services }) {
  await dispatch(exportBackup(PASSPHRASE));
  const envelope = await readBackupEnvelope(await services.files.pickFile());
  return decryptBackup(services.cipher, envelope, PASSPHRASE);
}

test('a backup brings every kind of rule to the core of another phone', async () => {
  const app = await startWithAcceptedRules();
  await app.dispatch(saveRules([BANK_RULE]));
  await app.dispatch(saveBlockList('ads', ['ads.example']));
  await app.dispatch(saveCountries(['NO']));
  const otherApp = await startStore();

  await otherApp.dispatch(restoreBackup(await createBackup(app)));

  expect(getCoreRules(otherApp.services)).toEqual([
    'user: direct bank.example',
    'user: block ads.example',
    'provider: direct geoip:CN',
    'country: direct geoip:NO',
    'country: direct no',
  ]);
});

test('restoring a backup without rules removes the current ones', async () => {
  const app = await startStore();
  const backup = await createBackup(app);
  await app.dispatch(saveRules([BANK_RULE]));

  await app.dispatch(restoreBackup({ ...backup, routing: undefined }));

  expect(getCoreRules(app.services)).toEqual([]);
});

test('deleting a subscription removes its rules', async () => {
  const app = await startWithAcceptedRules();

  await app.dispatch(deleteSubscription(app.subscriptionId));
  await app.services.runTransaction(async () => {});

  expect(getCoreRules(app.services)).toEqual([]);
});

test('rules that were stored but not published reach the core at the next start', async () => {
  const app = await startStore();
  jest.spyOn(app.services.nativeCore, 'writeBlob').mockRejectedValue(Error());
  await app.dispatch(saveRules([BANK_RULE]));

  const restarted = await startStore({ storage: app.storage });
  await restarted.dispatch(loadServers());
  await restarted.services.runTransaction(async () => {});

  expect(getCoreRules(restarted.services)).toEqual([
    'user: direct bank.example',
  ]);
});

test('a start does not rewrite rules that the core already has', async () => {
  const app = await startStore();
  await app.dispatch(saveRules([BANK_RULE]));
  const restarted = await startStore({ storage: app.storage });
  const writeBlob = jest.spyOn(restarted.services.nativeCore, 'writeBlob');

  await restarted.dispatch(loadServers());
  await restarted.dispatch(publishRules());

  expect(writeBlob).not.toHaveBeenCalled();
  expect(restarted.services.nativeCore.getStartProfile().routingRevision).toBe(
    app.select(selectRouting).revision,
  );
});

test('a list that exceeds the total limit is refused and changes nothing', async () => {
  const app = await startStore();
  await app.dispatch(saveBlockList('first', ['ads.example']));
  const targets = Array(MAX_LIST_RULE_COUNT).fill('more.example');

  await expect(
    app.dispatch(saveBlockList('second', targets)),
  ).rejects.toMatchObject({ code: 'too_many_rules' });

  expect(getCoreRules(app.services)).toEqual(['user: block ads.example']);
});

test('deleting a list deletes its document', async () => {
  const { dispatch, services } = await startStore();
  await dispatch(saveBlockList('ads', ['ads.example']));
  expect(await services.documents.listDocuments()).toContain('ruleList.ads');

  await dispatch(deleteList('ads'));

  expect(await services.documents.listDocuments()).not.toContain(
    'ruleList.ads',
  );
});
