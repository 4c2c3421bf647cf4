import { processInBatches, type ProgressOptions } from '../../batches';
import { readList, readObject } from '../../json';
import { countLineBreaks, truncateAt } from '../../text';
import { LimitError, MAX_VALUE_COUNT } from '../limits';
import { AnchorIndex } from './anchors';
import { createYamlParser } from './parseYaml';

const TOP_LEVEL_KEY = /\n(?=[^\s#\]}-])/;
/** A key with a value on its line can also be part of a malformed list item. */
const TOP_LEVEL_BLOCK_KEY =
  /\n[^\s#\]}-][^\n:]*: *(?:[&|>][^\s#]* *)?(?:#.*)?$/m;
const FIRST_ITEM = /^([ \t]*)-(?=\s)/m;
/** Starts a list item whatever its indentation is. */
const MISINDENTED_ITEM = /[ \t]*- +(?:\{ *)?["']?(?:name|type)["']?:|\t+- +\{/;
const MAX_TOP_LEVEL_KEY_COUNT = 10_000;

/** An item of a top-level list, or the whole value of any other top-level key. */
export interface YamlItem {
  /** Undefined when the item is malformed. */
  value: unknown;
  line: number;
}

interface SectionOptions extends ProgressOptions {
  itemsPerParse?: number;
  maxItemCount?: number;
}

/** Returns the text of each item of the block sequence that starts `text`. */
function splitItems(
  text: string,
  indentation: string,
  maxCount: number,
): string[] {
  const itemStart = new RegExp(
    `\\n(?=${indentation}-\\s|${MISINDENTED_ITEM.source})`,
  );
  const items = text.split(itemStart, maxCount + 1);
  if (items.length > maxCount) {
    throw new LimitError('too_many_servers');
  }
  items.push(truncateAt(items.pop() ?? '', TOP_LEVEL_KEY));
  return items;
}

/**
 * Reads the top-level `key` of `document` without parsing the other keys. A block
 * sequence is parsed in batches, and a syntax error fails only its own item.
 * Rejects with a LimitError.
 */
export async function readYamlSection(
  document: string,
  key: string,
  {
    itemsPerParse = 100,
    maxItemCount = MAX_VALUE_COUNT,
    ...progress
  }: SectionOptions = {},
): Promise<YamlItem[]> {
  const start = document.search(new RegExp(`^["']?${key}["']? *:`, 'm'));
  if (start < 0) {
    return [];
  }
  const parseYaml = createYamlParser();
  const anchors = new AnchorIndex();
  const parseSection = (text: string): unknown =>
    readObject(parseYaml(anchors.getPreamble(text) + text))[key];

  const head = document.slice(0, start);
  head
    .split(TOP_LEVEL_KEY, MAX_TOP_LEVEL_KEY_COUNT)
    .forEach(text => anchors.addDefinitions(text));
  let line = 1 + countLineBreaks(head);

  const section = truncateAt(document.slice(start), TOP_LEVEL_BLOCK_KEY);
  const firstItem = FIRST_ITEM.exec(section);
  const keyLines = section.slice(0, firstItem?.index);
  if (!firstItem || /\n[ \t]*[^\s#]/.test(keyLines)) {
    const value = parseSection(truncateAt(section, TOP_LEVEL_KEY));
    const values = value === undefined ? [value] : readList(value);
    if (values.length > maxItemCount) {
      throw new LimitError('too_many_servers');
    }
    return values.map(item => ({ value: item, line }));
  }

  line += countLineBreaks(keyLines);
  const texts = splitItems(
    section.slice(firstItem.index),
    firstItem[1] ?? '',
    maxItemCount,
  );
  const items: YamlItem[] = [];
  const parseItems = (itemTexts: string[]): unknown[] =>
    readList(parseSection(`${key}:\n${itemTexts.join('\n')}`));
  let batchValues: unknown[] = [];
  await processInBatches(
    texts,
    itemsPerParse,
    text => {
      const batchIndex = items.length % itemsPerParse;
      if (batchIndex === 0) {
        const batch = texts.slice(items.length, items.length + itemsPerParse);
        const values = parseItems(batch);
        batchValues = values.length === batch.length ? values : [];
      }
      const value = batchValues[batchIndex] ?? parseItems([text])[0];
      if (value !== undefined && text.includes('&')) {
        anchors.addDefinitions(`${key}:\n${text}`);
      }
      items.push({ value, line });
      line += countLineBreaks(text) + 1;
    },
    progress,
  );
  return items;
}
