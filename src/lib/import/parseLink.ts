import { buildConfig } from './buildConfig';
import { readLink } from './links/readLink';
import { readEntry } from './readEntry';
import type { LinkResult } from './types';

/** Parses one server link. It never throws. */
export function parseLink(text: string): LinkResult {
  return buildConfig(readEntry(() => readLink(text)));
}
