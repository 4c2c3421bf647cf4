import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { parseLink } from '../src/lib/import/parseLink';

const CORE_DIRECTORY = path.join(__dirname, '..', 'core');
// The first run downloads and compiles the core's dependencies.
const BUILD_TIMEOUT_MS = 900_000;

/**
 * The Go test starts a loopback server and posts its link to `linkParserUrl`.
 * It connects with nothing but the response, and downloads over an in-memory TUN.
 */
function runCoreDownload(linkParserUrl: string): Promise<string> {
  const testArguments = ['test', './mobile', '-v', '-run=^TestMainJob$'];
  return new Promise(resolve => {
    execFile(
      'go',
      [...testArguments, `-link-parser-url=${linkParserUrl}`],
      { cwd: CORE_DIRECTORY, timeout: BUILD_TIMEOUT_MS },
      (error, stdout) => resolve(`${stdout}${error?.message ?? ''}`),
    );
  });
}

test(
  'a link is parsed, and the real core downloads through its server',
  async () => {
    const receivedLinks: string[] = [];
    const linkParser = createServer(async (request, response) => {
      const link = await text(request);
      receivedLinks.push(link);
      const result = parseLink(link);
      response.end(JSON.stringify('config' in result ? result.config : result));
    });
    await once(linkParser.listen(0, '127.0.0.1'), 'listening');
    const { port } = linkParser.address() as AddressInfo;

    const output = await runCoreDownload(`http://127.0.0.1:${port}`);
    linkParser.close();

    expect(output).toContain('--- PASS: TestMainJob');
    expect(receivedLinks).toEqual([expect.stringMatching(/^trojan:/)]);
  },
  BUILD_TIMEOUT_MS,
);
