/**
 * Replaces React Native's Response in axios's fetch adapter, which reads a body
 * as a stream only when the Response class has one. Otherwise it would call the
 * `text()` of Expo's fetch, which has no size limit and resolves with a partial
 * body after a timeout or a dropped connection.
 */
export class StreamingResponse {
  readonly body: ReadableStream<Uint8Array>;
  readonly status?: number;
  readonly headers: Headers;

  /** axios passes a string as `body` only to detect stream support. */
  constructor(body: ReadableStream<Uint8Array> | string, init?: ResponseInit) {
    this.body = typeof body === 'string' ? new ReadableStream() : body;
    this.status = init?.status;
    this.headers = new Headers(init?.headers);
  }

  /** Rejects when the body is incomplete. */
  async text(): Promise<string> {
    const reader = this.body.getReader();
    const decoder = new TextDecoder();
    let text = '';
    let byteCount = 0;
    for (
      let chunk = await reader.read();
      !chunk.done;
      chunk = await reader.read()
    ) {
      text += decoder.decode(chunk.value, { stream: true });
      byteCount += chunk.value.byteLength;
    }
    // Expo's stream ends without an error when the connection drops before the first read.
    const expectedCount = Number(this.headers.get('content-length'));
    if (!this.headers.has('content-encoding') && byteCount < expectedCount) {
      throw new Error(`body has ${byteCount} bytes, expected ${expectedCount}`);
    }
    return text + decoder.decode();
  }
}
