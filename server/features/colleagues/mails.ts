import { eq } from 'drizzle-orm';
import { baseLocaleOf } from '@/domain/languages/locales';
import { INVITATIONS_PATH } from '@/domain/screen-paths';
import { INVITATION_DAYS } from '@/domain/types/invitation';
import type { QueuedTasks } from '@/server/background/queue';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { invitations } from '@/server/db/schema/invitations';
import { companies } from '@/server/db/schema/profiles';
import { findUserByAddress } from '@/server/features/auth/addresses';
import { i18n } from '@/server/i18n';
import { layOut } from '@/server/mail/layout';
import { mailUser } from '@/server/mail/mail-user';
import { sendQueuedMail } from '@/server/mail/send-queued-mail';

/** In the language of the address's account, else in the owner's. */
export async function mailInvitation(
  ctx: Context,
  { invitationId }: QueuedTasks['mail_invitation'],
): Promise<void> {
  const { db, config } = ctx;
  const [found] = await db
    .select({ to: invitations.email, company: companies.name, locale: users.locale })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .innerJoin(users, eq(users.id, companies.ownerUserId))
    .where(eq(invitations.id, invitationId));
  if (!found) return;
  const locale = baseLocaleOf(((await findUserByAddress(db, found.to)) ?? found).locale);
  const t = i18n.getFixedT(locale, 'employerMail', 'team.invitation');
  const link = { label: t('link'), url: config.publicUrl + INVITATIONS_PATH };
  const blocks = [
    t('intro', { company: found.company }),
    t('how', { days: INVITATION_DAYS }),
    link,
    t('notYou'),
  ];
  await sendQueuedMail(ctx, {
    to: found.to,
    ...layOut({ locale, subject: t('subject'), blocks }, config.operator),
  });
}

export function mailTeamChange(
  ctx: Context,
  { userId, change }: QueuedTasks['mail_team_change'],
): Promise<void> {
  return mailUser(ctx, userId, (locale) => {
    const t = i18n.getFixedT(locale, 'employerMail', 'team');
    return { subject: t(`${change}.subject`), blocks: [t(`${change}.text`)] };
  });
}
