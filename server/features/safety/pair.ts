import { eq, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '@/server/access/sessions';
import type { conversations } from '@/server/db/schema/chat';
import type { blocks } from '@/server/db/schema/safety';

interface Pair {
  seekerId: string;
  employerUserId: string;
}

export function pairOf(user: Actor, otherId: string): Pair {
  return user.role === 'seeker'
    ? { seekerId: user.id, employerUserId: otherId }
    : { seekerId: otherId, employerUserId: user.id };
}

export function isBetween(
  table: typeof conversations | typeof blocks,
  { seekerId, employerUserId }: Pair,
): SQL {
  return sql`${eq(table.seekerId, seekerId)} and ${eq(table.employerUserId, employerUserId)}`;
}
