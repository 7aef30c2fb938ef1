import { eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { reports } from '@/server/db/schema/safety';
import { i18n } from '@/server/i18n';
import { layOut } from '@/server/mail/layout';
import { mailUser } from '@/server/mail/mail-user';
import { sendQueuedMail } from '@/server/mail/send-queued-mail';
import { anonymousReporter } from './visitor-reports';

interface AboutReport {
  reportId: string;
}

type Report = typeof reports.$inferSelect;

async function findReport({ db }: Context, id: string): Promise<Report | undefined> {
  const [report] = await db.select().from(reports).where(eq(reports.id, id));
  return report;
}

async function mailReporter(
  ctx: Context,
  report: Report,
  news: NonNullable<Report['outcome']> | 'received',
): Promise<void> {
  if (!report.reporterId) return;
  await mailUser(ctx, report.reporterId, (locale) => {
    const t = i18n.getFixedT(locale, 'mail', 'report');
    const contact = t('contact', { email: ctx.config.operator.email, id: report.id });
    return { subject: t(`${news}.subject`), blocks: [t(`${news}.text`), t('discreet'), contact] };
  });
}

export async function mailReportReceipt(ctx: Context, { reportId }: AboutReport): Promise<void> {
  const report = await findReport(ctx, reportId);
  if (report) await mailReporter(ctx, report, 'received');
}

export async function mailReportOutcome(ctx: Context, { reportId }: AboutReport): Promise<void> {
  const report = await findReport(ctx, reportId);
  if (report?.outcome) await mailReporter(ctx, report, report.outcome);
}

/** Holds nobody's text or name, since a mailbox is beyond the purge's reach. */
export async function mailReportAlert(ctx: Context, { reportId }: AboutReport): Promise<void> {
  const report = await findReport(ctx, reportId);
  if (!report) return;
  const { operator } = ctx.config;
  const subject = `New report: ${report.reason}`;
  const blocks = [
    `Something was reported as "${report.reason}" by ${report.reporterId ? 'a user' : anonymousReporter(report)}. Read the report on the server:`,
    `npm run admin -- report ${report.id}`,
  ];
  await sendQueuedMail(ctx, { to: operator.email, ...layOut({ locale: 'en', subject, blocks }, operator) });
}
