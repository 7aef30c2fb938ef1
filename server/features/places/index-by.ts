/** Groups the items in their order. Unlike with Map.groupBy, an item can have any number of keys. */
export function indexBy<Item, Key>(items: Item[], keysOf: (item: Item) => Key[]): Map<Key, Item[]> {
  const index = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const known = index.get(key);
      if (!known) index.set(key, [item]);
      else if (known.at(-1) !== item) known.push(item);
    }
  }
  return index;
}
