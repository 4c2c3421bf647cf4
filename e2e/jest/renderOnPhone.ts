import { configure } from '@testing-library/react-native';

import { renderApp } from '../../__tests__/support/renderApp';
import { DNS_PROVIDERS } from '../../src/constants/dnsProviders';
import { createAppHttp, HOSTNAMES, PROBE_HOSTS } from '../support';
import type { Fixture } from './fixture';

configure({ asyncUtilTimeout: 45_000 });

/** Renders the real App on the real core. Every DNS provider is the network's own. */
export function renderOnPhone({ network, phone }: Fixture, platform = {}) {
  // Events of the real core arrive at any time, so they cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return renderApp({
    platform: {
      nativeCore: phone.nativeCore,
      http: createAppHttp(network, phone.apps.homeport),
      defaultBackendUrl: `https://${HOSTNAMES.missing}`,
      dnsProviders: DNS_PROVIDERS.map(({ id, name }) => ({
        ...network.resolver.doh,
        id,
        name,
      })),
      probeHosts: PROBE_HOSTS,
      ...platform,
    },
  });
}
