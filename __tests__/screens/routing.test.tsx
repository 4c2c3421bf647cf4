import { screen, waitFor } from '@testing-library/react-native';

import { MAX_TYPED_RULE_COUNT } from '../../src/lib/routing/limits';
import { refreshSubscription } from '../../src/reducers/subscriptions/refreshThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectSubscriptions } from '../../src/selectors/subscriptionSelectors';
import { renderApp } from '../support/renderApp';
import {
  createHttp,
  formatClashBody,
  getCoreRules,
} from '../support/routingFixtures';

const RULE_FIELD = 'Sites, addresses or ranges';

async function openRouting(platform = {}) {
  const app = await renderApp({ platform });
  await app.press('VPN settings');
  await app.press(/^Routing rules/);
  await screen.findByText('No rules yet');
  return {
    ...app,
    expectCoreRules: expected =>
      waitFor(() => expect(getCoreRules(app.platform)).toEqual(expected)),
  };
}

async function addRules(app, text) {
  await app.press('Add rule');
  await app.enterText(RULE_FIELD, text);
  await app.press('Save');
}

test('nothing goes direct by default, and the screen says what direct sites see', async () => {
  const app = await openRouting();

  expect(
    screen.getByRole('switch', { name: /^Local sites go direct/ }),
  ).not.toBeChecked();
  expect(screen.getByText(/real address.*split tunneling/)).toBeOnTheScreen();
  await app.expectCoreRules([]);
});

test('a line that is not a rule is named, and the text stays', async () => {
  const app = await openRouting();

  await addRules(app, 'bank.example\n192.168.1.0/40');

  await screen.findByText(/^“192\.168\.1\.0\/40” isn’t a site/);
  expect(screen.getByLabelText(RULE_FIELD)).toHaveDisplayValue(/^bank/);
  await app.expectCoreRules([]);
});

test('a rule can be given another route, and deleted', async () => {
  const app = await openRouting();
  await addRules(app, 'https://bank.example/login');

  await app.press(/bank\.example/);
  await app.press('Block', 'radio');
  await app.expectCoreRules(['user: block bank.example']);
  await app.press('Delete');

  await app.expectCoreRules([]);
});

test('a very long paste becomes a list', async () => {
  const app = await openRouting();
  const lines = Array.from(
    { length: MAX_TYPED_RULE_COUNT + 1 },
    (_, index) => `site${index}.example`,
  );

  await addRules(app, lines.join('\n'));

  expect(await screen.findByText('Pasted list')).toBeOnTheScreen();
  expect(screen.getByText('Rules: 1,001')).toBeOnTheScreen();
});

test('the search for a rule ignores accents', async () => {
  const app = await openRouting();
  const lines = Array.from({ length: 20 }, (_, index) => `10.0.0.${index}`);
  await addRules(app, [...lines, 'météo.example'].join('\n'));

  await app.enterText('Search rules', 'meteo');

  expect(screen.getByText(/météo\.example/)).toBeOnTheScreen();
});

test('a list that will go direct says what its sites see', async () => {
  const app = await openRouting();

  await app.press('Import a list');

  expect(screen.getByText(/^These sites will see your real/)).toBeOnTheScreen();
});

test('an imported file shows its counts', async () => {
  const app = await openRouting();
  await app.platform.files.shareFile('hosts.txt', '0.0.0.0 ads.example\n???');

  await app.press('Import a list');
  await app.press('Block', 'radio');
  await app.press('Choose file');

  await screen.findByText('Rules: 1\nNot understood: 1');
  await app.expectCoreRules(['user: block full:ads.example']);
});

describe('a list from a URL', () => {
  async function downloadList(getBody) {
    const app = await openRouting({ http: createHttp(getBody) });
    await app.press('Import a list');
    await app.enterText('Link to the list', 'lists.example/local.txt');
    await app.press('Download');
    await app.expectCoreRules(['user: direct a.example']);
    return app;
  }

  test('is requested without a device identifier', async () => {
    const getBody = jest.fn(() => 'a.example');

    await downloadList(getBody);

    expect(getBody.mock.lastCall[0].headers.has('x-hwid')).toBe(false);
  });

  test('is replaced by Refresh', async () => {
    const bodies = ['a.example', 'b.example'];
    const app = await downloadList(() => bodies.shift());

    await app.press(/^local\.txt/);
    await app.press('Refresh');

    await app.expectCoreRules(['user: direct b.example']);
  });

  test('is kept when Refresh returns a web page', async () => {
    const bodies = ['a.example', '<html>Sign in</html>'];
    const app = await downloadList(() => bodies.shift());

    await app.press(/^local\.txt/);
    await app.press('Refresh');

    await screen.findByText(/^No rule was found/);
    await app.expectCoreRules(['user: direct a.example']);
  });
});

describe("a provider's rules", () => {
  async function openOffer(rules) {
    const app = await openRouting({
      http: createHttp(() => formatClashBody(rules)),
    });
    await app.dispatch(
      addSubscription({ url: 'https://provider.example/sub', name: 'Acme' }),
    );
    return app;
  }

  async function agreeToOffer(app) {
    await app.press(/^Use the provider’s direct rules/, 'switch');
    await app.pressInDialog('Use rules');
    await app.expectCoreRules(['provider: direct geoip:CN']);
  }

  test('are offered with their counts, and apply only after agreement', async () => {
    const app = await openOffer([
      'GEOIP,CN,DIRECT',
      'GEOSITE,cn,DIRECT',
      'DOMAIN-SUFFIX,com,DIRECT',
    ]);

    await screen.findByText(
      'Direct rules: 1\nNot understood: 1\nRefused as too broad: 1',
    );
    await app.expectCoreRules([]);
    await agreeToOffer(app);
  });

  test('that a refresh adds need agreement again', async () => {
    const rules = ['GEOIP,CN,DIRECT'];
    const app = await openOffer(rules);
    await agreeToOffer(app);

    rules.push('DOMAIN-SUFFIX,cn,DIRECT');
    const [{ id }] = selectSubscriptions(app.store.getState());
    await app.dispatch(refreshSubscription(id));

    await screen.findByText(/^New direct rules from your provider: 1\./);
    await app.expectCoreRules(['provider: direct geoip:CN']);
    await app.press('Review');
    await app.pressInDialog('Use rules');
    await app.expectCoreRules([
      'provider: direct geoip:CN',
      'provider: direct cn',
    ]);
  });
});

test('rules that did not reach the core are reported until Retry succeeds', async () => {
  const app = await openRouting();
  const writeBlob = jest
    .spyOn(app.platform.nativeCore, 'writeBlob')
    .mockRejectedValue(Error());
  await addRules(app, 'bank.example');
  await screen.findByText(/^Your routing rules couldn’t be applied/);

  writeBlob.mockRestore();
  await app.press('Retry');

  await app.expectCoreRules(['user: direct bank.example']);
  expect(screen.queryByText(/couldn’t be applied/)).toBeNull();
});
