import { eq } from 'drizzle-orm';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { jobs } from '@/server/db/schema/jobs';
import { moderationActions } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { mailUser } from '@/server/mail/mail-user';

const TEXTS = {
  de: {
    take_down_job: {
      subject: 'Wir haben deine Stelle entfernt',
      text: 'Wir haben diese Stelle geprüft und entfernt. Offene Bewerbungen darauf sind geschlossen.',
    },
    suspend: {
      subject: 'Dein Konto ist gesperrt',
      text: 'Wir haben dein Konto geprüft und gesperrt. Du kannst dich nicht mehr anmelden. Deine Chats und offenen Bewerbungen sind beendet. Auf Wunsch schicken wir dir deine Daten oder löschen sie.',
    },
    restore: {
      subject: 'Dein Konto ist wieder frei',
      text: 'Wir haben die Sperre aufgehoben. Du kannst dich wieder anmelden.',
    },
    jobLabel: 'Stelle',
    reasonLabel: 'Grund',
    contact: (email: string) => `Das hat ein Mensch entschieden. Fragen oder Einwände? Schreib an ${email}.`,
  },
  en: {
    take_down_job: {
      subject: 'We have taken your job down',
      text: 'We have checked this job and taken it down. Its pending applications are closed.',
    },
    suspend: {
      subject: 'Your account is suspended',
      text: 'We have checked your account and suspended it. You can no longer sign in. Your chats and pending applications have ended. If you ask, we will send you your data or delete it.',
    },
    restore: {
      subject: 'Your account is restored',
      text: 'We have lifted the suspension. You can sign in again.',
    },
    jobLabel: 'Job',
    reasonLabel: 'Reason',
    contact: (email: string) => `A person decided this. Questions or objections? Write to ${email}.`,
  },
} satisfies Record<Locale, object>;

export async function mailMeasure(ctx: Context, { actionId }: { actionId: string }): Promise<void> {
  const { action, jobTitle } = only(
    await ctx.db
      .select({ action: moderationActions, jobTitle: jobs.title })
      .from(moderationActions)
      .leftJoin(jobs, eq(jobs.id, moderationActions.jobId))
      .where(eq(moderationActions.id, actionId)),
  );
  const { kind, reason, targetUserId } = action;
  if (kind !== 'take_down_job' && kind !== 'suspend' && kind !== 'restore') return;

  await mailUser(ctx, targetUserId, (locale) => {
    const texts = TEXTS[locale];
    return {
      subject: texts[kind].subject,
      blocks: [
        texts[kind].text,
        ...(jobTitle ? [`${texts.jobLabel}: ${jobTitle}`] : []),
        `${texts.reasonLabel}: ${reason}`,
        texts.contact(ctx.config.operator.email),
      ],
    };
  });
}
