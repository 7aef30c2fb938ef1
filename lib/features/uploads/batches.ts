/** Under the server's limit of 64 KB for a request. */
const BATCH_BYTES = 60_000;

export function inBatches<Item>(items: Item[], mostItems: number): Item[][] {
  const batches: { items: Item[]; bytes: number }[] = [];
  for (const item of items) {
    const bytes = new TextEncoder().encode(JSON.stringify(item)).length;
    const last = batches.at(-1);
    if (last && last.items.length < mostItems && last.bytes + bytes <= BATCH_BYTES) {
      last.items.push(item);
      last.bytes += bytes;
    } else batches.push({ items: [item], bytes });
  }
  return batches.map((batch) => batch.items);
}
