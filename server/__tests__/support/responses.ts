import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

export async function readResponse(clientRequest) {
  const [response] = await once(clientRequest, 'response');
  const bytes = await buffer(response);
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export function expectError(response, status, code) {
  expect(response).toMatchObject({
    status,
    headers: {
      'cache-control': 'no-store, no-transform',
      'access-control-allow-origin': '*',
    },
    body: { error: { code, message: expect.any(String) } },
  });
}
