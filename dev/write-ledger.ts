import { sql } from 'drizzle-orm';
import type { OutboxItem } from '@/lib/core/outbox/items';
import type { Db } from '@/server/db/client';

export interface Audit {
  lost: number;
  doubled: number;
  outOfOrder: number;
}

/** Makes a scratch database list each swipe, undo and message as it is written, whatever the server answers. */
export async function keepLedger(db: Db): Promise<void> {
  await db.execute(sql`
    create table ledger (position bigserial, entry text);
    create function write_ledger() returns trigger language plpgsql as
      $$ begin insert into ledger (entry) values (tg_argv[0] || new.client_id); return null; end $$;
    create trigger ledger after insert on messages for each row execute function write_ledger('');
    create trigger ledger after insert on swipes for each row execute function write_ledger('');
    create trigger undo_ledger after update on swipes for each row when (old.undone <> new.undone)
      execute function write_ledger('undo ')`);
}

/** Holds the ledger against what each device queued. */
export async function auditLedger(db: Db, queues: OutboxItem[][]): Promise<Audit> {
  const { rows } = await db.execute<{ entry: string }>(sql`select entry from ledger order by position`);
  const audit = { lost: 0, doubled: 0, outOfOrder: 0 };
  for (const queue of queues) {
    const places = new Map(
      queue.map((item, place) => [
        item.kind === 'undo' ? `undo ${item.swipeClientId}` : item.clientId,
        place,
      ]),
    );
    const written = rows.flatMap(({ entry }) => places.get(entry) ?? []);
    const distinct = new Set(written).size;
    audit.lost += queue.length - distinct;
    audit.doubled += written.length - distinct;
    audit.outOfOrder += written.filter((place, index) => place < (written[index - 1] ?? 0)).length;
  }
  return audit;
}
