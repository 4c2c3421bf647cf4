import type { FileExchange, PickedFile } from '../../src/types/platform';
import { SAMPLE_LINKS } from '../sampleLinks';

function createPickedFile(name: string, text: string): PickedFile {
  return {
    name,
    sizeBytes: new TextEncoder().encode(text).length,
    readText: () => Promise.resolve(text),
  };
}

const SAMPLE_IMAGE: PickedFile = {
  ...createPickedFile('code.png', ''),
  imageUri: 'content://sample/code.png',
};

/** `pickFile` returns the file that was shared last, or else the sample links. */
export function createFakeFiles(): FileExchange {
  let file = createPickedFile('servers.txt', SAMPLE_LINKS.join('\n'));
  return {
    pickFile: mimeType =>
      Promise.resolve(mimeType === 'image/*' ? SAMPLE_IMAGE : file),
    shareFile: (name, text) => {
      file = createPickedFile(name, text);
      return Promise.resolve();
    },
    shareText: () => Promise.resolve(),
  };
}
