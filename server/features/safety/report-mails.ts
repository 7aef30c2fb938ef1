import { eq } from 'drizzle-orm';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { reports } from '@/server/db/schema/safety';
import { layOut } from '@/server/mail/layout';
import { mailUser } from '@/server/mail/mail-user';
import { sendQueuedMail } from '@/server/mail/send-queued-mail';
import { anonymousReporter } from './visitor-reports';

interface AboutReport {
  reportId: string;
}

const TEXTS = {
  de: {
    received: {
      subject: 'Wir haben deine Meldung erhalten',
      text: 'Danke für deine Meldung. Ein Mensch prüft sie, und wir schreiben dir das Ergebnis.',
    },
    upheld: {
      subject: 'Deine Meldung war berechtigt',
      text: 'Wir haben deine Meldung geprüft und einen Verstoß gegen unsere Regeln festgestellt. Danke für deinen Hinweis.',
    },
    dismissed: {
      subject: 'Wir haben deine Meldung geprüft',
      text: 'Wir haben keinen Verstoß gegen unsere Regeln festgestellt. Du kannst die andere Seite in der App trotzdem blockieren.',
    },
    discreet: 'Wir sagen der anderen Seite nicht, wer sie gemeldet hat.',
    contact: (email: string, id: string) =>
      `Fragen oder Einwände? Schreib an ${email} und nenne diese Nummer: ${id}`,
  },
  en: {
    received: {
      subject: 'We have received your report',
      text: 'Thank you for your report. A person will check it, and we will tell you the outcome.',
    },
    upheld: {
      subject: 'Your report was upheld',
      text: 'We have checked your report and found a breach of our rules. Thank you for telling us.',
    },
    dismissed: {
      subject: 'We have checked your report',
      text: 'We found no breach of our rules. You can still block the other side in the app.',
    },
    discreet: 'We do not tell the other side who reported them.',
    contact: (email: string, id: string) =>
      `Questions or objections? Write to ${email} and quote this number: ${id}`,
  },
} satisfies Record<Locale, object>;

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
    const {
      [news]: { subject, text },
      discreet,
      contact,
    } = TEXTS[locale];
    return { subject, blocks: [text, discreet, contact(ctx.config.operator.email, report.id)] };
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
