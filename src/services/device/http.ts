import axios, { AxiosError } from 'axios';
import { fetch } from 'expo/fetch';

import { MAX_BODY_BYTES } from '../../lib/import/limits';

/** On React Native, axios checks maxContentLength only once the whole body is in memory. */
async function readLimitedText({ body, headers }: Response): Promise<string> {
  if (!body) {
    return '';
  }
  const declaredByteCount = Number(headers.get('content-length'));
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (;;) {
    const { done, value } = await reader.read();
    if (done) {
      return text + decoder.decode();
    }
    byteCount += value.byteLength;
    if (byteCount > MAX_BODY_BYTES || declaredByteCount > MAX_BODY_BYTES) {
      await reader.cancel();
      throw new AxiosError(
        `maxContentLength size of ${MAX_BODY_BYTES} exceeded`,
        AxiosError.ERR_BAD_RESPONSE,
      );
    }
    text += decoder.decode(value, { stream: true });
  }
}

async function fetchText(request: URL | Request | string): Promise<Response> {
  // Neither option reaches fetch through axios and React Native's Request class.
  const response = await fetch(request, {
    redirect: 'manual',
    credentials: 'omit',
  });
  const { status, headers } = response;
  return new Response(await readLimitedText(response), { status, headers });
}

/** Follows no redirect and keeps no cookie. */
export const http = axios.create({
  adapter: 'fetch',
  env: { fetch: fetchText },
  // OkHttp would otherwise write a subscription's URL and body to its disk cache.
  headers: { 'Cache-Control': 'no-store' },
});
