/** Returns a copy in ascending order of `getKey`, which is called once per item. */
export function sortBy<Item>(items: Iterable<Item>, getKey: (item: Item) => number): Item[] {
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}
