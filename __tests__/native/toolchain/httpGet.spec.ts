import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { listModuleFiles, PROJECT_ROOT } from '../support/sourceFiles';
import { createTemporaryDirectory } from './commands';
import { buildJavaCommand, compileKotlin } from './kotlin';

const MAX_BYTE_COUNT = 1000;
const classDirectory = createTemporaryDirectory();

/** Returns the printed result of HttpGet.kt for a server that answers with `listener`. */
async function sendGetRequest(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const [program, ...programArguments] = buildJavaCommand(
    classDirectory,
    'HttpGetMainKt',
    [`http://127.0.0.1:${server.address().port}`, `${MAX_BYTE_COUNT}`],
  );
  try {
    return (
      await promisify(execFile)(program, programArguments, {
        cwd: PROJECT_ROOT,
      })
    ).stdout;
  } finally {
    server.close();
  }
}

beforeAll(() => {
  compileKotlin(classDirectory, [
    ...listModuleFiles('/HttpGet.kt'),
    path.join(__dirname, 'HttpGetMain.kt'),
  ]);
});

test('a gzip body is decoded', async () => {
  const result = await sendGetRequest((_, response) =>
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync('links')),
  );

  expect(result).toContain('text=links}');
});

test('a redirect is returned and not followed', async () => {
  const result = await sendGetRequest((_, response) =>
    response.writeHead(302, { Location: '/next' }).end(),
  );

  expect(result).toContain('status=302, headers={Location=/next');
});

test('a truncated chunked body fails', async () => {
  const result = await sendGetRequest((_, response) =>
    response.write('first link', () => response.socket.end()),
  );

  expect(result).toContain('Failure(java.io.EOFException');
});

test('reading stops at the size limit', async () => {
  const result = await sendGetRequest((_, response) =>
    response.write('x'.repeat(MAX_BYTE_COUNT + 1)),
  );

  expect(result).toContain('text=null}');
});
