import axios from 'axios';
import { Request, Response } from 'whatwg-fetch';

/** Returns the chunks that arrive before `body` ends or fails. */
async function readAvailableChunks(body) {
  const chunks = [];
  await body
    .pipeTo(new WritableStream({ write: chunk => void chunks.push(chunk) }))
    .catch(() => {});
  return chunks;
}

/**
 * Returns axios as it runs on the phone: on React Native's Request and Response,
 * and on a model of Expo's fetch, whose `text()` hides a failed read. With
 * `isBuffered`, the response ends before the first read, so `body` hides it too.
 */
export function createPhoneHttp({ isBuffered = false } = {}) {
  async function sendRequest(request, init) {
    const { status, headers, body } = await fetch(request.url, {
      headers: [...request.headers],
      signal: request.signal,
      redirect: init?.redirect ?? request.redirect,
    });
    return {
      status,
      headers,
      body: isBuffered
        ? ReadableStream.from(await readAvailableChunks(body))
        : body,
      text: async () =>
        Buffer.concat(await readAvailableChunks(body)).toString(),
    };
  }
  return axios.create({
    adapter: 'fetch',
    env: { fetch: sendRequest, Request, Response },
  });
}
