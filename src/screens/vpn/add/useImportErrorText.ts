import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import {
  MAX_BODY_BYTES,
  MAX_LINK_BYTES,
  MAX_SERVER_COUNT,
  MAX_VALUE_COUNT,
} from '../../../lib/import/limits';
import type { InputErrorCode } from '../../../lib/import/parseUserInput';
import type { ConfigField } from '../../../lib/protocols/types';
import type { SkipReason } from '../../../types/skippedEntry';

export type ImportErrorCode =
  | SkipReason
  | Exclude<InputErrorCode, 'cancelled'>
  | 'empty_clipboard'
  | 'no_qr_code'
  | 'file_unreadable';

/** Returns a function that gives the message for `code`, with the limit that it names. */
export function useImportErrorText(): (
  code: ImportErrorCode,
  field?: ConfigField,
) => string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  return (code, field) =>
    t(`import.errors.${code}`, {
      size: formatBytes(
        code === 'link_too_long' ? MAX_LINK_BYTES : MAX_BODY_BYTES,
      ),
      field: field && t(`editor.fields.${field}`),
      limit: code === 'too_many_values' ? MAX_VALUE_COUNT : MAX_SERVER_COUNT,
    });
}
