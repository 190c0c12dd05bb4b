type SortKey = number | string;

export function compareKeys(first: SortKey, second: SortKey): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a copy in ascending order of `getKey`, which is called once per item. */
export function sortBy<Item>(items: Iterable<Item>, getKey: (item: Item) => SortKey): Item[] {
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}
