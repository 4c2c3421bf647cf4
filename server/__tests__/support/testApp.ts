import { once } from 'node:events';
import { request } from 'node:http';

import { createApp } from '../../app';
import { parseConfig } from '../../config';
import { closeApp } from '../../shutdown';
import { readResponse } from './responses';

const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  jest.restoreAllMocks();
});

export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

const rejectCall = () => Promise.reject(new Error('the test has no network'));

/** Starts the API on loopback, with no upstream unless the test supplies one. */
export async function startApp({ environment = {}, ...dependencies } = {}) {
  const config = parseConfig(environment);
  const app = await createApp({
    config: environment.DNS_RESOLVERS
      ? config
      : { ...config, DNS_RESOLVERS: [] },
    lookupIp: ip => ({ ip }),
    whoisNetwork: { resolveHost: rejectCall, dialAddress: rejectCall },
    ...dependencies,
  });
  await app.listen({ host: '127.0.0.1', port: 0 });
  addCleanup(() => closeApp(app, 0));
  const { port } = app.server.address();

  /** Returns a request that the caller ends. */
  function openRequest(path, options = {}) {
    return request({ host: '127.0.0.1', port, path, ...options }).on(
      'error',
      () => {},
    );
  }

  function sendRequest(path, { body, ...options } = {}) {
    return readResponse(openRequest(path, options).end(body));
  }

  /** Returns the response with its body unread. */
  async function openDownload(byteCount) {
    const download = openRequest(`/speed/down?bytes=${byteCount}`).end();
    const [response] = await once(download, 'response');
    return response;
  }

  return { app, port, openRequest, sendRequest, openDownload };
}

/** Listens on a loopback port until the test ends, and returns the port. */
export async function listenOnLoopback(server) {
  server.on('connection', socket => {
    socket.on('error', () => {});
    addCleanup(() => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close());
  return server.address().port;
}
