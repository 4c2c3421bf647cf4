import axios from 'axios';

import { ROUTING_RULES_BLOB } from '../../src/types/routing';

export function formatClashBody(rules) {
  return [
    'proxies:',
    '  - { name: Oslo, type: trojan, server: vpn.example.com, port: 443, password: test }',
    'rules:',
    ...rules.map(rule => `  - ${rule}`),
  ].join('\n');
}

export function formatHappHeader(profile) {
  return `happ://routing/onadd/${btoa(JSON.stringify(profile))}`;
}

/** Returns an HTTP client that answers every request with `getBody(config)`. */
export function createHttp(getBody) {
  return axios.create({
    adapter: async config => ({
      status: 200,
      headers: {},
      data: getBody(config),
    }),
  });
}

/** Returns the rule lines that a start without the app would use. */
export function getCoreRules({ nativeCore }) {
  if (!nativeCore.getStartProfile()?.routingRevision) {
    return [];
  }
  const { lists } = JSON.parse(nativeCore.readBlob(ROUTING_RULES_BLOB));
  return lists.flatMap(({ source, rules }) =>
    rules.split('\n').map(line => `${source}: ${line}`),
  );
}
