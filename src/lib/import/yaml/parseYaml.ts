import { FAILSAFE_SCHEMA, load, mergeTag, nullCoreTag } from 'js-yaml';

import { isObject, readList } from '../../json';
import {
  checkValueCount,
  LimitError,
  MAX_BODY_BYTES,
  MAX_SERVER_COUNT,
  MAX_VALUE_COUNT,
} from '../limits';

/** Each can start a key and its value. */
const PAIR_SEPARATORS = /[,[{\n]|[-?] /g;
/** Each malformed item takes a parse of its own. */
const MAX_PARSE_COUNT = 2 * MAX_SERVER_COUNT;

const LOAD_OPTIONS = {
  // Scalars stay strings, so that `00123456` and `12e345` keep their text.
  schema: FAILSAFE_SCHEMA.withTags(mergeTag, nullCoreTag),
  maxTotalMergeKeys: MAX_VALUE_COUNT,
  // The last of several equal keys wins.
  json: true,
};

/** Returns undefined when `text` is not YAML. */
export type YamlParser = (text: string) => unknown;

/** YAML forbids tabs in indentation. Beside spaces their width is ambiguous, so they stay an error. */
function expandTabs(text: string): string {
  return /^\t* +\S/m.test(text)
    ? text
    : text.replace(/^\t+/gm, tabs => '  '.repeat(tabs.length));
}

function loadYaml(text: string): unknown {
  try {
    // subconverter marks numeric passwords with this non-standard tag.
    return load(
      expandTabs(text).replaceAll(': !<str> ', ': !!str '),
      LOAD_OPTIONS,
    );
  } catch {
    return undefined;
  }
}

/**
 * Returns the parser for the parts of one body. It throws a LimitError once its
 * results, with every alias written out, together exceed the limits of a body.
 */
export function createYamlParser(): YamlParser {
  let byteCount = 0;
  let valueCount = 0;
  let parseCount = 0;
  return text => {
    parseCount += 1;
    checkValueCount(text, PAIR_SEPARATORS, 2);
    const root = loadYaml(text);
    const pendingNodes = [root];
    while (pendingNodes.length > 0) {
      const node = pendingNodes.pop();
      const children = isObject(node)
        ? Object.entries(node).flat()
        : readList(node);
      valueCount += children.length;
      for (const child of children) {
        if (typeof child === 'string') {
          byteCount += child.length;
        } else {
          pendingNodes.push(child);
        }
      }
      if (byteCount > MAX_BODY_BYTES) {
        throw new LimitError('body_too_large');
      }
      if (valueCount > MAX_VALUE_COUNT || parseCount > MAX_PARSE_COUNT) {
        throw new LimitError('too_many_values');
      }
    }
    return root;
  };
}
