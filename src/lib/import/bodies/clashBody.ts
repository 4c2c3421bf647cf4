import type { ProgressOptions } from '../../batches';
import { isObject, readList, readObject, readText } from '../../json';
import { readClashRules } from '../../routing/clashProviderRules';
import type { ProviderRule } from '../../routing/ruleOffer';
import { checkServerCount, LimitError, MAX_SERVER_COUNT } from '../limits';
import { readLink } from '../links/readLink';
import type { BodyContent, Entry } from '../types';
import { readYamlSection } from '../yaml/readSection';
import { readClashProxy } from './clashProxy';

/** Text that only starts with the word `proxies:` is no profile. */
const PROFILE_KEY =
  /^["']?(?:proxy-(?:providers|groups)["']? *:|proxies["']? *:(?!\s*[a-z0-9+]+:\/\/| *(?!null)[\w\u0080-\uffff]))/m;
const BUILT_IN_TYPES = ['direct', 'dns', 'reject'];

function listProxyEntries(proxy: unknown, line?: number): Entry[] {
  if (!isObject(proxy)) {
    return [
      {
        line,
        readFields: () =>
          typeof proxy === 'string'
            ? readLink(proxy)
            : { refusal: 'unrecognized_link' },
      },
    ];
  }
  return BUILT_IN_TYPES.includes(readText(proxy.type))
    ? []
    : [{ line, readFields: () => readClashProxy(proxy) }];
}

export function listClashEntries(proxies: unknown): Entry[] {
  return checkServerCount(readList(proxies)).flatMap(proxy =>
    listProxyEntries(proxy),
  );
}

/** Reads `proxy-providers`. Only an inline provider holds its servers. */
export function readClashProviders(providers: unknown): BodyContent {
  const entries: Entry[] = [];
  const listUrls: string[] = [];
  for (const [name, provider] of Object.entries(readObject(providers))) {
    const { payload, url } = readObject(provider);
    if (payload) {
      entries.push(...listClashEntries(payload));
    } else {
      entries.push({ readFields: () => ({ name, refusal: 'linked_list' }) });
      listUrls.push(readText(url));
    }
    checkServerCount(entries);
  }
  return { entries, listUrls: listUrls.filter(url => /^https?:/i.test(url)) };
}

/** Rules that exceed a limit are not offered, and the servers are still read. */
async function readRules(text: string): Promise<ProviderRule[]> {
  const readValues = async (
    key: string,
    itemsPerParse?: number,
  ): Promise<unknown[]> =>
    (await readYamlSection(text, key, { itemsPerParse })).map(
      ({ value }) => value,
    );
  try {
    // One group can name every server.
    return await readClashRules(await readValues('rules'), () =>
      readValues('proxy-groups', 1),
    );
  } catch (error) {
    if (error instanceof LimitError) {
      return [];
    }
    throw error;
  }
}

export function isClashProfile(text: string): boolean {
  return PROFILE_KEY.test(text);
}

/** Returns null when `text` is not a Clash profile in YAML. */
export async function readClashBody(
  text: string,
  options: ProgressOptions,
): Promise<BodyContent | null> {
  if (!isClashProfile(text)) {
    return null;
  }
  const proxies = await readYamlSection(text, 'proxies', {
    ...options,
    maxItemCount: MAX_SERVER_COUNT,
  });
  const [providerSection] = await readYamlSection(text, 'proxy-providers');
  if (providerSection && providerSection.value === undefined) {
    proxies.push(providerSection);
  }
  const providers = readClashProviders(providerSection?.value);
  return {
    entries: proxies
      .flatMap(({ value, line }) => listProxyEntries(value, line))
      .concat(providers.entries),
    listUrls: providers.listUrls,
    readRules: () => readRules(text),
  };
}
