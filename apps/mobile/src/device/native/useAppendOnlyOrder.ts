import { useState } from 'react';

/** Returns `items` in the order in which their keys first appeared, so a new item is always last. */
export function useAppendOnlyOrder<Item extends { key: string }>(items: readonly Item[]): Item[] {
  const [previousKeys, setPreviousKeys] = useState<string[]>([]);
  const itemsByKey = new Map(items.map((item) => [item.key, item]));
  const remainingKeys = previousKeys.filter((key) => itemsByKey.has(key));
  const keys = [...new Set([...remainingKeys, ...itemsByKey.keys()])];

  if (keys.join() !== previousKeys.join()) setPreviousKeys(keys);
  return keys.flatMap((key) => itemsByKey.get(key) ?? []);
}
