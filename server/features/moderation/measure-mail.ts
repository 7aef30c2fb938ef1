import { eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { jobs } from '@/server/db/schema/jobs';
import { moderationActions } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { i18n } from '@/server/i18n';
import { mailUser } from '@/server/mail/mail-user';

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
    const t = i18n.getFixedT(locale, ['mail', 'employerMail']);
    const measure = kind === 'take_down_job' ? 'employerMail:takenDown' : (`measure.${kind}` as const);
    return {
      subject: t(`${measure}.subject`),
      blocks: [
        t(`${measure}.text`),
        ...(jobTitle ? [t('employerMail:takenDown.job', { job: jobTitle })] : []),
        t('measure.reason', { reason }),
        t('measure.contact', { email: ctx.config.operator.email }),
      ],
    };
  });
}
