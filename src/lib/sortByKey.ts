/** Returns a stably sorted copy of `items`. It calls `getKey` once per item. */
export function sortByKey<T>(
  items: T[],
  getKey: (item: T) => number | string,
): T[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((left, right) =>
      left.key < right.key ? -1 : left.key > right.key ? 1 : 0,
    )
    .map(({ item }) => item);
}
