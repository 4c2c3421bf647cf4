import { readFileSync } from 'node:fs';
import path from 'node:path';

import { setUpFixture } from './jest/fixture';
import {
  HOSTNAMES,
  PROJECT_DIRECTORY,
  requireProgram,
  startBackend,
  type TestNetwork,
} from './support';

const TRANSFER_CAP_BYTES = 5_000_000;

const fixture = setUpFixture();

/** Starts the backend behind nginx with the deployment's configuration. */
async function startDeployedBackend(network: TestNetwork) {
  const { port: replicaPort } = new URL((await startBackend(network)).url);
  const port = network.allocatePort();
  const { certificatePath, keyPath } = network.certificate;
  const sitePath = path.join(PROJECT_DIRECTORY, 'server/deploy/nginx.conf');
  const site = readFileSync(sitePath, 'utf8')
    .replace(/:808\d/g, `:${replicaPort}`)
    .replaceAll('443 ssl', `${port} ssl`)
    .replace('homeport/fullchain.pem', certificatePath)
    .replace('homeport/privkey.pem', keyPath);
  const temporaryPaths = ['client_body', 'fastcgi', 'proxy', 'scgi', 'uwsgi']
    .map(name => `${name}_temp_path ${network.createPath(name)};`)
    .join('\n');
  const configPath = network.writeFile(
    'nginx.conf',
    `daemon off; error_log stderr; master_process off; events {} http { ${temporaryPaths} ${site} }`,
  );
  await network.hosts.destination.startService(
    [requireProgram('nginx', 'nginx-light'), '-e', 'stderr', '-c', configPath],
    { port },
  );
  return `https://${HOSTNAMES.backend}:${port}`;
}

test('Speed Test completes both directions through the deployed nginx', async () => {
  const result = await fixture.phone.probes.runProbe('speedTest', {
    backendUrl: await startDeployedBackend(fixture.network),
    route: 'direct',
    maxDownloadBytes: TRANSFER_CAP_BYTES,
    maxUploadBytes: TRANSFER_CAP_BYTES,
  });

  expect(result).toMatchObject({
    download: { mbps: expect.any(Number) },
    upload: { mbps: expect.any(Number) },
    usedBytes: 2 * TRANSFER_CAP_BYTES,
  });
});
