import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { readFileSync } from 'node:fs';

import type { Runner } from './host';
import type { TestNetwork } from './testNetwork';

type FetchApi = Pick<typeof globalThis, 'Request' | 'Response'>;

// e2e/jest/appEnvironment.js sets nodeFetchApi where the globals are mocks.
const { Request, Response } =
  (globalThis as { nodeFetchApi?: FetchApi }).nodeFetchApi ?? globalThis;

function formatCommand(request: Request, bodyPath: string): string[] {
  const command = ['curl', '-sS', '--globoff', '--compressed', '-o', bodyPath];
  command.push('--write-out', '[%{response_code},%{header_json}]');
  request.headers.forEach((value, name) =>
    command.push('-H', `${name}: ${value}`),
  );
  if (request.redirect === 'follow') {
    command.push('--location');
  }
  if (request.method !== 'GET') {
    command.push('-X', request.method, '--data-binary', '@-');
  }
  return [...command, '--url', request.url];
}

async function sendRequest(
  network: TestNetwork,
  app: Runner,
  request: Request,
): Promise<Response> {
  const requestBody = Buffer.from(await request.arrayBuffer());
  request.signal.throwIfAborted();
  const bodyPath = network.writeFile('response-body', '');
  const curl = app.spawn(formatCommand(request, bodyPath), {
    capabilities: ['dac_override'],
  });
  request.signal.addEventListener('abort', () => void curl.kill());
  curl.child.stdin.end(requestBody);
  const { exitCode, stdout, stderr } = await curl.result;
  request.signal.throwIfAborted();
  if (exitCode !== 0) {
    throw new TypeError('fetch failed', { cause: stderr });
  }
  const [status, headers] = JSON.parse(stdout) as [
    number,
    Record<string, string[]>,
  ];
  const body = readFileSync(bodyPath);
  return new Response(body.length > 0 ? body : null, {
    status,
    headers: Object.entries(headers).map(([name, values]): [string, string] => [
      name,
      values.join(', '),
    ]),
  });
}

/** Returns a `Platform.http` that sends each request with curl, as `app`. */
export function createAppHttp(
  network: TestNetwork,
  app: Runner,
): AxiosInstance {
  // With env.Request set, axios always passes a Request.
  const fetch = (request: unknown): Promise<Response> =>
    sendRequest(network, app, request as Request);
  const env = { fetch, Request, Response } as AxiosRequestConfig['env'];
  return axios.create({ adapter: 'fetch', env });
}
