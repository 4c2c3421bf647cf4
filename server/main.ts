import { createApp } from './app';
import { parseConfig } from './config';
import { loadIpLookup } from './geoip/lookup';
import { closeApp } from './shutdown';
import { createSystemNetwork } from './whois/network';

/** Longer than one direction of a speed test, which lasts at most 10 s. */
const SHUTDOWN_GRACE_PERIOD_MS = 15_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await createApp({
    config,
    lookupIp: await loadIpLookup(config),
    whoisNetwork: createSystemNetwork(config.DNS_RESOLVERS),
  });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void closeApp(app, SHUTDOWN_GRACE_PERIOD_MS));
  }
  console.log(`Homeport backend listening on ${url}`);
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
