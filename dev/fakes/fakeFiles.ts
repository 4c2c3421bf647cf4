import type { FileExchange, PickedFile } from '../../src/types/platform';
import { SAMPLE_LINKS } from '../sampleLinks';

function createPickedFile(name: string, text: string): PickedFile {
  return {
    name,
    sizeBytes: new TextEncoder().encode(text).length,
    readText: () => Promise.resolve(text),
  };
}

/** `pickFile` returns the file that was shared last, or else the sample links. */
export function createFakeFiles(): FileExchange {
  let file = createPickedFile('servers.txt', SAMPLE_LINKS.join('\n'));
  return {
    pickFile: () => Promise.resolve(file),
    shareFile: (name, text) => {
      file = createPickedFile(name, text);
      return Promise.resolve();
    },
    shareText: () => Promise.resolve(),
  };
}
