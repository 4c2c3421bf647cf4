import {
  createDraft,
  validateServer,
} from '../../src/lib/validation/serverDraft';
import {
  loadServers,
  updateServer,
} from '../../src/reducers/servers/serverThunks';
import { refreshSubscription } from '../../src/reducers/subscriptions/refreshThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectAllServers } from '../../src/selectors/serverSelectors';
import { selectSubscriptions } from '../../src/selectors/subscriptionSelectors';
import { getNames, setUpProvider } from './serverFixtures';
import { startStore } from './startStore';

/** Gives each test a store and a provider, with the steps that a subscriber takes. */
export function setUpSubscriber() {
  const provider = setUpProvider();
  const subscriber = {
    provider,
    dispatch: thunk => subscriber.app.dispatch(thunk),
    getSubscription: () => subscriber.app.select(selectSubscriptions)[0],
    getServers: () => subscriber.app.select(selectAllServers),
    getNames: () => getNames(subscriber.getServers()),
    getServer: name =>
      subscriber.getServers().find(server => server.name === name),
    subscribeTo(...response) {
      provider.respondWith(...response);
      return subscriber.dispatch(
        addSubscription({ url: provider.url, name: 'Plan' }),
      );
    },
    refreshWith(...response) {
      provider.respondWith(...response);
      return subscriber.dispatch(
        refreshSubscription(subscriber.getSubscription().id),
      );
    },
    /** Saves the editor's form with the text `values` typed into it. */
    editServer(name, values) {
      const stored = subscriber.getServer(name);
      const { server } = validateServer({ ...createDraft(stored), ...values });
      return subscriber.dispatch(updateServer(stored.id, server));
    },
    async restartApp() {
      subscriber.app = await startStore({ storage: subscriber.app.storage });
      await subscriber.dispatch(loadServers());
    },
  };
  beforeEach(async () => {
    subscriber.app = await startStore();
  });
  return subscriber;
}
