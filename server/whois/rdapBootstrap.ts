import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';

import { runWithDeadline } from '../deadline';
import type { Network } from './network';
import { fetchPublicUrl } from './publicTransport';

const BOOTSTRAP_URL = new URL('https://data.iana.org/rdap/dns.json');
const REFRESH_INTERVAL_MS = 86_400_000;
const RETRY_INTERVAL_MS = 60_000;
const FIRST_DOWNLOAD_WAIT_MS = 1500;

const bootstrapSchema = z.object({
  services: z.array(z.tuple([z.array(z.string()), z.array(z.string())])).min(1),
});

/** HTTPS base URL by top-level domain. */
type BaseUrls = Map<string, string>;

const IDENTITY_DIGITAL_URL = 'https://rdap.identitydigital.services/rdap/';

/** Registries that offer RDAP but are missing from the bootstrap file. */
export const UNLISTED_BASE_URLS: BaseUrls = new Map([
  ['ac', IDENTITY_DIGITAL_URL],
  ['ch', 'https://rdap.nic.ch/'],
  ['io', IDENTITY_DIGITAL_URL],
  ['li', 'https://rdap.nic.li/'],
  ['me', IDENTITY_DIGITAL_URL],
  ['sh', IDENTITY_DIGITAL_URL],
]);

async function downloadBaseUrls(network: Network): Promise<BaseUrls> {
  const { body } = await runWithDeadline(signal =>
    fetchPublicUrl(network, BOOTSTRAP_URL, signal),
  );
  const baseUrls: BaseUrls = new Map();
  for (const [tlds, urls] of bootstrapSchema.parse(JSON.parse(body)).services) {
    const baseUrl = urls.find(url => url.startsWith('https://'));
    if (baseUrl) tlds.forEach(tld => baseUrls.set(tld, baseUrl));
  }
  return baseUrls;
}

/** IANA's RDAP bootstrap registry (RFC 9224), downloaded on first use. */
export class RdapBootstrap {
  private baseUrls: BaseUrls | null = null;
  private nextDownloadAtMs = 0;
  private download = Promise.resolve();

  constructor(private readonly network: Network) {}

  /** Returns the last downloaded copy, or null if there is none yet. */
  async getBaseUrls(): Promise<BaseUrls | null> {
    if (Date.now() >= this.nextDownloadAtMs) {
      this.download = this.refreshBaseUrls();
    }
    if (!this.baseUrls) {
      const timeout = delay(FIRST_DOWNLOAD_WAIT_MS, null, { ref: false });
      await Promise.race([this.download, timeout]);
    }
    return this.baseUrls;
  }

  private async refreshBaseUrls(): Promise<void> {
    this.nextDownloadAtMs = Date.now() + REFRESH_INTERVAL_MS;
    try {
      this.baseUrls = await downloadBaseUrls(this.network);
    } catch {
      this.nextDownloadAtMs = Date.now() + RETRY_INTERVAL_MS;
    }
  }
}
