import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { applications } from '@/server/db/schema/applications';
import { changedApplicationFields, isPending } from '@/server/features/applications/application';
import { transact } from '@/server/transaction';
import { notify } from './notify';

const HOURS_UNTIL_REMINDER = 3 * 24;

/** One reminder for each job, of the applicants that have waited three days and were in no earlier one. */
export async function remindEmployers(ctx: Context): Promise<void> {
  const isOverdue = and(
    isPending,
    isNull(applications.remindedAt),
    lte(applications.createdAt, subHours(ctx.clock(), HOURS_UNTIL_REMINDER).toISOString()),
  );
  const overdue = await ctx.db
    .selectDistinct({ jobId: applications.jobId })
    .from(applications)
    .where(isOverdue);
  for (const { jobId } of overdue) {
    await transact(ctx, async (tx) => {
      const [waiting] = await tx.db
        .update(applications)
        .set({ remindedAt: tx.now })
        .where(and(eq(applications.jobId, jobId), isOverdue))
        .returning(changedApplicationFields);
      if (!waiting) return;
      const payload = { kind: 'reminder', jobId, jobTitle: waiting.jobTitle, conversationId: null } as const;
      await notify(tx, [{ userId: waiting.employerUserId, subjectId: jobId, payload }]);
    });
  }
}
