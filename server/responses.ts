import type { ConnectionError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import { ApiError } from './errors';

export const COMMON_HEADERS = {
  'cache-control': 'no-store, no-transform',
  'access-control-allow-origin': '*',
};

export const JSON_HEADERS = {
  ...COMMON_HEADERS,
  'content-type': 'application/json; charset=utf-8',
};

const ERROR_HEADERS = {
  ...JSON_HEADERS,
  'access-control-expose-headers': 'Retry-After',
};

const LINGER_TIMEOUT_MS = 2000;

function serializeError({ code, message }: ApiError): string {
  return JSON.stringify({ error: { code, message } });
}

/** Logs stack frames only, because error.message can contain request data. */
function logInternalError(error: Error): void {
  const stack = error.stack?.replace(error.message, '') ?? '';
  const frames = stack.split('\n').filter(line => line.startsWith('    at '));
  console.error([`Internal error: ${error.name}`, ...frames].join('\n'));
}

function convertError(error: Error & { statusCode?: number }): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_input', 'the URL or a header is malformed');
  }
  logInternalError(error);
  return new ApiError('internal_error', 'internal server error');
}

/**
 * Drains a refused body for at most LINGER_TIMEOUT_MS. Closing at once would
 * reset the connection before the client has read the error.
 */
function discardRequestBody(request: IncomingMessage): void {
  if (request.complete) return;
  request.resume();
  setTimeout(() => {
    if (!request.complete) request.destroy();
  }, LINGER_TIMEOUT_MS).unref();
}

/** Sends any error as `{error: {code, message}}`. */
export function sendError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertError(error);
  if (apiError.retryAfterSeconds !== undefined) {
    reply.header('retry-after', apiError.retryAfterSeconds);
  }
  reply.code(apiError.statusCode).headers(ERROR_HEADERS);
  reply.send(serializeError(apiError));
  discardRequestBody(request.raw);
}

/** Answers a request that Node's HTTP parser rejected before routing. */
export function sendParserError(error: ConnectionError, socket: Socket): void {
  const apiError =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError('payload_too_large', 'the URL and headers exceed 16 KiB')
      : new ApiError('invalid_input', 'the request is malformed or incomplete');
  const body = serializeError(apiError);
  const head = [
    `HTTP/1.1 ${apiError.statusCode} ${STATUS_CODES[apiError.statusCode]}`,
    ...Object.entries(ERROR_HEADERS).map(header => header.join(': ')),
    `content-length: ${body.length}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
