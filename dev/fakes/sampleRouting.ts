import type { ProbeResult } from '../../src/types/probes';

const SAMPLE_PROFILE = {
  ProxySites: ['domain:video.example.org'],
  DirectSites: ['domain:example.org', 'domain:com', 'geosite:category-example'],
  DirectIp: ['198.51.100.0/24'],
};

export const SAMPLE_ROUTING_HEADER = `happ://routing/onadd/${btoa(JSON.stringify(SAMPLE_PROFILE))}`;

/** The rules are matched in the core, so this result depends on `url` alone. */
export function createSampleRouteCheck(url: string): ProbeResult<'routeCheck'> {
  const address = '198.51.100.10';
  const countryDomain = /\.([a-z]{2})[:/]/.exec(url)?.[1];
  return countryDomain
    ? {
        route: 'direct',
        source: 'country',
        listId: countryDomain.toUpperCase(),
        target: countryDomain,
        address,
        httpStatus: 200,
      }
    : {
        route: 'server',
        source: 'default',
        listId: '',
        target: '',
        address,
        httpStatus: url.includes('bank') ? 403 : 200,
      };
}
