import { eq } from 'drizzle-orm';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { only } from '@/server/db/sql';
import { layOut, type Letter } from './layout';
import { sendQueuedMail } from './send-queued-mail';

/** Writes to a user in their language whatever their notification settings, unless they are deleted by now. */
export async function mailUser(
  ctx: Context,
  userId: string,
  write: (locale: Locale) => Omit<Letter, 'locale'>,
): Promise<void> {
  const { email, locale } = only(await ctx.db.select().from(users).where(eq(users.id, userId)));
  if (email)
    await sendQueuedMail(ctx, { to: email, ...layOut({ locale, ...write(locale) }, ctx.config.operator) });
}
