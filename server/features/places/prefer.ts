/** The items that pass, or all of them if none does. */
export function prefer<Item>(items: Item[], passes: (item: Item) => boolean): Item[] {
  return items.some(passes) ? items.filter(passes) : items;
}
