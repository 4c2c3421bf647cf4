import type { FastifyInstance, FastifyReply } from 'fastify';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { z } from 'zod';

import { getClientKey } from '../clientAddress';
import type { Config } from '../config';
import { ApiError } from '../errors';
import { parseQuery } from '../query';
import { TransferQuota } from './transferQuota';

const DEFAULT_DOWNLOAD_BYTES = 25_000_000;
const MAX_DOWNLOAD_BYTES = 250_000_000;
const MAX_UPLOAD_BYTES = 50_000_000;
const CHUNK_BYTES = 256 * 1024;

/** Every download sends views of this buffer, so a slow reader holds no copy. */
const RANDOM_DATA = randomBytes(32 * CHUNK_BYTES);

const BYTES_ERROR = `must be an integer in the range 0-${MAX_DOWNLOAD_BYTES}`;
const downloadQuerySchema = z.object({
  bytes: z
    .string(BYTES_ERROR)
    .regex(/^\d+$/, BYTES_ERROR)
    .transform(Number)
    .refine(bytes => bytes <= MAX_DOWNLOAD_BYTES, BYTES_ERROR)
    .default(DEFAULT_DOWNLOAD_BYTES),
});

/** Counts bytes against the client's quota and throws once it is exceeded. */
type ByteCounter = (byteCount: number) => void;

function admitTransfer(
  quota: TransferQuota,
  { request, raw: response }: FastifyReply,
  expectedBytes: number,
): ByteCounter {
  const clientKey = getClientKey(request);
  const { socket } = request.raw;
  quota.startTransfer(clientKey, expectedBytes);

  // A pipelined response that never starts emits no "close"; its socket does.
  let isActive = true;
  const endTransfer = (): void => {
    if (isActive) quota.endTransfer(clientKey);
    isActive = false;
    socket.off('close', endTransfer);
  };
  response.once('close', endTransfer);
  socket.once('close', endTransfer);
  return byteCount => quota.countBytes(clientKey, byteCount);
}

function* generateChunks(
  totalBytes: number,
  countBytes: ByteCounter,
): Generator<Buffer> {
  for (let sentBytes = 0; sentBytes < totalBytes; sentBytes += CHUNK_BYTES) {
    const offset = sentBytes % RANDOM_DATA.length;
    const length = Math.min(CHUNK_BYTES, totalBytes - sentBytes);
    countBytes(length);
    yield RANDOM_DATA.subarray(offset, offset + length);
  }
}

function assertUploadSize(byteCount: number): void {
  if (byteCount <= MAX_UPLOAD_BYTES) return;
  const message = `the body must be at most ${MAX_UPLOAD_BYTES} bytes`;
  throw new ApiError('payload_too_large', message);
}

/** Discards `body` and returns its length. */
async function consumeUpload(
  body: Readable,
  countBytes: ByteCounter,
): Promise<number> {
  let totalBytes = 0;
  try {
    // The socket must outlive a refusal so that the error can be sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      const { length } = chunk as Buffer;
      totalBytes += length;
      assertUploadSize(totalBytes);
      countBytes(length);
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_input', 'the body is incomplete');
  }
  return totalBytes;
}

export function registerSpeedRoutes(
  app: FastifyInstance,
  { RATE_LIMIT_SPEED, SPEED_BYTES_PER_HOUR }: Config,
): void {
  const quota = new TransferQuota(RATE_LIMIT_SPEED, SPEED_BYTES_PER_HOUR);

  app.get('/speed/down', (request, reply) => {
    const { bytes } = parseQuery(downloadQuerySchema, request.query);
    const chunks = generateChunks(bytes, admitTransfer(quota, reply, bytes));
    reply.type('application/octet-stream').header('content-length', bytes);
    reply.send(Readable.from(chunks, { objectMode: false }));
  });

  app.post('/speed/up', async (request, reply) => {
    const declaredBytes = Number(request.headers['content-length'] ?? 0);
    assertUploadSize(declaredBytes);
    const countBytes = admitTransfer(quota, reply, declaredBytes);
    return { bytes: await consumeUpload(request.raw, countBytes) };
  });

  // A cross-origin POST of application/octet-stream requires a preflight.
  app.options('/speed/up', (_request, reply) => {
    reply.header('access-control-allow-headers', 'Content-Type');
    reply.code(204).send();
  });
}
