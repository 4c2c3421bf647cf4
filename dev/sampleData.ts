import { parseSubscription } from '../src/lib/import/parseSubscription';
import { importServers } from '../src/reducers/servers/serverThunks';
import { addSubscription } from '../src/reducers/subscriptions/subscriptionThunks';
import type { AppThunk } from '../src/store';
import { SAMPLE_SUBSCRIPTION_URL } from './fakes/fakeHttp';
import { SAMPLE_LINKS } from './sampleLinks';

/** Adds the sample servers and subscription through the app's own thunks. */
export function addSampleData(): AppThunk {
  return async dispatch => {
    const { servers } = await parseSubscription(SAMPLE_LINKS.join('\n'), {});
    await dispatch(importServers(servers));
    await dispatch(addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: '' }));
  };
}
