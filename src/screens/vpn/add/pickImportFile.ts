import { isBackupFileName, isBackupText } from '../../../lib/backup/backupFile';
import { MAX_BODY_BYTES } from '../../../lib/import/limits';
import type { PickedFile, Platform } from '../../../types/platform';

type ImportFile =
  | { source: 'file' | 'image'; text: string }
  | { backup: PickedFile }
  | { error: 'body_too_large' | 'file_unreadable' | 'no_qr_code' };

async function readImportFile(
  { camera }: Platform,
  file: PickedFile,
): Promise<ImportFile> {
  if (file.imageUri) {
    const text = (await camera.scanImage(file.imageUri)).join('\n\n');
    return text ? { source: 'image', text } : { error: 'no_qr_code' };
  }
  if (file.sizeBytes > MAX_BODY_BYTES) {
    return isBackupFileName(file.name)
      ? { backup: file }
      : { error: 'body_too_large' };
  }
  const text = await file.readText();
  return isBackupText(text) ? { backup: file } : { source: 'file', text };
}

/** Resolves to null when the user cancels. An image gives the text of its QR codes. */
export async function pickImportFile(
  platform: Platform,
  mimeType?: string,
): Promise<ImportFile | null> {
  try {
    const file = await platform.files.pickFile(mimeType);
    return file && (await readImportFile(platform, file));
  } catch {
    return { error: 'file_unreadable' };
  }
}
