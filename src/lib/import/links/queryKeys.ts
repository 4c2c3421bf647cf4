import type { Protocol } from '../../../types/server';
import { forEachField } from '../../protocols/descriptors';
import { resolveProperty } from '../../protocols/fieldValues';
import type { FieldValues, FormField } from '../../protocols/types';
import { appendMasks, readMaskKeys } from '../masks';
import type { Query } from './linkParts';

/** The keys of a link form that differ from the descriptor's `linkKeys`. */
export type KeyOverrides = Partial<Record<FormField, string[]>>;

export function readQueryFields(
  protocol: Protocol,
  query: Query,
  overrides: KeyOverrides = {},
): FieldValues {
  const values: FieldValues = {};
  forEachField(protocol, (field, { linkKeys }) => {
    const keys = overrides[field] ?? resolveProperty(linkKeys, values);
    const key = keys?.find(candidate => query.get(candidate.toLowerCase()));
    if (key) {
      values[field] = query.get(key.toLowerCase());
    }
  });
  values.finalMask = appendMasks(values.finalMask ?? '', readMaskKeys(query));
  return values;
}

/** Returns the key and the value of each field that is present. */
export function listQueryPairs(
  protocol: Protocol,
  values: FieldValues,
  overrides: KeyOverrides = {},
): [string, string][] {
  const pairs: [string, string][] = [];
  forEachField(protocol, (field, { linkKeys }) => {
    const key = (overrides[field] ?? resolveProperty(linkKeys, values))?.[0];
    if (key && values[field]) {
      pairs.push([key, values[field]]);
    }
  });
  return pairs;
}
