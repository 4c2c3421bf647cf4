import type { FileExchange } from '../../../types/platform';

type PickedText =
  { text: string } | { error: 'body_too_large' | 'file_unreadable' };

/** Resolves to null when the user cancels. A file above `maxBytes` is not read. */
export async function pickTextFile(
  files: FileExchange,
  maxBytes: number,
): Promise<PickedText | null> {
  try {
    const file = await files.pickFile();
    if (!file) {
      return null;
    }
    return file.sizeBytes > maxBytes
      ? { error: 'body_too_large' }
      : { text: await file.readText() };
  } catch {
    return { error: 'file_unreadable' };
  }
}
