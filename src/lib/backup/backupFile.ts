import { z } from 'zod';

import type { Cipher, PickedFile } from '../../types/platform';
import { routingSchema } from '../../types/routing';
import { serverSchema } from '../../types/server';
import { settingsSchema } from '../../types/settings';
import { subscriptionsSchema } from '../../types/subscription';
import { measurementsSchema } from '../servers/measurements';
import { parseServers } from '../servers/parseServers';

const FORMAT_NAME = 'homeport-backup';
const FORMAT_VERSION = 1;

export const MAX_BACKUP_BYTES = 64_000_000;
export const MIN_PASSPHRASE_LENGTH = 8;

const headerSchema = z.looseObject({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int(),
});

const envelopeSchema = z.object({ salt: z.string(), ciphertext: z.string() });

const contentSchema = z.object({
  createdAt: z.iso.datetime(),
  catalog: z.object({
    selectedServer: serverSchema.nullable(),
    automaticGroupId: z.string().optional(),
    groups: z.record(z.string(), z.unknown().transform(parseServers)),
    subscriptions: subscriptionsSchema,
  }),
  measurements: measurementsSchema,
  settings: settingsSchema,
  routing: routingSchema.optional(),
  /** The rules of each of `routing.lists`, by id. */
  ruleLists: z.record(z.string(), z.string()).optional(),
});

export type BackupEnvelope = z.infer<typeof envelopeSchema>;
export type BackupContent = z.infer<typeof contentSchema>;

export type BackupErrorCode =
  | 'unreadable'
  | 'not_a_backup'
  | 'newer_format'
  | 'too_large'
  | 'wrong_passphrase';

/** Carries no cause, because a parser's message can quote decrypted data. */
export class BackupError extends Error {
  constructor(readonly code: BackupErrorCode) {
    super(`backup failed with code ${code}`);
  }
}

async function classifyError<T>(
  code: BackupErrorCode,
  operation: () => T | Promise<T>,
): Promise<T> {
  try {
    return await operation();
  } catch {
    throw new BackupError(code);
  }
}

function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('too_large');
  }
}

/** Keyboards append a space to a suggested word, so the ends are ignored. */
function deriveBackupKey(
  cipher: Cipher,
  passphrase: string,
  salt: string,
): Promise<string> {
  return cipher.deriveKey(passphrase.trim(), salt);
}

/** Returns the text of a backup file, never one that is too large to restore. */
export async function encryptBackup(
  cipher: Cipher,
  content: BackupContent,
  passphrase: string,
): Promise<string> {
  const salt = cipher.generateKey();
  const key = await deriveBackupKey(cipher, passphrase, salt);
  const fileText = JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    salt,
    ciphertext: cipher.encryptText(key, JSON.stringify(content)),
  });
  checkBackupSize(fileText.length);
  return fileText;
}

export function isBackupFileName(name: string): boolean {
  return name.includes(FORMAT_NAME);
}

/** Looks only at the start of `fileText`, where a backup names its format. */
export function isBackupText(fileText: string): boolean {
  return new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${FORMAT_NAME}"`).test(
    fileText,
  );
}

/** Checks everything that needs no passphrase. Rejects with a BackupError. */
export async function readBackupEnvelope(
  file: PickedFile,
): Promise<BackupEnvelope> {
  checkBackupSize(file.sizeBytes);
  const fileText = await file.readText().catch(() => {
    throw new BackupError('unreadable');
  });
  const header = await classifyError('not_a_backup', () =>
    headerSchema.parse(JSON.parse(fileText.trim())),
  );
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupError('newer_format');
  }
  return classifyError('not_a_backup', () => envelopeSchema.parse(header));
}

/** AES-GCM cannot tell a wrong passphrase from a modified ciphertext. */
export async function decryptBackup(
  cipher: Cipher,
  { salt, ciphertext }: BackupEnvelope,
  passphrase: string,
): Promise<BackupContent> {
  const key = await deriveBackupKey(cipher, passphrase, salt);
  const plaintext = await classifyError('wrong_passphrase', () =>
    cipher.decryptText(key, ciphertext),
  );
  return classifyError('not_a_backup', () =>
    contentSchema.parseAsync(JSON.parse(plaintext)),
  );
}
