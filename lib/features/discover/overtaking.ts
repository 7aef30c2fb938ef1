import type { OutboxItem } from '@/lib/core/outbox/items';

/** For each load under way, the items that were delivered meanwhile. */
const loads = new Set<OutboxItem[]>();

/** Gives a load's answer, and the swipes that overtook it, of which it may know nothing. */
export async function withOvertakingSwipes<Answer>(load: Promise<Answer>): Promise<[Answer, OutboxItem[]]> {
  const delivered: OutboxItem[] = [];
  loads.add(delivered);
  return [await load.finally(() => loads.delete(delivered)), delivered];
}

export function noteDelivered(item: OutboxItem): void {
  loads.forEach((delivered) => delivered.push(item));
}
