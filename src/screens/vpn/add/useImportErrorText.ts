import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import {
  MAX_BODY_BYTES,
  MAX_LINK_BYTES,
  MAX_SERVER_COUNT,
} from '../../../lib/import/limits';
import type { InputErrorCode } from '../../../lib/import/parseUserInput';
import type { SkipReason } from '../../../lib/import/types';

export type ImportErrorCode =
  | SkipReason
  | Exclude<InputErrorCode, 'cancelled'>
  | 'empty_clipboard'
  | 'file_unreadable';

/** Returns a function that gives the message for `code`, with the limit that it names. */
export function useImportErrorText(): (code: ImportErrorCode) => string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  return code =>
    t(`import.errors.${code}`, {
      size: formatBytes(
        code === 'link_too_long' ? MAX_LINK_BYTES : MAX_BODY_BYTES,
      ),
      limit: MAX_SERVER_COUNT,
    });
}
