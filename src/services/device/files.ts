import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileExchange, PickedFile } from '../../types/platform';

/** The receiving app can open a shared file after the share sheet has closed. */
export const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

/** The default allows any file, because SSH keys and YAML files have no MIME type. */
async function pickFile(mimeType = '*/*'): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: mimeType,
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    imageUri: asset.mimeType?.startsWith('image/') ? asset.uri : undefined,
    readText: () => file.text(),
  };
}

/** Also deletes the shared files of earlier runs. */
export function createFileExchange(): FileExchange {
  const directory = new Directory(Paths.cache, 'shared');
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteSharedFiles(): void {
    if (directory.exists) {
      directory.delete();
    }
  }

  async function shareFile(name: string, text: string): Promise<void> {
    clearTimeout(deletionTimer);
    try {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri);
    } finally {
      deletionTimer = setTimeout(deleteSharedFiles, SHARED_FILE_LIFETIME_MS);
    }
  }

  deleteSharedFiles();
  return {
    pickFile,
    shareFile,
    shareText: async message => {
      await Share.share({ message });
    },
  };
}
