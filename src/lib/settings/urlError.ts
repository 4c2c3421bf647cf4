import type { TFunction } from 'i18next';

import { parseHostInput } from '../diagnostics/hostInput';

/**
 * Names the invalid part of a refused https URL. Returns null for any other
 * `text`, which needs the field's own description of its format.
 */
export function describeUrlError(text: string, t: TFunction): string | null {
  if (!/^\W*https:\/\//i.test(text)) {
    return null;
  }
  const target = parseHostInput(text);
  return t(
    `tools.inputErrors.${'error' in target ? target.error : 'extra_text'}`,
  );
}
