import { once } from 'node:events';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { closeApp } from '../shutdown';
import { TransferQuota } from '../speed/transferQuota';
import { expectError, readResponse } from './support/responses';
import { startApp } from './support/testApp';

/** Larger than any socket buffer, so an unread download stays in progress. */
const LARGE_BYTES = 100_000_000;
const UPLOAD = {
  method: 'POST',
  headers: { 'content-type': 'application/octet-stream' },
};

async function waitUntilDisconnected({ server }) {
  const getConnectionCount = promisify(server.getConnections.bind(server));
  do await delay(10);
  while ((await getConnectionCount()) > 0);
}

describe('/speed/down', () => {
  test.each([
    ['', 25_000_000],
    ['?bytes=0', 0],
    ['?bytes=262145', 262_145],
  ])('with query "%s" sends %i bytes', async (query, byteCount) => {
    const { sendRequest } = await startApp();

    const { headers, body } = await sendRequest(`/speed/down${query}`);

    expect(headers['content-length']).toBe(String(byteCount));
    expect(body.length).toBe(byteCount);
  });

  test('sends incompressible data', async () => {
    const { sendRequest } = await startApp();

    const { body } = await sendRequest('/speed/down?bytes=1000000');

    expect(gzipSync(body).length).toBeGreaterThan(1_000_000);
  });

  test.each(['250000001', '-1', '1.5', '1e3', 'abc', ''])(
    'refuses bytes=%s',
    async bytes => {
      const { sendRequest } = await startApp();

      const response = await sendRequest(`/speed/down?bytes=${bytes}`);

      expectError(response, 400, 'invalid_input');
    },
  );
});

describe('/speed/up', () => {
  test.each([0, 16_000, 50_000_000])('confirms %i bytes', async bytes => {
    const { sendRequest } = await startApp();
    const upload = { ...UPLOAD, body: Buffer.alloc(bytes) };

    expect((await sendRequest('/speed/up', upload)).body).toEqual({ bytes });
  });

  test('refuses an oversized Content-Length before the body arrives', async () => {
    const { openRequest } = await startApp();
    const upload = openRequest('/speed/up', UPLOAD);
    upload.setHeader('content-length', 50_000_001).flushHeaders();

    expectError(await readResponse(upload), 413, 'payload_too_large');
  });

  test('refuses an oversized chunked body', async () => {
    const { openRequest } = await startApp();
    const upload = openRequest('/speed/up', UPLOAD);
    upload.write(Buffer.alloc(50_000_001));

    expectError(await readResponse(upload), 413, 'payload_too_large');
  });

  test('disconnects a client that keeps sending a refused body', async () => {
    const { port } = await startApp();
    const socket = connect(port, '127.0.0.1').on('error', () => {});
    socket.write(
      'POST /speed/up HTTP/1.1\r\nHost: test\r\nContent-Length: 50000001\r\n\r\n',
    );
    const timer = setInterval(() => socket.write('data'), 50);

    await new Promise(resolve => socket.resume().on('close', resolve));
    clearInterval(timer);

    expect(socket.bytesWritten).toBeLessThan(50_000_001);
  });

  test('answers the cross-origin preflight', async () => {
    const { sendRequest } = await startApp();

    expect(await sendRequest('/speed/up', { method: 'OPTIONS' })).toMatchObject(
      {
        status: 204,
        headers: { 'access-control-allow-headers': 'Content-Type' },
      },
    );
  });
});

describe('limits', () => {
  test('downloads and uploads share the concurrency limit', async () => {
    const { sendRequest, openDownload } = await startApp({
      environment: { RATE_LIMIT_SPEED: '2' },
    });
    await Promise.all([openDownload(LARGE_BYTES), openDownload(LARGE_BYTES)]);

    const response = await sendRequest('/speed/up', { ...UPLOAD, body: 'a' });

    expectError(response, 429, 'rate_limited');
    expect(response.headers['retry-after']).toBe('1');
  });

  const DOWNLOAD_REQUEST = `GET /speed/down?bytes=${LARGE_BYTES} HTTP/1.1\r\nHost: test\r\n\r\n`;
  test.each([
    ['a download', 1, DOWNLOAD_REQUEST],
    ['pipelined downloads', 2, DOWNLOAD_REQUEST.repeat(2)],
    [
      'an upload',
      1,
      'POST /speed/up HTTP/1.1\r\nHost: test\r\nContent-Length: 9\r\n\r\na',
    ],
  ])('aborting %s frees the limit silently', async (_title, limit, message) => {
    const logError = jest.spyOn(console, 'error');
    const { app, port, openDownload } = await startApp({
      environment: { RATE_LIMIT_SPEED: String(limit) },
    });
    const socket = connect(port, '127.0.0.1');
    socket.write(message);
    await once(app.server, 'request');

    socket.destroy();
    await waitUntilDisconnected(app);

    for (let count = 0; count < limit; count++) {
      expect((await openDownload(LARGE_BYTES)).statusCode).toBe(200);
    }
    expect(logError).not.toHaveBeenCalled();
  });

  test('downloads and uploads share the hourly quota', async () => {
    const { sendRequest } = await startApp({
      environment: { SPEED_BYTES_PER_HOUR: '1000' },
    });
    await sendRequest('/speed/down?bytes=600');
    await sendRequest('/speed/up', { ...UPLOAD, body: Buffer.alloc(400) });

    const response = await sendRequest('/speed/down?bytes=1');

    expectError(response, 429, 'rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
  });

  describe('with a quota of 1.5 downloads', () => {
    const environment = { SPEED_BYTES_PER_HOUR: String(1.5 * LARGE_BYTES) };

    test('bytes that were requested but not sent are not counted', async () => {
      const { openDownload } = await startApp({ environment });
      await openDownload(LARGE_BYTES);

      expect((await openDownload(LARGE_BYTES)).statusCode).toBe(200);
    });

    test('a download is aborted when the quota runs out', async () => {
      const { openDownload } = await startApp({ environment });
      const first = await openDownload(LARGE_BYTES);
      const second = await openDownload(LARGE_BYTES);
      await once(first.resume(), 'end');

      await expect(once(second.resume(), 'end')).rejects.toThrow('aborted');
    });
  });

  test('the quota resets after an hour', () => {
    const quota = new TransferQuota(1, 1000);
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
    quota.countBytes('client', 1000);

    getTime.mockReturnValue(3_599_999);
    expect(() => quota.countBytes('client', 1)).toThrow('bytes per hour');
    getTime.mockReturnValue(3_600_000);
    expect(() => quota.countBytes('client', 1000)).not.toThrow();
  });
});

describe('closeApp', () => {
  const LONG_GRACE_PERIOD_MS = 600_000;

  test('lets a download in progress finish', async () => {
    const { app, openDownload } = await startApp();
    const download = await openDownload(LARGE_BYTES);

    const closing = closeApp(app, LONG_GRACE_PERIOD_MS);
    await delay(250);

    expect((await buffer(download)).length).toBe(LARGE_BYTES);
    await closing;
  });

  test('lets an upload in progress finish', async () => {
    const { app, openRequest } = await startApp();
    const upload = openRequest('/speed/up', UPLOAD);
    upload.write('a');
    await once(app.server, 'request');

    const closing = closeApp(app, LONG_GRACE_PERIOD_MS);
    await delay(250);

    expect((await readResponse(upload.end('b'))).body).toEqual({ bytes: 2 });
    await closing;
  });

  test('aborts a stalled download after the grace period', async () => {
    const { app, openDownload } = await startApp();
    const download = await openDownload(LARGE_BYTES);

    await closeApp(app, 50);

    await expect(buffer(download)).rejects.toThrow('aborted');
  });
});
