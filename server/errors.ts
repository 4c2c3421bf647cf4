const STATUS_BY_CODE = {
  invalid_input: 400,
  not_found: 404,
  payload_too_large: 413,
  unsupported_tld: 422,
  rate_limited: 429,
  internal_error: 500,
  upstream_failure: 502,
  upstream_timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

/** An error that is sent to the client. `message` never repeats request data. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.statusCode = STATUS_BY_CODE[code];
  }
}
