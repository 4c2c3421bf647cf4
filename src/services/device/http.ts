import axios, { AxiosError, CanceledError } from 'axios';

import { deviceModule } from '../../../modules/device';
import { MAX_BODY_BYTES } from '../../lib/import/limits';

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new CanceledError()));
  });
}

/**
 * Replaces Expo's fetch, which reports a body as complete when the connection
 * fails before the first read, and writes responses to a disk cache.
 */
async function fetchText(input: URL | Request | string): Promise<Response> {
  const request = new Request(input);
  const { status, headers, text } = await Promise.race([
    deviceModule.sendGetRequest(
      request.url,
      Object.fromEntries(request.headers),
      MAX_BODY_BYTES,
    ),
    rejectOnAbort(request.signal),
  ]);
  if (text === null) {
    throw new AxiosError(
      `maxContentLength size of ${MAX_BODY_BYTES} exceeded`,
      AxiosError.ERR_BAD_RESPONSE,
    );
  }
  return new Response(text, { status, headers });
}

/** Sends GET requests only, and follows no redirect. */
export const http = axios.create({
  adapter: 'fetch',
  env: { fetch: fetchText },
});
