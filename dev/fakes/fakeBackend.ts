import {
  BACKEND_TIMEOUT_MS,
  type BackendClient,
} from '../../src/services/backendClient';
import { ToolError } from '../../src/services/tools/toolError';
import type { IpInfo, WhoisRecord } from '../../src/types/backend';
import { createSampleDnsAnswer } from './sampleDns';
import type { Simulation } from './simulation';

const RESPONSE_DELAY_MS = 400;

const SAMPLE_IP_INFO: IpInfo = {
  ip: '203.0.113.7',
  isp: 'ExampleNet',
  asn: 64500,
  city: 'Oslo',
  country: 'NO',
  attribution: { text: 'IP Geolocation by DB-IP', url: 'https://db-ip.com' },
};

function createSampleWhoisRecord(domain: string): WhoisRecord {
  return {
    domain,
    registrar: 'Example Registrar, Inc.',
    registrant: null,
    created: '2001-05-14',
    expires: '2035-05-14T09:30:00Z',
    nameservers: [`ns1.${domain}`, `ns2.${domain}`],
    registered: true,
    redacted: true,
    partial: false,
  };
}

/** Answers with sample data, or through `realBackend` in the mode `real`. */
export function createFakeBackend(
  simulation: Simulation,
  realBackend: BackendClient,
): BackendClient {
  async function sendResponse<T>(
    sample: T,
    callRealBackend: () => Promise<T>,
  ): Promise<T> {
    const { backendMode, isOffline } = simulation.getOptions();
    if (isOffline || backendMode === 'refused') {
      throw new ToolError('backend_unreachable');
    }
    if (backendMode === 'real') {
      return callRealBackend();
    }
    if (backendMode === 'delayed') {
      await simulation.waitFor(BACKEND_TIMEOUT_MS);
      throw new ToolError('backend_timeout');
    }
    await simulation.waitFor(RESPONSE_DELAY_MS);
    return sample;
  }

  return {
    getIpInfo: options =>
      sendResponse(SAMPLE_IP_INFO, () => realBackend.getIpInfo(options)),
    lookupDns: (name, type, options) =>
      sendResponse(createSampleDnsAnswer(name, type, '203.0.113.80'), () =>
        realBackend.lookupDns(name, type, options),
      ),
    lookupWhois: (domain, options) =>
      sendResponse(createSampleWhoisRecord(domain), () =>
        realBackend.lookupWhois(domain, options),
      ),
  };
}
