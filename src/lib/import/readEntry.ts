import type { EntryFields } from './types';

/** JSON that is nested too deeply to serialise fails only its own entry. */
export function readEntry(readFields: () => EntryFields): EntryFields {
  try {
    return readFields();
  } catch (error) {
    if ((error as Error).name === 'RangeError') {
      return { refusal: 'link_too_long' };
    }
    throw error;
  }
}
