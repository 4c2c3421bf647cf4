import type { EntryFields, EntryReader, LinkError } from './types';

/** Runs `reader`. JSON that is nested too deeply to serialise fails only its entry. */
export function readEntry(reader: EntryReader): EntryFields | LinkError {
  try {
    return reader();
  } catch (error) {
    if ((error as Error).name === 'RangeError') {
      return { error: 'link_too_long' };
    }
    throw error;
  }
}
