import { and, eq } from 'drizzle-orm';
import type { ReplyOf } from '@/domain/endpoints';
import type { ReportInput } from '@/domain/schemas/safety';
import type { Actor } from '@/server/access/sessions';
import { enqueue } from '@/server/background/queue';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/client';
import { reports } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { readConversation } from '@/server/features/chat/conversations';
import { transactAs, type Transaction } from '@/server/transaction';
import { gatherEvidence } from './evidence';
import { targetOf } from './subject';

type Receipt = ReplyOf<'POST /reports'>;

const receiptFields = { id: reports.id, createdAt: reports.createdAt };

async function firstTry(db: Db, reporter: Actor, { clientId }: ReportInput): Promise<Receipt[]> {
  if (!clientId) return [];
  return db
    .select(receiptFields)
    .from(reports)
    .where(and(eq(reports.reporterId, reporter.id), eq(reports.clientId, clientId)));
}

async function storeReport(tx: Transaction, reporter: Actor, input: ReportInput): Promise<Receipt> {
  const { db, now } = tx;
  const { conversationId, clientId, reason, note } = input;
  const targetUserId = await targetOf(db, reporter, input);
  const jobId =
    input.jobId ?? (conversationId && (await readConversation(db, reporter, conversationId)).jobId);
  const evidence = await gatherEvidence(db, reporter, targetUserId, { jobId, conversationId });
  const [report] = await db
    .insert(reports)
    .values({
      reporterId: reporter.id,
      targetUserId,
      jobId,
      clientId,
      reason,
      note,
      evidence,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning(receiptFields);
  if (!report) return only(await firstTry(db, reporter, input));

  const job = { payload: { reportId: report.id } };
  await enqueue(tx, 'mail_report_alert', [job]);
  await enqueue(tx, 'mail_report_receipt', [job]);
  return report;
}

export async function fileReport(ctx: Context, reporter: Actor, input: ReportInput): Promise<Receipt> {
  const [first] = await firstTry(ctx.db, reporter, input);
  if (first) return first;
  await ctx.rateLimits.reportsOfUser(reporter.id);
  return transactAs(ctx, reporter, (tx) => storeReport(tx, reporter, input));
}
